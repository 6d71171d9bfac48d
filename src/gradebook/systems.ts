import { DEFAULT_RULES } from "@/constants/defaults";
import { SYSTEMS, type System } from "@/constants/systems";
import { bestPoints, flipped, rescale, systemOf, type Scale } from "@/engine";
import type { Grading, Profile, ProfileType } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";

/** The language's own come first. */
export function systemsFor(type: ProfileType, language: Language): System[] {
  const isOwn = ({ home }: System) => home?.languages.includes(language);
  const all = SYSTEMS[type];
  return [...all.filter(isOwn), ...all.filter((system) => !isOwn(system))];
}

/** Out of 20, unless the language and the phone's region name one country. */
export function preselectedSystem(
  type: ProfileType,
  language: Language,
  region: string | null,
): System {
  return (
    SYSTEMS[type].find(
      ({ home }) =>
        home?.region === region && home.languages.includes(language),
    ) ?? SYSTEMS[type][0]
  );
}

/** A system chosen for one type of profile, or its country's for the other. */
export function systemAs(chosen: System, type: ProfileType): System {
  const all = SYSTEMS[type];
  return all.includes(chosen)
    ? chosen
    : (all.find(({ home }) => home === chosen.home) ?? all[0]);
}

/** None on a scale of the student's own. */
export function systemInUse(profile: Profile): System | undefined {
  const system = systemOf(profile);
  return system.scale === profile.scale ? system : undefined;
}

export function gradingOf({ id, scale, rules }: System): Grading {
  return { system: id, scale, rules: { ...DEFAULT_RULES, ...rules } };
}

/** A threshold in proportion on another scale. Null where that runs the other way, and it means nothing there. */
export function follow(threshold: number | null, from: Scale, to: Scale) {
  if (threshold === null || from.lowerIsBetter !== to.lowerIsBetter)
    return null;
  const points = flipped(from, threshold);
  return flipped(to, rescale(points, bestPoints(from), bestPoints(to)));
}

import { DEFAULT_RULES } from "@/constants/defaults";
import { SYSTEMS, type System } from "@/constants/systems";
import type { Scale } from "@/engine";
import type { BandSet, Grading, ProfileType } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";

/** The language's own come first. */
export function systemsFor(type: ProfileType, language: Language): System[] {
  const isOwn = ({ home }: System) => home?.language === language;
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
      ({ home }) => home?.language === language && home.region === region,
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

/** A profile stores no system. It is in the one whose scale and bands it has, if any. */
export function systemOf(
  type: ProfileType,
  { max, lowerIsBetter }: Scale,
  bands: BandSet,
): System | undefined {
  return SYSTEMS[type].find(
    ({ scale, rules }) =>
      scale === max &&
      rules.lowerIsBetter === lowerIsBetter &&
      rules.bands === bands,
  );
}

export function gradingOf({ scale, rules }: System): Grading {
  return { scale, rules: { ...DEFAULT_RULES, ...rules } };
}

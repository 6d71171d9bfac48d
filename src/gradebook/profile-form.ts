// The form of a new profile.
import type { Diploma } from "@/constants/diplomas";
import { SYSTEMS, type System } from "@/constants/systems";
import type { Grading, Profile, ProfileType } from "@/types/gradebook";
import { readScale } from "./change-of-scale";
import { emptyCopy, withoutTests } from "./copies";
import { takeDiploma } from "./diplomas";
import {
  aboveZero,
  invalid,
  isPassThreshold,
  readForm,
  readName,
  requiredNumber,
  valid,
  type Field,
} from "./fields";
import { carryOut } from "./overhaul";
import { emptyProfile } from "./snapshot-edits";
import { gradingOf } from "./systems";

export interface ProfileDraft {
  name: string;
  type: ProfileType;
  /** What it takes from the profile in view. */
  takes: "nothing" | "rules" | "copy";
  /** Null for a scale of the student's own, which the next two fields give. */
  system: System | null;
  scale: string;
  passThreshold: string;
  diploma: Diploma | null;
}

function readProfileName(text: string, others: Profile[]): Field<string> {
  const read = readName(text);
  return read.ok && others.some(({ name }) => name === read.value)
    ? invalid({ code: "nameInUse" })
    : read;
}

/** Its name, and the scale and pass mark that it starts with. */
export function readProfileDraft(draft: ProfileDraft, others: Profile[]) {
  const system =
    draft.takes === "nothing" ? draft.system : SYSTEMS[draft.type][0];
  const scale = system ? valid(system.scale) : readScale(draft.scale, false);
  const isPass = scale.ok
    ? isPassThreshold({ max: scale.value, lowerIsBetter: false })
    : aboveZero;
  return readForm({
    draft: valid(draft),
    scale,
    passThreshold: system
      ? valid(system.rules.passThreshold)
      : requiredNumber(draft.passThreshold, [isPass]),
    name: readProfileName(draft.name, others),
  });
}

export function profileFrom(
  { type, takes, system, diploma }: ProfileDraft,
  {
    scale,
    passThreshold,
    ...own
  }: Pick<Profile, "id" | "name" | "createdAt" | "scale"> & {
    passThreshold: number;
  },
  model: Profile | undefined,
  newId: () => string,
): Profile {
  const graded = ({ system, scale, rules }: Grading) =>
    emptyProfile({ ...own, type, system, scale, rules });
  if (model && takes === "rules") return graded(model);
  if (model && takes === "copy") {
    const shape = type === "secondary" ? withoutTests(model) : model;
    return {
      ...emptyCopy(shape, model, newId),
      ...own,
      formerScales: undefined,
    };
  }
  const grading = gradingOf(system ?? SYSTEMS[type][0]);
  const profile = graded({
    ...grading,
    scale,
    rules: { ...grading.rules, passThreshold },
  });
  return system && diploma
    ? carryOut(takeDiploma(diploma, newId))(profile)
    : profile;
}

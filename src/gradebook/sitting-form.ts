// The form of any sitting. A resit's also holds the rules that bear on it.
import type { Scale } from "@/engine";
import type { Grades, RuleSet, Sitting } from "@/types/gradebook";
import { marksOf, type Counting } from "./counting";
import {
  RANGE,
  atLeast,
  orUnset,
  readForm,
  readName,
  readScore,
  requiredNumber,
  valid,
  type Form,
} from "./fields";
import {
  changeRules,
  editHolder,
  inOrder,
  type ProfileEdit,
} from "./profile-edits";
import { saveSitting } from "./sitting-edits";
import { roleOf, type Located } from "./sittings";
import { readNumber } from "./typed-number";

interface Choices extends Pick<Sitting, "date" | "groupId" | "forYear"> {
  counting: Counting;
  resitRules: Pick<RuleSet, "resitKeepsLatest" | "resitCapped">;
}

type Typed = keyof Grades | "name" | "weight" | "maxScore" | "minimum";

export interface SittingDraft extends Choices, Record<Typed, string> {
  /** Both grades as they were, while a new real one has emptied the imagined one. */
  setAside?: Record<keyof Grades, string>;
}

export type SittingValues = Choices & Pick<Sitting, Typed>;

/** A new real grade empties the imagined one, which would else go on hiding it. Taking that back brings it back. */
export function withRealGrade(
  { realGrade, imaginedGrade, setAside }: SittingDraft,
  text: string,
): Partial<SittingDraft> {
  if (imaginedGrade !== "" && text.trim() !== "")
    return {
      realGrade: text,
      imaginedGrade: "",
      setAside: { realGrade, imaginedGrade },
    };
  const isTakenBack = imaginedGrade === "" && text === setAside?.realGrade;
  return isTakenBack
    ? { ...setAside, setAside: undefined }
    : { realGrade: text };
}

/** Each field by itself, so that the slider works while another has a problem. */
export function sittingFields(
  draft: SittingDraft,
  { sitting }: Located,
  scale: Scale,
) {
  const { resit } = sitting;
  const held =
    resit?.maxScore === sitting.maxScore
      ? Math.max(resit.realGrade ?? 0, resit.imaginedGrade ?? 0)
      : 0;
  const maxScore = requiredNumber(
    draft.maxScore,
    [...RANGE.maxScore, atLeast(held, "underResit")],
    true,
  );
  const grade = (text: string) =>
    maxScore.ok
      ? readScore(text, scale, maxScore.value, draft.counting === "counts")
      : readNumber(text);
  return {
    realGrade: grade(draft.realGrade),
    imaginedGrade: grade(draft.imaginedGrade),
    name: sitting.name === "" ? valid("") : readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    maxScore,
    minimum: orUnset(grade(draft.minimum)),
    date: valid(draft.date),
    groupId: valid(draft.groupId),
    forYear: valid(draft.forYear || undefined),
    counting: valid(draft.counting),
    resitRules: valid(draft.resitRules),
  };
}

export function readSittingDraft(
  draft: SittingDraft,
  located: Located,
  scale: Scale,
): Form<SittingValues> {
  return readForm<SittingValues>(sittingFields(draft, located, scale));
}

/** An overall grade counts as its subject or unit does, so that choice goes to the holder. */
export function applySittingForm(
  located: Located,
  { counting, resitRules, ...own }: Partial<SittingValues>,
  put = saveSitting,
): ProfileEdit {
  const isOverall = roleOf(located) === "overall";
  const marks = marksOf(counting);
  return inOrder(
    put(
      located,
      counting && !isOverall ? { ...own, excluded: marks.excluded } : own,
    ),
    ...(isOverall ? [editHolder(located.holder.id, () => marks)] : []),
    changeRules(resitRules ?? {}),
  );
}

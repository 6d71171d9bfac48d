import { useMemo } from "react";
import { evaluate, ladderOf, type Rung } from "@/engine";
import {
  applySittingForm,
  clearImagined,
  hasRoomFor,
  nodesDownTo,
  putSitting,
  readSittingDraft,
  type Located,
  type SittingDraft,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import type { Grades } from "@/types/gradebook";

/** The year as Save would leave it, but with this grade blank. Null while the form has a number that cannot be read. */
function useWithBlank(
  located: Located,
  {
    weight,
    maxScore,
    minimum,
    groupId,
    forYear,
    counting,
    resitRules,
  }: SittingDraft,
) {
  const saved = useEvaluation();
  // A grade that is being tried always counts. Under "Real only", no other imagined one does.
  const base = useMemo(
    () =>
      saved.showImagined
        ? saved
        : evaluate(clearImagined()(saved.profile), true),
    [saved],
  );
  return useMemo(() => {
    const { name } = located.sitting;
    const draft = {
      realGrade: "",
      imaginedGrade: "",
      name,
      weight,
      maxScore,
      minimum,
      groupId,
      forYear,
      counting,
      resitRules,
    };
    const form = readSittingDraft(draft, located, base.scale);
    if (!form.ok || !hasRoomFor(located)) return null;
    const profile = applySittingForm(
      located,
      form.value,
      putSitting,
    )(base.profile);
    return evaluate(profile, true, base);
  }, [
    base,
    counting,
    forYear,
    groupId,
    located,
    maxScore,
    minimum,
    resitRules,
    weight,
  ]);
}

/** Every level's result under the values in a form. While those cannot be read, the rungs have none. */
export function useLadder(
  located: Located,
  draft: SittingDraft,
  grades: Grades | null,
  maxScore: number,
): { rungs: Rung[]; isKnown: boolean } {
  const saved = useEvaluation();
  const blank = useWithBlank(located, draft);
  const tried =
    blank && grades
      ? evaluate(putSitting(located, grades)(blank.profile), true, blank)
      : blank;
  const nodes = nodesDownTo(saved.profile, located.holder.id);
  const rungs = ladderOf(
    nodes,
    { id: located.sitting.id, maxScore },
    blank ?? saved,
    tried ?? saved,
  );
  return {
    rungs: blank
      ? rungs
      : rungs.map((rung) => ({ ...rung, remark: null, toTry: null })),
    isKnown: blank !== null,
  };
}

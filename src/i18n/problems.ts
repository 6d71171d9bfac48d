import { unambiguous, type Problem } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import { sittingPath } from "./labels";
import type { Translator } from "./translator";

/** `variant` picks the advice that fits the form. `profile` is needed where the problem names a sitting. */
export function describeProblem(
  translator: Translator,
  problem: Problem,
  { variant, profile }: { variant?: string; profile?: Profile } = {},
): string {
  const { t, number, thePercent } = translator;
  const { code, located, ...values } = { located: undefined, ...problem };
  const params = {
    ...values,
    ...("total" in problem && { total: thePercent(problem.total) }),
    ...("small" in problem && { small: unambiguous(number(problem.small)) }),
    ...("rule" in problem && { rule: t(`rule.${problem.rule}`) }),
    ...(located &&
      profile && { name: sittingPath(translator, located, profile) }),
  };
  return t(`error.${code}`, params, variant ? [variant] : []);
}

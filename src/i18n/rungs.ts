import type { Rung } from "@/engine";
import { levelOf } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import { dotted } from "./dotted";
import { describeStatus } from "./labels";
import { describeRemark } from "./remarks";
import type { Translator } from "./translator";

/** The four things that a rung of the ladder says. */
export function describeRung(
  translator: Translator,
  { verdict, standing, average, band, remark }: Rung,
  profile: Profile,
) {
  const { t } = translator;
  const level = levelOf(verdict, profile);
  const name = t(`level.${level}`);
  return {
    label: standing.isProvisional ? t("ladder.soFar", { level: name }) : name,
    figure: average ? translator.figure(average) : translator.average(null),
    status: dotted([
      describeStatus(translator, level, standing.word, true),
      band && t(`band.${band}`),
    ]),
    need: remark ? describeRemark(translator, remark) : "",
  };
}

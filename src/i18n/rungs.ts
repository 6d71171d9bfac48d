import type { Rung } from "@/engine";
import { dotted } from "./dotted";
import { describeStatus } from "./labels";
import { describeRemark } from "./remarks";
import type { Translator } from "./translator";

/** The four things that a rung of the ladder says. */
export function describeRung(
  translator: Translator,
  { verdict, isProvisional, average, band, remark }: Rung,
) {
  const { t } = translator;
  const level = t(`level.${verdict.level}`);
  return {
    label: isProvisional ? t("ladder.soFar", { level }) : level,
    figure: average ? translator.figure(average) : translator.average(null),
    status: dotted([
      describeStatus(translator, verdict, true),
      band && t(`band.${band}`),
    ]),
    need: remark ? describeRemark(translator, remark) : "",
  };
}

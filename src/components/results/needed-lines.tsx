import { Fragment } from "react";
import { View } from "react-native";
import { AppText, Note } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import type { Needed } from "@/i18n";
import { BadgeLine, SimulatedBadge } from "./status-line";

/** The details run on in one small paragraph, which leaves room for the grades below. */
function Paragraph({ lines, simulated }: Needed) {
  const { t } = useTranslator();
  return (
    <AppText variant="caption" colour="muted">
      {lines.map((text) => (
        <Fragment key={text}>
          <AppText variant="caption" colour="muted">
            {text}
          </AppText>{" "}
        </Fragment>
      ))}
      {simulated && (
        <AppText variant="tag" colour="imagined">
          {t("result.simulated")}
        </AppText>
      )}
    </AppText>
  );
}

export function NeededLines({
  lines,
  simulated,
  isCompact = false,
}: Needed & { isCompact?: boolean }) {
  const [headline, ...details] = lines;
  if (headline === undefined) return null;
  if (isCompact && details.length > 0) {
    return (
      <View>
        <AppText variant="label">{headline}</AppText>
        <Paragraph lines={details} simulated={simulated} />
      </View>
    );
  }
  return (
    <View>
      <BadgeLine>
        <AppText variant="label" className="shrink">
          {headline}
        </AppText>
        {simulated && <SimulatedBadge />}
      </BadgeLine>
      {details.map((text) => (
        <Note key={text} text={text} />
      ))}
    </View>
  );
}

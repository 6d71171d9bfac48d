import { View } from "react-native";
import { AppText } from "@/components/ui";
import type { Remark } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { describeRemark } from "@/i18n";

interface RemarkLinesProps {
  remarks: Remark[];
  simulated?: boolean;
}

/** A grade to score stands out, since that is what she came for. */
export function RemarkLines({ remarks, simulated = false }: RemarkLinesProps) {
  const translator = useTranslator();
  if (remarks.length === 0) return null;
  return (
    <View>
      {remarks.map((remark, index) => (
        <AppText
          key={remark.code}
          variant={"ask" in remark ? "label" : "small"}
          colour={"ask" in remark ? "ink" : "muted"}
        >
          {describeRemark(translator, remark)}
          {simulated && index === remarks.length - 1 && (
            <AppText variant="tag" colour="imagined">
              {" "}
              {translator.t("result.simulated")}
            </AppText>
          )}
        </AppText>
      ))}
    </View>
  );
}

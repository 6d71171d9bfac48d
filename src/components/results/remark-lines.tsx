import { View } from "react-native";
import { AppText } from "@/components/ui";
import type { Remark } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { describeRemark } from "@/i18n";

/** A grade to score stands out, since that is what the student came for. */
function RemarkLine({ remark }: { remark: Remark }) {
  const translator = useTranslator();
  const text = describeRemark(translator, remark);
  const grade = remark.ask ? translator.figure(remark.ask.grade) : "";
  const at = grade ? text.indexOf(grade) : -1;
  if (at < 0)
    return (
      <AppText variant="small" colour="muted">
        {text}
      </AppText>
    );
  return (
    <AppText variant="small">
      {text.slice(0, at)}
      <AppText variant="label">{grade}</AppText>
      {text.slice(at + grade.length)}
    </AppText>
  );
}

export function RemarkLines({ remarks }: { remarks: Remark[] }) {
  if (remarks.length === 0) return null;
  return (
    <View>
      {remarks.map((remark, index) => (
        <RemarkLine key={index} remark={remark} />
      ))}
    </View>
  );
}

import { View } from "react-native";
import { BadgeLine } from "@/components/results";
import { AppText, Badge, IconButton, Note, Row } from "@/components/ui";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Mark } from "@/types/gradebook";

interface MarkRowProps {
  mark: Mark;
  detail: string;
  onPress: () => void;
  onClearImagined: (id: string) => void;
}

/** An assessment or an exam paper. An imagined grade never hides the real one from view. */
export function MarkRow({
  mark,
  detail,
  onPress,
  onClearImagined,
}: MarkRowProps) {
  const { t, number, outOf } = useTranslator();
  const showImagined = useShowImagined();
  const { id, name, maxScore, realGrade, imaginedGrade } = mark;
  const spell = (grade: number | null) =>
    outOf(grade === null ? "—" : number(grade), maxScore);
  const isImagined = imaginedGrade !== null;
  const isReplaced = isImagined && showImagined;

  return (
    <Row
      name={name}
      detail={detail}
      onPress={onPress}
      figure={
        <View className="max-w-[55%]">
          <AppText variant="heading" colour={isReplaced ? "imagined" : "ink"}>
            {spell(isReplaced ? imaginedGrade : realGrade)}
          </AppText>
        </View>
      }
      actions={
        isImagined && (
          <IconButton
            icon="close-circle-outline"
            colour="imagined"
            label={t("mark.clearImagined", { name })}
            onPress={() => onClearImagined(id)}
          />
        )
      }
    >
      {isReplaced && (
        <BadgeLine>
          <Badge label={t("mark.imagined")} tone="imagined" />
          {realGrade !== null && (
            <Note text={t("mark.real", { mark: spell(realGrade) })} />
          )}
        </BadgeLine>
      )}
      {isImagined && !showImagined && (
        <Note text={t("mark.notCounted", { mark: spell(imaginedGrade) })} />
      )}
    </Row>
  );
}

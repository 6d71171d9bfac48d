import { View } from "react-native";
import { BadgeLine } from "@/components/results";
import { AppText, Badge, IconButton, Note, Row } from "@/components/ui";
import { effectiveGrade, isSimulated } from "@/engine";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { GradedItem } from "@/types/gradebook";

interface ItemRowProps {
  item: GradedItem;
  detail: string;
  onPress: () => void;
  onClearImagined: (id: string) => void;
}

/** An assessment or an item of the exam. An imagined grade never hides the real one from view. */
export function ItemRow({
  item,
  detail,
  onPress,
  onClearImagined,
}: ItemRowProps) {
  const { t, number, outOf } = useTranslator();
  const showImagined = useShowImagined();
  const { id, name, maxScore, realGrade, imaginedGrade } = item;
  const spell = (grade: number | null) =>
    outOf(grade === null ? "—" : number(grade), maxScore);
  const isImagined = imaginedGrade !== null;
  const isReplaced = isSimulated(item, showImagined);

  return (
    <Row
      name={name}
      onPress={onPress}
      figure={
        <View className="max-w-[55%]">
          <AppText variant="heading" colour={isReplaced ? "imagined" : "ink"}>
            {spell(effectiveGrade(item, showImagined))}
          </AppText>
        </View>
      }
      actions={
        isImagined && (
          <IconButton
            icon="close-circle-outline"
            colour="imagined"
            label={t("grade.clearImagined", { name })}
            onPress={() => onClearImagined(id)}
          />
        )
      }
    >
      <BadgeLine>
        <Note text={detail} />
        {isReplaced && <Badge label={t("grade.imagined")} tone="imagined" />}
        {isReplaced && realGrade !== null && (
          <Note text={t("grade.real", { grade: spell(realGrade) })} />
        )}
        {isImagined && !isReplaced && (
          <Note text={t("grade.notCounted", { grade: spell(imaginedGrade) })} />
        )}
      </BadgeLine>
    </Row>
  );
}

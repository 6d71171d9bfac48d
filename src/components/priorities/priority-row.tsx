import { View } from "react-native";
import { NeededLines, StatusLine, standingOf } from "@/components/results";
import { AppText, Badge, Note, Row, type Tone } from "@/components/ui";
import { tagOf, type Priority, type Tag } from "@/engine";
import { branchLevel } from "@/gradebook";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { nearMissNote, whatIsNeeded } from "@/i18n";
import type { ProfileType } from "@/types/gradebook";

const TONE_BY_TAG: Record<Tag, Tone> = {
  focus: "fail",
  watch: "warn",
  relax: "pass",
};

interface PriorityRowProps extends Priority {
  type: ProfileType;
  scale: number;
}

export function PriorityRow({
  result,
  ancestors,
  path,
  type,
  scale,
}: PriorityRowProps) {
  const translator = useTranslator();
  const { t, average, percent } = translator;
  const openNode = useOpenNode();
  const { node, tally, outlook, percentTotal } = result;
  const kind = node.kind === "unit" ? "unit" : "subject";
  const noun = branchLevel(kind, type);
  const tag = tagOf(result, scale);
  const isFinal = outlook === "final";

  const notes = isFinal ? nearMissNote(translator, result) : [];
  if (percentTotal !== null) {
    notes.push(
      t("note.percent", { total: percent(percentTotal), full: percent(100) }),
    );
  }
  if (isFinal && kind === "subject") notes.push(t("note.addToCome"));

  return (
    <Row
      hasChevron
      name={node.name}
      detail={t(`priorities.in.${noun}`, {
        parent: ancestors.at(-1)?.node.name ?? "",
      })}
      onPress={() => openNode(kind, path)}
      figure={<Badge label={t(`tag.${tag}`)} tone={TONE_BY_TAG[tag]} />}
    >
      {isFinal && (
        <View className="flex-row items-center gap-2">
          <AppText variant="label">{average(tally.average)}</AppText>
          <View className="flex-1">
            <StatusLine {...standingOf(result, type)} />
          </View>
        </View>
      )}
      <NeededLines
        variant="label"
        {...whatIsNeeded(translator, result, ancestors, scale)}
      />
      {notes.map((text) => (
        <Note key={text} text={text} />
      ))}
    </Row>
  );
}

import { View } from "react-native";
import {
  BadgeLine,
  SimulatedBadge,
  StatusLine,
  standingOf,
} from "@/components/results";
import { AppText, Badge, Note, Row, type Tone } from "@/components/ui";
import { tagOf, type Priority, type Tag } from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { parentNote, whatIsNeeded } from "@/i18n";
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
  parent,
  path,
  type,
  scale,
}: PriorityRowProps) {
  const translator = useTranslator();
  const { t, average, percent } = translator;
  const openNode = useOpenNode();
  const { node, tally, percentTotal } = result;
  const kind = node.kind === "unit" ? "unit" : "subject";
  const noun = kind === "subject" && type === "university" ? "course" : kind;
  const tag = tagOf(result, scale);
  const needed = whatIsNeeded(translator, result, scale);
  const family = parentNote(translator, { result, parent });
  // "Secured on its own; its unit still needs…" says it all.
  const isHeadlineSaid = result.outlook === "secured" && family.length > 0;

  const notes = [...(needed?.details ?? []), ...family];
  if (percentTotal !== null) {
    notes.push(
      t("note.percent", { total: percent(percentTotal), full: percent(100) }),
    );
  }
  if (!needed && kind === "subject") notes.push(t("note.addToCome"));

  return (
    <Row
      hasChevron
      name={node.name}
      detail={t(`priorities.in.${noun}`, { parent: parent.node.name })}
      onPress={() => openNode(kind, path)}
      figure={<Badge label={t(`tag.${tag}`)} tone={TONE_BY_TAG[tag]} />}
    >
      {needed ? (
        <BadgeLine>
          {!isHeadlineSaid && (
            <AppText variant="label" className="shrink">
              {needed.headline}
            </AppText>
          )}
          {tally.simulated && <SimulatedBadge />}
        </BadgeLine>
      ) : (
        <View className="flex-row items-center gap-2">
          <AppText variant="label">{average(tally.average)}</AppText>
          <View className="flex-1">
            <StatusLine {...standingOf(result, type)} />
          </View>
        </View>
      )}
      {notes.map((text) => (
        <Note key={text} text={text} />
      ))}
    </Row>
  );
}

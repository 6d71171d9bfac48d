import { View } from "react-native";
import { AverageFigure, StatusLine, standingOf } from "@/components/results";
import { AppText, Note } from "@/components/ui";
import type { YearlySubject } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { justUnder } from "@/i18n";

interface YearlyRowProps {
  subject: YearlySubject;
  threshold: number;
}

/** A pupil's subject over the year. It spans the terms, so it opens nothing. */
export function YearlyRow({ subject, threshold }: YearlyRowProps) {
  const translator = useTranslator();
  const { node, tally } = subject;
  const near = justUnder(translator, tally.average, threshold);
  return (
    <View accessible role="listitem" className="border-b border-line px-4 py-2">
      <View className="flex-row items-center gap-2">
        <AppText variant="strong" className="min-w-0 flex-1">
          {translator.name(node.name)}
        </AppText>
        <AverageFigure tally={tally} />
      </View>
      <StatusLine {...standingOf(subject, "secondary")} />
      {near && <Note text={near} />}
    </View>
  );
}

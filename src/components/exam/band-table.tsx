import { View } from "react-native";
import { AppText, Heading, Note } from "@/components/ui";
import type { BandResult, ExamResult } from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { bandLabel, bandOnLast, finalFloorNote } from "@/i18n";

const COLOUR_BY_VERDICT = {
  open: "ink",
  secured: "pass",
  reached: "pass",
  unreachable: "muted",
  missed: "muted",
} as const;

function BandRow({ exam, band }: { exam: ExamResult; band: BandResult }) {
  const translator = useTranslator();
  const { t } = translator;
  const { verdict, from } = band;
  const notes = bandOnLast(translator, band, exam);
  if (verdict !== "open" && exam.areTermsOpen) notes.push(t("exam.ifHeld"));
  return (
    <View role="listitem" className="border-b border-line py-1.5">
      <View className="flex-row items-center justify-between gap-4">
        <AppText variant="small" className="flex-1">
          {t("exam.band", { label: bandLabel(translator, band), from })}
        </AppText>
        <AppText
          variant="label"
          colour={COLOUR_BY_VERDICT[verdict]}
          className="max-w-[55%]"
        >
          {verdict === "open"
            ? t("exam.needs", { needed: translator.needed(band.needed) ?? "" })
            : t(`exam.${verdict}`)}
        </AppText>
      </View>
      {notes.map((text) => (
        <AppText
          key={text}
          variant="caption"
          colour="muted"
          className="self-end"
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** What each band needs on all that is left. */
export function BandTable({ exam }: { exam: ExamResult }) {
  const translator = useTranslator();
  const profile = useProfile();
  const { t } = translator;
  const { scoredOn, holdsTerms, bands } = exam;
  const notes = finalFloorNote(translator, exam, profile);
  if (scoredOn !== "nothing") {
    notes.unshift(
      t(holdsTerms ? "exam.left.papersIfHeld" : `exam.left.${scoredOn}`),
    );
  }
  return (
    <View className="pt-2">
      <Heading title={t(bands.length > 1 ? "exam.bands" : "exam.toPass")} />
      {notes.map((text) => (
        <Note key={text} text={text} />
      ))}
      <View role="list">
        {bands.map((band) => (
          <BandRow key={band.place} exam={exam} band={band} />
        ))}
      </View>
    </View>
  );
}

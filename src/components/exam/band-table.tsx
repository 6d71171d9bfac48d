import { View } from "react-native";
import { AppText, Note, Section } from "@/components/ui";
import {
  bandStart,
  roundNeeded,
  type BandResult,
  type ExamResult,
} from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { markOnLast } from "@/i18n";

function BandRow({ exam, band }: { exam: ExamResult; band: BandResult }) {
  const { scale } = useProfile();
  const translator = useTranslator();
  const { t, figure } = translator;
  const { outlook, needed, reached } = band;
  const open = outlook === "open" ? needed : null;
  const isWon = outlook === "secured" || (outlook === "final" && reached);
  const settled = outlook === "secured" ? "exam.secured" : "exam.reached";
  const lost = outlook === "final" ? "exam.missed" : "exam.unreachable";
  return (
    <View role="listitem" className="border-b border-line py-2">
      <View className="flex-row items-center justify-between gap-4">
        <AppText variant="small" className="flex-1">
          {t("exam.band", {
            label: t(`band.${band.band}`),
            from: bandStart(band),
          })}
        </AppText>
        <AppText
          variant="label"
          colour={open ? "ink" : isWon ? "pass" : "muted"}
          className="max-w-[50%]"
        >
          {open
            ? t("exam.needs", { needed: figure(roundNeeded(open)) })
            : t(isWon ? settled : lost)}
        </AppText>
      </View>
      {open &&
        exam.overall.onlyLeft?.maxScore !== scale &&
        markOnLast(translator, open, exam.overall, scale).map((text) => (
          <Note key={text} text={text} />
        ))}
    </View>
  );
}

/** What each honours band needs on the papers that are left. */
export function BandTable({ exam }: { exam: ExamResult }) {
  const { t } = useTranslator();
  const { passThreshold } = useProfile().rules;
  return (
    <Section title={t("exam.bands")}>
      <Note text={t(`exam.left.${exam.scoredOn}`)} />
      {exam.bands.some((band) => bandStart(band) < passThreshold) && (
        <Note text={t("exam.needsPass", { limit: passThreshold })} />
      )}
      <View role="list">
        {exam.bands.map((band) => (
          <BandRow key={band.band} exam={exam} band={band} />
        ))}
      </View>
    </Section>
  );
}

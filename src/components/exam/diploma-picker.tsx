import { View } from "react-native";
import { AppText, Note, Tappable } from "@/components/ui";
import { DIPLOMAS, type Diploma } from "@/constants/diplomas";
import { canTakeDiploma, gradingUnder } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { Profile } from "@/types/gradebook";

interface DiplomaPickerProps {
  profile: Profile;
  onPick: (diploma: Diploma) => void;
}

/** Shown while the exam is empty. */
export function DiplomaPicker({ profile, onPick }: DiplomaPickerProps) {
  const { t, name } = useTranslator();
  if (!canTakeDiploma(profile)) return null;
  return (
    <View className="gap-2 pt-2">
      <Note text={t("diploma.offer")} />
      {DIPLOMAS.map((diploma) => {
        const { scale, rules } = gradingUnder(diploma, profile);
        const hints = [
          t(`diploma.${diploma.id}`, { session: diploma.session }),
        ];
        if (
          scale !== profile.scale ||
          rules.passThreshold !== profile.rules.passThreshold
        ) {
          hints.push(
            t("diploma.movesScale", { scale, limit: rules.passThreshold }),
          );
        }
        return (
          <Tappable
            key={diploma.id}
            role="button"
            onPress={() => onPick(diploma)}
            className="rounded-xl border border-line bg-surface px-3 py-2 active:opacity-70"
          >
            <AppText variant="strong">{name(diploma.name)}</AppText>
            <AppText variant="caption" colour="muted">
              {hints.join(" ")}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

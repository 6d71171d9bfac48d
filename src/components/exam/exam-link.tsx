import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { Button } from "@/components/ui";
import { hasExam } from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { TabRoutes } from "@/types/navigation";

/** The way to Exam Mode, once the saved rules have it on. */
export function ExamLink() {
  const { t } = useTranslator();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const profile = useProfile();
  if (!hasExam(profile)) return null;
  return (
    <Button
      variant="secondary"
      icon="ribbon-outline"
      label={t("exam.title")}
      onPress={() =>
        navigation.navigate("Year", {
          screen: "Exam",
          initial: false,
          pop: true,
        })
      }
    />
  );
}

import { Button } from "@/components/ui";
import { useResultsNavigation } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";

export function ExamLink() {
  const { t } = useTranslator();
  const navigation = useResultsNavigation();
  return (
    <Button
      variant="secondary"
      icon="ribbon-outline"
      label={t("exam.title")}
      onPress={() => navigation.navigate("Exam")}
    />
  );
}

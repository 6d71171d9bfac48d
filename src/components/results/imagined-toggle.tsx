import { Segmented } from "@/components/ui";
import { changeSettings } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { commit } from "@/stores/commit";

export function ImaginedToggle() {
  const { t } = useTranslator();
  return (
    <Segmented
      label={t("toggle.label")}
      value={useShowImagined()}
      onChange={(showImagined) => void commit(changeSettings({ showImagined }))}
      options={[
        { value: false, label: t("toggle.real") },
        { value: true, label: t("toggle.imagined") },
      ]}
    />
  );
}

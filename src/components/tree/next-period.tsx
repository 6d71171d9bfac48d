import { Note, TextButton } from "@/components/ui";
import { branchLevel } from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { periodsSoFar } from "@/i18n";
import type { Branch } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";

/** While a year lacks periods: which ones its result covers, and the offer to add the next. */
export function NextPeriod() {
  const translator = useTranslator();
  const { profile, year } = useEvaluation();
  const { session, add } = useEditor<Branch>(profile.children, "period");
  const periods = periodsSoFar(translator, year);
  const { t } = translator;
  // These two outlooks name the periods themselves.
  const isSaid = year.outlook === "secured" || year.outlook === "unreachable";
  return (
    <>
      {periods && !isSaid ? (
        <Note text={t("year.covers", { periods })} />
      ) : null}
      {periods ? (
        <TextButton
          icon="add"
          label={t(`addNext.${branchLevel("period", profile.type)}`)}
          onPress={add}
        />
      ) : null}
      {session && (
        <BranchEditor parent={profile} parentPath={[]} session={session} />
      )}
    </>
  );
}

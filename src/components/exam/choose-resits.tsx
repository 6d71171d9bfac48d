import { useState } from "react";
import { RemarkLines } from "@/components/results";
import {
  Button,
  Chip,
  ErrorLine,
  Note,
  Sheet,
  SwitchRow,
} from "@/components/ui";
import {
  aheadOfPass,
  countedIn,
  effectiveGrade,
  evaluate,
  examOf,
  goesToResits,
} from "@/engine";
import { chooseResits, diplomaOf } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeWeight, dotted } from "@/i18n";
import { newId } from "@/services/new-id";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { Profile } from "@/types/gradebook";

const resatIn = ({ papers }: Profile) =>
  papers.assessments.flatMap(({ id, resit }) => (resit ? id : []));

function ResitsSheet() {
  const translator = useTranslator();
  const { t, name, number, outOf } = translator;
  const evaluation = useEvaluation();
  const { profile, showImagined } = evaluation;
  const editProfile = useEditProfile();
  const [wanted, setWanted] = useState(resatIn(profile));
  const edit = chooseResits(wanted, newId);
  const after = evaluate(edit(profile), showImagined, evaluation);
  const chosen = resatIn(after.profile);
  const limit = diplomaOf(profile)?.mostResits;
  const areTooMany = limit !== undefined && chosen.length > limit;
  return (
    <Sheet
      isTall
      title={t("resit.choose")}
      notes={
        areTooMany ? (
          <ErrorLine message={t("resit.most", { limit })} />
        ) : (
          <>
            {limit !== undefined && <Note text={t("resit.most", { limit })} />}
            <RemarkLines remarks={aheadOfPass(examOf(after), after)} />
          </>
        )
      }
      footer={
        <Button
          label={t("action.save")}
          disabled={areTooMany}
          onPress={() => void editProfile(edit, { onSaved: closeSheet })}
          className="flex-1"
        />
      }
    >
      {countedIn(profile.papers)
        .filter(({ isOral, resit }) => !isOral || resit)
        .map((paper) => (
          <SwitchRow
            key={paper.id}
            label={name(paper.name)}
            note={dotted([
              outOf(
                number(effectiveGrade(paper, showImagined)),
                paper.maxScore,
              ),
              describeWeight(translator, paper.weight),
            ])}
            value={chosen.includes(paper.id)}
            onChange={(isOn) =>
              setWanted(
                isOn
                  ? [...chosen, paper.id]
                  : chosen.filter((id) => id !== paper.id),
              )
            }
          />
        ))}
    </Sheet>
  );
}

/** Offered only once the exam goes to the resits. */
export function ChooseResits() {
  const { t } = useTranslator();
  return (
    goesToResits(useEvaluation()) && (
      <Chip
        icon="refresh"
        label={t("resit.choose")}
        onPress={() => openSheet(<ResitsSheet />)}
      />
    )
  );
}

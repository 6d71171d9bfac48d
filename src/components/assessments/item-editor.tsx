import useLatestCallback from "use-latest-callback";
import { GradeSlider, Ladder, useLadder } from "@/components/trial";
import {
  FieldPair,
  FormSheet,
  FormTop,
  Note,
  TextField,
  type Removal,
} from "@/components/ui";
import {
  putItem,
  readItemDraft,
  unambiguous,
  type ItemDraft,
  type Place,
} from "@/gradebook";
import type { EditorSession } from "@/hooks/use-editor";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useForm } from "@/hooks/use-form";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import type { Assessment, GradedItem } from "@/types/gradebook";
import { ItemDetails } from "./item-details";

interface ItemEditorProps {
  kind: "assessment" | "paper" | "continuous";
  place: Place;
  session: EditorSession<GradedItem & Partial<Assessment>>;
  /** What a new one starts from. */
  suggested: { name: string; weight: number | null };
  isPercent?: boolean;
  removal?: Removal;
}

/** The Assessment Editor. An item of the exam is the same, without a date or a minimum. */
export function ItemEditor({
  kind,
  place,
  session,
  suggested,
  isPercent = false,
  removal,
}: ItemEditorProps) {
  const editProfile = useEditProfile();
  const showImagined = useShowImagined();
  const { t, number, scale } = useTranslator();
  const { id, item } = session;
  const { name, weight } = item ?? suggested;
  const maxScore = item?.maxScore ?? scale.max;
  const spell = (grade?: number | null) =>
    unambiguous(number(grade ?? null), maxScore);

  const order: (keyof ItemDraft)[] = [
    "realGrade",
    "imaginedGrade",
    "name",
    "weight",
  ];
  const form = useForm({
    initial: {
      realGrade: spell(item?.realGrade),
      imaginedGrade: spell(item?.imaginedGrade),
      name,
      weight: number(weight),
      maxScore: unambiguous(number(maxScore)),
      minimum: spell(item?.minimum),
      date: item?.date ?? null,
    },
    order: scale.lowerIsBetter ? order : [...order, "maxScore"],
    read: (draft) => readItemDraft(draft, scale),
    save: (fields, typed) =>
      editProfile(putItem(place, { id, ...fields }, typed)),
    onSaved: session.close,
  });
  const { draft } = form;
  const ladder = useLadder(place, id, draft);
  const tryGrade = useLatestCallback((grade: number) =>
    form.change({ imaginedGrade: unambiguous(number(grade), ladder.maxScore) }),
  );
  const hasImagined = draft.imaginedGrade.trim() !== "";
  const hasReal = draft.realGrade.trim() !== "";

  return (
    <FormSheet
      title={t(item ? `edit.${kind}` : `new.${kind}`)}
      note={dotted([
        ladder.isProvisional && t("ladder.soFar"),
        ladder.isSimulated && t("result.simulated"),
      ])}
      form={form}
      session={session}
      removal={removal}
    >
      <FormTop>
        <Ladder
          rungs={ladder.rungs}
          maxScore={ladder.maxScore}
          onTry={tryGrade}
        />
        <FieldPair>
          <TextField
            isNumber
            label={t("field.realGrade")}
            placeholder={t("field.optional")}
            autoFocus={!item}
            {...form.field("realGrade")}
          />
          <TextField
            isNumber
            label={t("field.imaginedGrade")}
            placeholder={t("field.optional")}
            {...form.field("imaginedGrade")}
          />
        </FieldPair>
        <GradeSlider
          grade={ladder.grade}
          maxScore={ladder.maxScore}
          onChange={tryGrade}
        />
        {hasImagined && !showImagined && (
          <Note text={t("grade.imaginedIsOff")} />
        )}
        {hasImagined && showImagined && hasReal && (
          <Note text={t("grade.imaginedReplaces")} />
        )}
      </FormTop>
      <ItemDetails
        isAssessment={kind === "assessment"}
        isPercent={isPercent}
        name={form.field("name")}
        weight={form.field("weight")}
        maxScore={form.field("maxScore")}
        date={form.field("date")}
        minimum={form.field("minimum")}
      />
    </FormSheet>
  );
}

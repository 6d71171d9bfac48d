import {
  FieldPair,
  FormSheet,
  Note,
  TextField,
  type Removal,
} from "@/components/ui";
import { readMarkDraft, type MarkFields } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useForm } from "@/hooks/use-form";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Mark } from "@/types/gradebook";
import { DateField } from "./date-field";

interface MarkEditorProps {
  kind: "assessment" | "paper";
  /** None for a new one, which starts from `suggested`. */
  mark?: Mark & { date?: string | null };
  suggested: { name: string; weight: number | null };
  isPercent?: boolean;
  save: (fields: MarkFields) => Promise<boolean>;
  removal?: Removal;
  onClose: () => void;
}

/** The Assessment Editor. An exam paper is the same, without a date. */
export function MarkEditor({
  kind,
  mark,
  suggested,
  isPercent = false,
  save,
  removal,
  onClose,
}: MarkEditorProps) {
  const { scale } = useProfile();
  const showImagined = useShowImagined();
  const { t, number } = useTranslator();
  const { name, weight } = mark ?? suggested;
  const form = useForm({
    initial: {
      name,
      weight: number(weight),
      maxScore: number(mark?.maxScore ?? scale),
      realGrade: number(mark?.realGrade ?? null),
      imaginedGrade: number(mark?.imaginedGrade ?? null),
      date: mark?.date ?? null,
    },
    read: readMarkDraft,
    save,
    onSaved: onClose,
  });
  const numeric = { isNumber: true, onSubmit: form.submit };
  const hasImagined = form.draft.imaginedGrade.trim() !== "";
  const hasReal = form.draft.realGrade.trim() !== "";

  return (
    <FormSheet
      title={t(mark ? `edit.${kind}` : `new.${kind}`)}
      form={form}
      onClose={onClose}
      removal={removal}
    >
      <TextField
        label={t("field.name")}
        onSubmit={form.submit}
        {...form.field("name")}
      />
      <FieldPair>
        <TextField
          label={t("field.realGrade")}
          placeholder={t("field.optional")}
          autoFocus={!mark}
          {...numeric}
          {...form.field("realGrade")}
        />
        <TextField
          label={t("field.imaginedGrade")}
          placeholder={t("field.optional")}
          {...numeric}
          {...form.field("imaginedGrade")}
        />
      </FieldPair>
      {hasImagined && !showImagined && <Note text={t("mark.imaginedIsOff")} />}
      {hasImagined && showImagined && hasReal && (
        <Note text={t("mark.imaginedReplaces")} />
      )}
      <FieldPair>
        <TextField
          label={t(isPercent ? "field.weight.percent" : "field.weight.subject")}
          {...numeric}
          {...form.field("weight")}
        />
        <TextField
          label={t("field.maxScore")}
          {...numeric}
          {...form.field("maxScore")}
        />
      </FieldPair>
      {kind === "assessment" && <DateField {...form.field("date")} />}
    </FormSheet>
  );
}

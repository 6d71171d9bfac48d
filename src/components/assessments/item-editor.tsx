import { useMemo } from "react";
import { GradeTrial, isGradeField } from "@/components/trial";
import { FormSheet, Note, type Removal } from "@/components/ui";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  diplomaOf,
  holderAt,
  isFull,
  itemsAt,
  kindAt,
  putItem,
  readItemDraft,
  removeItem,
  suggestedName,
  suggestedWeight,
  unambiguous,
  type AnyItem,
  type ItemDraft,
} from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { placeName } from "@/i18n";
import { closeSheet } from "@/stores/sheet-store";
import type { Place, Profile } from "@/types/gradebook";
import { deleteSitting, hasUndo } from "./delete-sitting";
import { ItemDetails } from "./item-details";
import { ReplacesOverall, gradesReplaced } from "./replaces-overall";
import { scoreDraft } from "./score-draft";

export interface ItemEditorProps {
  place: Place;
  /** None for a new one. */
  opened?: AnyItem;
  isOption?: boolean;
  focusesGrade: boolean;
  onSaved?: (place: Place) => void;
}

/** What a new item starts from. */
function useSuggestion(place: Place, isOption: boolean) {
  const profile = useProfile();
  const showImagined = useShowImagined();
  const { plain } = useTranslator();
  const kind = kindAt(place);
  const holder = holderAt(profile, place);
  const items = itemsAt(profile, place);
  if (isOption) {
    return {
      name: suggestedName(
        items,
        (position) => plain("default.option", { position }),
        1,
      ),
      weight: diplomaOf(profile)?.optionWeight ?? null,
    };
  }
  return {
    name: suggestedName(items, (position) =>
      plain(`default.${kind}`, { position }),
    ),
    weight:
      holder?.kind === "subject"
        ? suggestedWeight(holder, profile.type, showImagined)
        : DEFAULT_WEIGHT[kind],
  };
}

/** The item as the form has it, but for its grades. No result hangs on its name or its date. */
function useShape(
  place: Place,
  id: string,
  { weight, maxScore, minimum, excluded }: ItemDraft,
) {
  const { scale } = useTranslator();
  return useMemo(() => {
    const blank = { realGrade: "", imaginedGrade: "", name: id, date: null };
    const form = readItemDraft(
      { ...blank, weight, maxScore, minimum, excluded },
      scale,
    );
    if (!form.ok) return null;
    const put = putItem(place, { id, ...form.value });
    // The list can fill up while this is open. It is Save that says so.
    return (profile: Profile) => {
      const others = itemsAt(profile, place).filter((item) => item.id !== id);
      return isFull(others, kindAt(place)) ? profile : put(profile);
    };
  }, [excluded, id, maxScore, minimum, place, scale, weight]);
}

/** The Assessment Editor. An item of the exam is the same, without a date or a minimum. */
export function ItemEditor({
  place,
  opened,
  isOption = false,
  focusesGrade,
  onSaved,
}: ItemEditorProps) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t, number, scale } = translator;
  const kind = kindAt(place);
  const session = useEditor(itemsAt(profile, place), kind, opened);
  const { id, item } = session;
  const holder = holderAt(profile, place);
  const suggested = useSuggestion(place, isOption);
  const { name, weight } = item ?? suggested;
  const maxScore = item?.maxScore ?? scale.max;
  const slot = useMemo(
    () => ({ place, itemId: id, isResit: false }),
    [id, place],
  );

  const order: (keyof ItemDraft)[] = [
    "realGrade",
    "imaginedGrade",
    "name",
    "weight",
  ];
  const form = useForm({
    initial: {
      ...scoreDraft(translator, item, maxScore),
      name,
      weight: number(weight),
      minimum: unambiguous(number(item?.minimum ?? null), maxScore),
      date: item?.date ?? null,
      excluded: item?.excluded === true,
    },
    order: scale.lowerIsBetter ? order : [...order, "maxScore"],
    eager: isGradeField,
    read: (draft) => readItemDraft(draft, scale, item?.resit),
    save(fields, typed, then) {
      return editProfile(putItem(place, { id, ...fields }, typed), {
        done: gradesReplaced(holder) ? "overall" : undefined,
        onSaved() {
          onSaved?.(place);
          then();
        },
      });
    },
  });
  const shape = useShape(place, id, form.draft);

  const remove = () =>
    editProfile(removeItem(place, id), { onSaved: closeSheet });

  function removalOf({ name }: AnyItem): Removal {
    if (!hasUndo(slot)) {
      const confirmation = {
        title: t("delete.title", { name }),
        lines: [t("delete.final")],
      };
      return { onRemove: remove, confirmation };
    }
    return {
      onRemove() {
        closeSheet();
        deleteSitting(profile.id, slot, name);
      },
    };
  }

  return (
    <FormSheet
      isTall
      title={t(item ? `edit.${kind}` : `new.${kind}`)}
      // From "Add a grade", no screen behind says which subject this is.
      note={focusesGrade ? placeName(translator, profile, place) : undefined}
      form={form}
      session={session}
      removal={item && removalOf(item)}
    >
      {!item && <ReplacesOverall node={holder} />}
      <GradeTrial
        slot={slot}
        shape={shape}
        form={form}
        focusesGrade={focusesGrade || !item}
      />
      {(item?.resit ?? holder?.resit) && form.draft.realGrade === "" && (
        <Note text={t("resit.blankIsWorst")} />
      )}
      {isOption && <Note text={t("field.optionHint")} />}
      <ItemDetails
        isAssessment={kind === "assessment"}
        isPercent={
          holder?.kind === "subject" && holder.weightMode === "percent"
        }
        name={form.field("name")}
        weight={form.field("weight")}
        maxScore={form.field("maxScore")}
        date={form.field("date")}
        minimum={form.field("minimum")}
        excluded={form.field("excluded")}
      />
    </FormSheet>
  );
}

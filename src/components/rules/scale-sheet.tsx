import { useState } from "react";
import { View } from "react-native";
import {
  Button,
  Choice,
  ErrorLine,
  Heading,
  Note,
  PickerField,
  Sheet,
  TextField,
} from "@/components/ui";
import type { System } from "@/constants/systems";
import { scaleOf } from "@/engine";
import {
  canConvert,
  carryOut,
  changeScale,
  isSameScale,
  readForm,
  readScale,
  scaleChosen,
  systemInUse,
  unambiguous,
  valid,
} from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeProblem, translatorFor } from "@/i18n";
import { changeTypedRules } from "@/stores/rules-store";
import { openSheet } from "@/stores/sheet-store";
import { ScaleChanges } from "./scale-changes";
import { SystemPicker } from "./system-picker";

interface ScaleDraft {
  /** Null once the student types a scale. */
  system: System | null;
  scale: string;
  keepsNumbers: boolean;
}

function ScaleSheet() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { t, number, language } = useTranslator();
  const form = useForm<
    ScaleDraft,
    Omit<ScaleDraft, "scale"> & { scale: number }
  >({
    initial: {
      system: systemInUse(profile) ?? null,
      scale: unambiguous(number(profile.scale)),
      keepsNumbers: false,
    },
    eager: () => true,
    read: ({ system, scale, keepsNumbers }) =>
      readForm({
        system: valid(system),
        keepsNumbers: valid(keepsNumbers),
        scale: readScale(scale, (system ?? profile).rules.lowerIsBetter),
      }),
    save: ({ scale, system, keepsNumbers }, _typed, onSaved) =>
      editProfile(carryOut(changeScale(system ?? scale, keepsNumbers)), {
        done: "scale",
        onSaved,
      }),
  });
  const { system, keepsNumbers } = form.draft;
  const choice = system ?? form.value?.scale;
  const [from, to] = [
    scaleOf(profile),
    scaleChosen(choice ?? profile.scale, profile),
  ];
  const outcome =
    choice === undefined ? null : changeScale(choice, keepsNumbers)(profile);
  const onNewScale = translatorFor(language, to);
  const scale = to.max;

  // "Already out of 10" was said of one scale, and is not said of the next.
  const choose = (next: Omit<ScaleDraft, "keepsNumbers">) =>
    form.change({ ...next, keepsNumbers: false });

  return (
    <Sheet
      isTall
      showsMore
      title={t("rules.grades")}
      notes={
        outcome?.ok === false && (
          <ErrorLine
            message={describeProblem(onNewScale, outcome.problem, { profile })}
          />
        )
      }
      footer={
        <Button
          label={t("action.save")}
          disabled={!outcome?.ok || outcome.value === profile}
          onPress={form.submit}
          className="flex-1"
        />
      }
    >
      <TextField
        isNumber
        label={t("rules.scale")}
        hint={onNewScale.t("rules.scaleHint")}
        {...form.field("scale")}
        onChange={(text) => choose({ system: null, scale: text })}
      />
      <SystemPicker
        // Typing a scale closes the list too, which would hide what changes.
        key={form.draft.scale}
        startsOpen={!("scale" in form.changes)}
        type={profile.type}
        value={system}
        onChange={(chosen) =>
          choose({
            system: chosen,
            scale: unambiguous(number(chosen?.scale ?? scale)),
          })
        }
      />
      {!isSameScale(from, to) && !canConvert(from, to) && (
        <Note text={t("rescale.keepOnlyHint")} />
      )}
      {!isSameScale(from, to) && canConvert(from, to) && (
        <View
          role="radiogroup"
          aria-label={t("rescale.label")}
          className="gap-2"
        >
          {(["convert", "keep"] as const).map((way) => (
            <Choice
              key={way}
              label={t(`rescale.${way}`, { scale })}
              hint={t(`rescale.${way}Hint`, { scale })}
              isChosen={keepsNumbers === (way === "keep")}
              onPress={() => form.change({ keepsNumbers: way === "keep" })}
            />
          ))}
        </View>
      )}
      {outcome?.ok && outcome.value !== profile && (
        <View>
          <Heading title={t("change.title")} />
          <ScaleChanges before={profile} after={outcome.value} />
        </View>
      )}
    </Sheet>
  );
}

/** Rules that are typed and not saved are on the present scale, so they must be dealt with first. */
export function ScaleButton({ isBlocked }: { isBlocked: boolean }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const [wasRefused, setRefused] = useState(false);
  if (wasRefused && !isBlocked) setRefused(false);

  function open(): void {
    if (isBlocked) return setRefused(true);
    // A value that was typed and put back would stay behind on the old scale.
    changeTypedRules(profile.id, () => ({}));
    openSheet(<ScaleSheet />);
  }

  return (
    <>
      <PickerField
        label={t("system.label")}
        text={t(`system.${systemInUse(profile)?.id ?? "custom"}`, {
          scale: profile.scale,
        })}
        icon="chevron-forward"
        onPress={open}
      />
      {wasRefused && <ErrorLine message={t("rules.saveFirst")} />}
    </>
  );
}

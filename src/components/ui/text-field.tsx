import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import {
  Platform,
  // eslint-disable-next-line no-restricted-imports -- The one field, inside its TapGuard.
  TextInput,
  View,
} from "react-native";
import type { FieldState } from "@/hooks/use-form";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
import { forgetTap } from "@/stores/tap-store";
import { AppText } from "./app-text";
import { ErrorLine } from "./error-line";
import { FieldLabel } from "./field-row";
import { RevealContext } from "./form-scroll";
import { selectAll } from "./select-all";
import { CanFocusContext } from "./overlay";
import { useIsRoomShort } from "./room";
import { Note } from "./section";
import { TapGuard } from "./tappable";
import { TEXT_COLOUR, type TextColour } from "./tone";

interface TextFieldProps extends FieldState<string> {
  label: string;
  hint?: string;
  placeholder?: string;
  /** Muted, at the end of the box, such as what a grade is out of. */
  suffix?: string;
  /** Of the value. */
  colour?: TextColour;
  isNumber?: boolean;
  autoFocus?: boolean;
}

export function TextField({
  label,
  hint,
  placeholder,
  suffix,
  colour = "ink",
  isNumber = false,
  autoFocus = false,
  hasNext = false,
  onEnter,
  value,
  onChange,
  error,
  focusRequest,
  refusals,
}: TextFieldProps) {
  const { t, isRtl } = useTranslator();
  const palette = usePalette();
  const reveal = use(RevealContext);
  const canFocus = use(CanFocusContext);
  const box = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const isShort = useIsRoomShort();

  // An iPhone's number pad has a toolbar, which is in English unless it is given its word.
  const toolbarLabel =
    isNumber && Platform.OS === "ios"
      ? t(hasNext ? "action.next" : "action.done")
      : undefined;
  const keepFocus = useEffectEvent(() => {
    if (isFocused) input.current?.focus();
  });
  useLayoutEffect(() => keepFocus(), [toolbarLabel]);

  // What is typed then replaces a pre-filled value.
  const selectValue = useEffectEvent(() => {
    if (input.current && value !== "") selectAll(input.current, value.length);
  });
  useLayoutEffect(() => {
    if (isFocused) selectValue();
  }, [isFocused, focusRequest]);

  useLayoutEffect(() => {
    if (autoFocus && canFocus) input.current?.focus();
  }, [autoFocus, canFocus]);

  useEffect(() => {
    if (focusRequest > 0) input.current?.focus();
  }, [focusRequest]);

  useEffect(() => {
    if (!isFocused) return;
    reveal(box.current);
    return () => reveal(null);
  }, [error, focusRequest, isFocused, reveal]);

  const idleBorder = isFocused ? "border-ink" : "border-line";
  return (
    <View ref={box} collapsable={false} className={isShort ? "" : "gap-1"}>
      <FieldLabel text={label} />
      <TapGuard
        onTap={() => input.current?.focus()}
        className={`flex-row items-center rounded-xl border bg-surface ${error ? "border-fail" : idleBorder}`}
      >
        <TextInput
          // The toolbar is made once for an input, and never relabelled.
          key={toolbarLabel}
          ref={input}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => {
            forgetTap();
            onChange(text);
          }}
          onSubmitEditing={onEnter}
          enterKeyHint={hasNext ? "next" : "done"}
          inputAccessoryViewButtonLabel={toolbarLabel}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // On Android a single line aligned right keeps any drag, so its form would not scroll.
          multiline={isRtl && Platform.OS === "android"}
          submitBehavior={hasNext ? "submit" : "blurAndSubmit"}
          autoComplete="off"
          keyboardType={isNumber ? "decimal-pad" : "default"}
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          className={`${isShort ? "min-h-11" : "min-h-[52px]"} -m-px min-w-11 flex-1 px-3 py-2 text-[16px] web:outline-none ${TEXT_COLOUR[colour]}`}
          // In a field, left and right are physical on every platform.
          // eslint-disable-next-line no-restricted-syntax
          style={{ textAlign: isRtl ? "right" : "left" }}
        />
        {suffix !== undefined && (
          <AppText variant="small" colour="muted" className="-ms-2 pe-3">
            {suffix}
          </AppText>
        )}
      </TapGuard>
      {error !== undefined && (
        // A new one for each refusal, so that Save is never silent.
        <ErrorLine key={refusals} label={label} message={error} />
      )}
      {hint !== undefined && <Note text={hint} />}
    </View>
  );
}

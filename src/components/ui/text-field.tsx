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
import { FieldLabel } from "./field-pair";
import { RevealContext } from "./form-scroll";
import { selectAll } from "./select-all";
import { CanFocusContext } from "./overlay";
import { Note } from "./section";
import { TapGuard } from "./tappable";

interface TextFieldProps extends FieldState<string> {
  label: string;
  hint?: string;
  placeholder?: string;
  isNumber?: boolean;
  autoFocus?: boolean;
}

export function TextField({
  label,
  hint,
  placeholder,
  isNumber = false,
  autoFocus = false,
  hasNext = false,
  onEnter,
  value,
  onChange,
  error,
  focusRequest,
}: TextFieldProps) {
  const { isRtl } = useTranslator();
  const palette = usePalette();
  const reveal = use(RevealContext);
  const canFocus = use(CanFocusContext);
  const box = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);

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
    <View ref={box} collapsable={false} className="gap-1">
      <FieldLabel text={label} />
      <TapGuard onTap={() => input.current?.focus()}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          onChangeText={(text) => {
            forgetTap();
            onChange(text);
          }}
          onSubmitEditing={onEnter}
          enterKeyHint={hasNext ? "next" : "done"}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // On Android a single line aligned right keeps any drag, so its form would not scroll.
          multiline={isRtl && Platform.OS === "android"}
          submitBehavior={hasNext ? "submit" : "blurAndSubmit"}
          autoComplete="off"
          keyboardType={isNumber ? "decimal-pad" : "default"}
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          className={`min-h-[52px] rounded-xl border bg-surface px-4 py-2 text-[16px] text-ink ${error ? "border-fail" : idleBorder}`}
          // In a field, left and right are physical on every platform.
          // eslint-disable-next-line no-restricted-syntax
          style={{ textAlign: isRtl ? "right" : "left" }}
        />
      </TapGuard>
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="small"
          colour="fail"
          className="pe-2"
        >
          {error}
        </AppText>
      )}
      {hint !== undefined && <Note text={hint} />}
    </View>
  );
}

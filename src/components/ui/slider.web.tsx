import { usePalette } from "@/hooks/use-palette";
import type { SliderProps } from "./slider";

/** The browser's own. The library's web version knows neither right-to-left nor the keyboard. */
export function Slider({
  label,
  valueText,
  stop,
  last,
  isSet,
  onChange,
}: SliderProps) {
  const { imagined } = usePalette();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={last}
      value={stop}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      onClick={isSet ? undefined : () => onChange(stop)}
      style={{
        width: "100%",
        height: 44,
        margin: 0,
        accentColor: imagined,
        filter: isSet ? undefined : "grayscale(1)",
      }}
    />
  );
}

import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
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
  const { imagined, outline, track } = usePalette();
  const { isRtl } = useTranslator();
  const filled = isSet ? (100 * stop) / last : 0;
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
        appearance: "none",
        accentColor: isSet ? imagined : outline,
        background: `linear-gradient(${isRtl ? 270 : 90}deg, ${imagined} ${filled}%, ${track} 0) center / 100% 6px no-repeat`,
      }}
    />
  );
}

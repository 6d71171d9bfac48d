import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import type { TextColour } from "./tone";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: TextColour;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled = false,
  colour = filled ? "ink" : "muted",
  disabled = false,
}: IconButtonProps) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${filled ? "border border-line bg-surface" : ""} ${disabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { useIsRoomShort } from "./room";
import { Tappable } from "./tappable";

const VARIANTS = {
  primary: { box: "bg-accent px-4", colour: "on-accent" },
  secondary: { box: "border border-line bg-surface px-4", colour: "ink" },
  danger: { box: "bg-fail-tint px-4", colour: "fail" },
  compact: {
    box: "min-w-11 border border-line bg-raised px-3",
    colour: "ink",
  },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  className = "",
}: ButtonProps) {
  const { box, colour } = VARIANTS[variant];
  const isLow = useIsRoomShort() || variant === "compact";
  return (
    <Tappable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${box} ${isLow ? "min-h-11 py-1" : "min-h-[52px] py-2"} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {icon && <Icon name={icon} colour={colour} />}
      <AppText
        centred
        variant={variant === "compact" ? "label" : "strong"}
        colour={colour}
        className="shrink"
      >
        {label}
      </AppText>
    </Tappable>
  );
}

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";

const LARGE = "min-h-[52px] px-4 py-2";

const VARIANTS = {
  primary: { box: `${LARGE} bg-accent`, colour: "on-accent" },
  secondary: { box: `${LARGE} border border-line bg-surface`, colour: "ink" },
  danger: { box: `${LARGE} bg-fail-tint`, colour: "fail" },
  compact: {
    box: "min-h-11 min-w-11 border border-line bg-raised px-3 py-1",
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
  return (
    <Tappable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${box} ${disabled ? "opacity-40" : ""} ${className}`}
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

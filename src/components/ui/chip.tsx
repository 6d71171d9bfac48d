import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";

interface ChipProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A secondary action, which must not outweigh the grades around it. */
export function Chip({ label, icon, onPress }: ChipProps) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-16 max-w-full flex-row items-center justify-center gap-1.5 self-start rounded-3xl border border-line bg-raised px-3 py-1 active:opacity-60"
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </Tappable>
  );
}

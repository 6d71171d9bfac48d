import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";

interface TextButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A quiet action, which must not outweigh the grades around it. */
export function TextButton({ label, icon, onPress }: TextButtonProps) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      {icon && <Icon name={icon} size={18} colour="muted" />}
      <AppText variant="label" colour="muted" className="shrink underline">
        {label}
      </AppText>
    </Tappable>
  );
}

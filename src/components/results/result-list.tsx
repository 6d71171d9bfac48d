import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, RowList, type RowGroup } from "@/components/ui";
import { hasImagined } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { ImaginedToggle } from "./imagined-toggle";

/** By here the card's figure has left the screen. */
const FIGURE_BOTTOM = 72;

interface ResultListProps {
  /** The card that the screen opens on. */
  card: ReactNode;
  /** Stands in for the card once that has scrolled away. */
  pinned?: ReactNode;
  /** Elsewhere the toggle shows only when the profile has an imagined grade. */
  alwaysHasToggle?: boolean;
  /** What stands between the toggle and the rows. */
  children?: ReactNode;
  groups: RowGroup[];
  /** What stands between the rows and the footnote. */
  closing?: ReactNode;
}

/** The body of every result screen: the card, the toggle, the rows and the footnote. */
export function ResultList({
  card,
  pinned,
  alwaysHasToggle,
  children,
  groups,
  closing,
}: ResultListProps) {
  const { t } = useTranslator();
  const profile = useProfile();
  const [isPastCard, setPastCard] = useState(false);
  return (
    <>
      <RowList
        groups={groups}
        onScroll={({ nativeEvent }) => {
          if (pinned) setPastCard(nativeEvent.contentOffset.y > FIGURE_BOTTOM);
        }}
        header={
          <>
            {card}
            {(alwaysHasToggle || hasImagined(profile)) && <ImaginedToggle />}
            {children}
          </>
        }
        footer={
          <>
            {closing}
            <AppText centred variant="caption" colour="muted">
              {t("result.footnote")}
            </AppText>
          </>
        }
      />
      {isPastCard && (
        <View className="absolute end-0 start-0 top-0">{pinned}</View>
      )}
    </>
  );
}

import { useState, type ReactNode } from "react";
import { View, type ListRenderItem } from "react-native";
import { AppText, List } from "@/components/ui";
import { hasImagined } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useRevealAdded } from "@/hooks/use-reveal-added";
import { useTranslator } from "@/hooks/use-translator";
import { ImaginedToggle } from "./imagined-toggle";

/** By here the card's figure has left the screen. */
const FIGURE_BOTTOM = 72;

interface ResultListProps<Item> {
  /** The card that the screen opens on. */
  card: ReactNode;
  /** Stands in for the card once that has scrolled away. */
  pinned?: ReactNode;
  /** Elsewhere the toggle shows only when the profile has an imagined grade. */
  alwaysHasToggle?: boolean;
  /** What stands between the toggle and the rows. */
  children?: ReactNode;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Which rows the student adds here. A new one scrolls into view. */
  isAddedHere?: (item: Item) => boolean;
  renderItem: ListRenderItem<Item>;
  /** What stands between the rows and the footnote. */
  closing?: ReactNode;
}

/** The body of every result screen: the card, the toggle, a virtualised list and the footnote. */
export function ResultList<Item>({
  card,
  pinned,
  alwaysHasToggle = false,
  children,
  items,
  keyOf,
  isAddedHere,
  renderItem,
  closing,
}: ResultListProps<Item>) {
  const { t } = useTranslator();
  const profile = useProfile();
  const [isPastCard, setPastCard] = useState(false);
  const revealing = useRevealAdded<Item>(
    isAddedHere
      ? items.map((item) => (isAddedHere(item) ? keyOf(item) : null))
      : [],
  );
  return (
    <>
      <List
        {...revealing}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        onScroll={({ nativeEvent }) => {
          if (pinned) setPastCard(nativeEvent.contentOffset.y > FIGURE_BOTTOM);
        }}
        ListHeaderComponent={
          <View className="gap-1 px-4">
            {card}
            {(alwaysHasToggle || hasImagined(profile)) && <ImaginedToggle />}
            {children}
          </View>
        }
        ListFooterComponent={
          <View className="gap-2 px-4 pb-4 pt-2">
            {closing}
            <AppText centred variant="caption" colour="muted" className="pt-2">
              {t("result.footnote")}
            </AppText>
          </View>
        }
      />
      {isPastCard && (
        <View className="absolute end-0 start-0 top-0">{pinned}</View>
      )}
    </>
  );
}

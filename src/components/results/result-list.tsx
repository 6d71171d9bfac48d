import type { ReactElement, ReactNode } from "react";
import { FlatList, View, type ListRenderItem } from "react-native";
import { AppText } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { ImaginedToggle } from "./imagined-toggle";

interface ResultListProps<Item> {
  /** The card that the screen opens on. */
  card?: ReactNode;
  /** What stands between the toggle and the rows. */
  children?: ReactNode;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  /** What stands between the rows and the footnote. */
  closing?: ReactNode;
}

/** The body of every result screen: the card, the toggle, a virtualised list and the footnote. */
export function ResultList<Item>({
  card,
  children,
  items,
  keyOf,
  renderItem,
  empty,
  closing,
}: ResultListProps<Item>) {
  const { t } = useTranslator();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-2">
          {card}
          <ImaginedToggle />
          {children}
        </View>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View className="gap-4 p-4">
          {closing}
          <AppText centred variant="caption" colour="muted">
            {t("result.footnote")}
          </AppText>
        </View>
      }
    />
  );
}

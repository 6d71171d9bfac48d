import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import {
  FlatList,
  Platform,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
} from "react-native";
import { useRevealAdded } from "@/hooks/use-reveal-added";
import { AppText } from "./app-text";

// With this a phone draws a row again only for a new item. The prop has no type yet.
const STEADY_ROWS = { strictMode: true };

/** About as many as a small phone shows under a card. */
const FIRST_ROWS = 6;

/** Rows in one rounded box. Each row has a key of its own in the whole list. */
export interface RowGroup {
  title?: string;
  /** Across from the title, and under it. */
  action?: ReactNode;
  note?: ReactNode;
  rows: ReactElement[];
}

interface Item {
  row: ReactElement;
  isLast: boolean;
  /** For the first row of a group. */
  opens?: Omit<RowGroup, "rows">;
}

function itemsOf({ rows, ...heading }: RowGroup): Item[] {
  return rows.map((row, index) => ({
    row,
    isLast: index === rows.length - 1,
    opens: index === 0 ? heading : undefined,
  }));
}

function GroupHeading({
  title,
  action,
  note,
  margin,
}: Omit<RowGroup, "rows"> & { margin: string }) {
  return (
    <View className={`-mb-1.5 pt-3 ${margin}`}>
      <View className="flex-row items-center justify-between gap-2">
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          colour="muted"
          className="shrink"
        >
          {title}
        </AppText>
        {action}
      </View>
      {note}
    </View>
  );
}

interface BoxedRowProps extends Item {
  margin?: string;
  /** It is redrawn just after the rest, so that an edit waits only for the first screenful. */
  canWait?: boolean;
}

function BoxedRow({ row, isLast, opens, margin = "", canWait }: BoxedRowProps) {
  const late = useDeferredValue(canWait && row);
  return (
    <>
      {opens?.title && <GroupHeading {...opens} margin={margin} />}
      <View
        role="listitem"
        className={`overflow-hidden border-x border-t border-line bg-surface ${margin} ${opens ? "mt-3 rounded-t-2xl" : ""} ${isLast ? "rounded-b-2xl border-b" : ""}`}
      >
        {late || row}
      </View>
    </>
  );
}

/** A short group, outside a list. Its parent leaves the gap above it. */
export function Rows(group: RowGroup) {
  return (
    group.rows.length > 0 && (
      <View role="list" className="-mt-3">
        {itemsOf(group).map((item) => (
          <BoxedRow key={item.row.key} {...item} />
        ))}
      </View>
    )
  );
}

const keyOf = ({ row }: Item) => row.key ?? "";
const renderItem = ({ item, index }: ListRenderItemInfo<Item>) => (
  <BoxedRow {...item} margin="mx-4" canWait={index >= FIRST_ROWS} />
);

interface RowListProps extends Pick<FlatListProps<Item>, "onScroll"> {
  header?: ReactNode;
  groups: RowGroup[];
  footer?: ReactNode;
}

/** A screen's body. It draws rows as they come near, and scrolls to one that has just been added. */
export function RowList({ header, groups, footer, onScroll }: RowListProps) {
  const items = groups.flatMap(itemsOf);
  return (
    <FlatList
      {...STEADY_ROWS}
      {...useRevealAdded<Item>(items.map(keyOf))}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      windowSize={3}
      // In a browser a hidden screen measures 0, and a list that dropped rows by that came back blank.
      // So there it draws rows as they come near, one screen ahead, and keeps them.
      disableVirtualization={Platform.OS === "web"}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      ListHeaderComponent={<View className="gap-3 px-4 pt-1">{header}</View>}
      ListFooterComponent={<View className="gap-3 p-4 pt-3">{footer}</View>}
    />
  );
}

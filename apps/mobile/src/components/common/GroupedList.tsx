import type { ReactElement } from "react";
import { GroupLabel } from "./GroupLabel";
import { List } from "./List";

interface GroupedListProps<Item> {
  /** The items of a group must be neighbours. */
  items: readonly Item[];
  groupOf(item: Item): string;
  children(item: Item): ReactElement;
  empty: ReactElement;
  onRefresh(): unknown;
  onEndReached?(): void;
}

/** A `List` with a label over each group. */
export function GroupedList<Item extends { id: string }>(props: GroupedListProps<Item>): ReactElement {
  const { items, groupOf, children, empty, ...list } = props;
  const groups = items.map((item) => groupOf(item));
  const rows = items.flatMap((item, index) => (groups[index] === groups[index - 1] ? [item] : [groupOf(item), item]));
  return (
    <List
      {...list}
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => (typeof item === "string" ? <GroupLabel title={item} /> : children(item))}
      ListEmptyComponent={empty}
    />
  );
}

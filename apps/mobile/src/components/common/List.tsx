import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, type ReactElement, type Ref, type RefObject } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";
import { keyboardDismissMode } from "@/device/keyboard";
import { restoreReadingOrder } from "@/device/readingOrder";
import { usePullToRefresh } from "./usePullToRefresh";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh" | "refreshing"> {
  onRefresh?(): unknown;
  ref?: Ref<FlashListRef<Item>>;
}

// It grows so that an empty state is centred, as on any other screen.
const content = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 24 };

// FlashList would hold the visible row in place, which is wrong once a filter has changed.
const followTheData = { disabled: true };

function Gap(): ReactElement {
  return <View className="h-3" />;
}

interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

function Cell({ index, ref, onLayout, ...view }: CellProps): ReactElement {
  const list = useFlashListContext();
  useEffect(() => {
    if (ref.current) restoreReadingOrder(ref.current);
  }, [index, ref]);

  // A row's size can arrive after the list has shrunk past it, and FlashList would throw.
  function report(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...view} ref={ref} onLayout={report} />;
}

/** A FlashList with the gutter, the gap between cards and pull to refresh. Rows are recycled, with their state. */
export function List<Item>({ onRefresh, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={content}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={followTheData}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={keyboardDismissMode}
      refreshControl={usePullToRefresh(onRefresh)}
      {...list}
    />
  );
}

import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?(): unknown;
  /** Replaces the default gutter and gap. */
  className?: string;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ children, onRefresh, className = "gap-3 px-4 pb-6", ref }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      // A page of plain text must still scroll from the keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={`grow ${className}`}>{children}</View>
    </ScrollView>
  );
}

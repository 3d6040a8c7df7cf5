import { useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { ScrollView, View } from "react-native";
import { useFieldInView } from "./useFieldInView";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?(): unknown;
  /** Replaces the default gutter and gap. */
  className?: string;
  ref?: RefObject<ScrollView | null>;
}

export function ScrollBody({ children, onRefresh, className = "gap-3 px-4 pb-6", ref }: ScrollBodyProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const page = ref ?? ownRef;
  const content = useRef<View>(null);

  return (
    <ScrollView
      ref={page}
      {...useFieldInView(page, content)}
      // A page of plain text must still scroll from the keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} className={`grow ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
}

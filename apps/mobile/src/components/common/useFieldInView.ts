import { useEffect, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";

/** Room for a field's label above it, or its error below. */
const MARGIN = 32;

/**
 * Scrolls to the focused field when the keyboard has shortened the page over it. Android does so by itself; on iOS
 * React Native does so only with keyboard insets, which would leave the action bar covered.
 */
export function useFieldInView(
  page: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Pick<ScrollViewProps, "onLayout" | "onScroll" | "scrollEventThrottle"> {
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener("keyboardDidShow", () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - shown.current.height);
        if (y > shown.current.top) page.current?.scrollTo({ y });
      });
    });
    return () => listener.remove();
  }, [page, content]);

  return {
    onLayout: ({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y),
    scrollEventThrottle: 100,
  };
}

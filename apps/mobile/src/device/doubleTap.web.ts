import type { SyntheticEvent } from "react";

/** The browser counts the clicks of a series itself. */
export function continuesDoubleTap({ nativeEvent }: SyntheticEvent): boolean {
  return (nativeEvent as UIEvent).detail > 1;
}

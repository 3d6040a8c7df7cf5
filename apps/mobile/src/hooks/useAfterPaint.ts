import { useEffect, useState } from "react";
import { afterPaint } from "@/device/afterPaint";

/**
 * `value`, once a frame has been painted without it: for holding back what is slow to draw.
 * Not `useDeferredValue`, as FlashList changes its layouts while rendering and cannot be interrupted.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}

/** False until the first frame is on screen. */
export function useHasPainted(): boolean {
  return useAfterPaint(true, false);
}

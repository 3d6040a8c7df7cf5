import { useEffect, useState } from "react";

/**
 * `value`, once a frame has been painted without it: for holding back what is slow to draw.
 * Not `useDeferredValue`, as FlashList changes its layouts while rendering and cannot be interrupted.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}

/** False until the first frame is on screen. */
export function useHasPainted(): boolean {
  return useAfterPaint(true, false);
}

import { useEffect, useState } from "react";

/** Longer than a double tap, and shorter than reading a new label takes. */
const DOUBLE_TAP_MS = 400;

const NEVER_PRESSED = Symbol();

interface SecondTapGuard {
  isGuarded: boolean;
  notePress(): void;
}

/**
 * The second half of a double tap lands on whatever the first put under the finger: Submit where Next was.
 * So a button is guarded for a moment after a press has changed its label and, if `whenNew`, after it appears.
 */
export function useSecondTapGuard(label: string, whenNew: boolean): SecondTapGuard {
  const [pressedAs, setPressedAs] = useState<string | typeof NEVER_PRESSED | null>(whenNew ? NEVER_PRESSED : null);
  const isGuarded = pressedAs !== null && pressedAs !== label;
  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setPressedAs(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);
  return { isGuarded, notePress: () => setPressedAs(label) };
}

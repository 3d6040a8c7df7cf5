import { createContext, use, useEffect, useRef } from "react";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type Ask = (question: Question, withdrawn: AbortSignal) => Promise<boolean>;

export const ConfirmContext = createContext<Ask>(() => Promise.reject(new Error("ConfirmHost is missing.")));

/**
 * Asks in a dialog, and resolves to whether the user agreed. Close any sheet first: iOS shows one modal at a time.
 * An open question is withdrawn, as a no, when its asker goes or the `premise` that it rests on changes.
 */
export function useConfirm(premise?: unknown): (question: Question) => Promise<boolean> {
  const ask = use(ConfirmContext);
  const asking = useRef<AbortController>(undefined);
  useEffect(() => () => asking.current?.abort(), [premise]);
  return (question) => {
    asking.current = new AbortController();
    return ask(question, asking.current.signal);
  };
}

import { createContext, use } from "react";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type Confirm = (question: Question, withdrawn?: AbortSignal) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error("ConfirmHost is missing.")));

/**
 * Asks in a dialog, and resolves to whether the user agreed: no, if the question is withdrawn.
 * Close any sheet first: iOS shows one modal at a time.
 */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useAppNavigation } from "./useAppNavigation";
import { useConfirm, type Question } from "./useConfirm";

/** While `shouldAsk` holds, every way out of the screen waits for a yes to `question`. */
export function useConfirmLeaving(shouldAsk: boolean, question: Question): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const asking = useRef<AbortController>(undefined);
  // The reason to ask can pass while the question is open, as when a quiz's time runs out.
  useEffect(() => () => asking.current?.abort(), [shouldAsk]);

  usePreventRemove(shouldAsk, async ({ data }) => {
    asking.current = new AbortController();
    if (await confirm(question, asking.current.signal)) navigation.dispatch(data.action);
  });
}

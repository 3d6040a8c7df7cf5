import { usePreventRemove } from "@react-navigation/native";
import { useAppNavigation } from "./useAppNavigation";
import { useConfirm, type Question } from "./useConfirm";

/** While `shouldAsk` holds, every way out of the screen waits for a yes to `question`. */
export function useConfirmLeaving(shouldAsk: boolean, question: Question): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm(shouldAsk);
  usePreventRemove(shouldAsk, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}

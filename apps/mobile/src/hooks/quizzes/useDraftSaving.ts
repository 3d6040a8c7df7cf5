import { saveDraft } from "@/services/attempts";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { selectUnsentAttemptIds } from "@/store/quizzes/drafts";
import { useKeepTrying } from "./useKeepTrying";

/** Sends quiz answers for as long as any are unsent, whichever screen is open. */
export function useDraftSaving(): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const anyUnsent = useAppSelector((state) => selectUnsentAttemptIds(state).length > 0);
  useKeepTrying(anyUnsent, async () => {
    const saves = selectUnsentAttemptIds(store.getState()).map((attemptId) => dispatch(saveDraft(attemptId)));
    return (await Promise.all(saves)).some(Boolean);
  });
}

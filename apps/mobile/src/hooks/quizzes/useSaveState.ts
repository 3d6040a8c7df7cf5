import { useAppSelector } from "@/store/hooks";
import { hasUnsent, selectDraft } from "@/store/quizzes/drafts";
import { isPassing } from "../requestErrors";
import { useIsOnline } from "../useIsOnline";

export type SaveState = "untouched" | "saving" | "saved" | "disconnected" | "refused";

export function useSaveState(attemptId: string): { state: SaveState; refusal?: string } {
  const draft = useAppSelector((state) => selectDraft(state, attemptId));
  const isOnline = useIsOnline();
  if (draft?.failure && !isPassing(draft.failure)) return { state: "refused", refusal: draft.failure.message };
  if (!isOnline || draft?.failure) return { state: "disconnected" };
  if (draft && hasUnsent(draft)) return { state: "saving" };
  return { state: Object.keys(draft?.answers ?? {}).length > 0 ? "saved" : "untouched" };
}

export function useSavedRevision(attemptId: string): number {
  return useAppSelector((state) => selectDraft(state, attemptId)?.savedRevision ?? 0);
}

import { selectIsOnline } from "@/store/deviceSignals";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/types";

/** An item on its first way to the server is not counted, or the mark would blink at every save. */
function selectHeldUp(state: RootState): number {
  const { waiting } = state.outbox;
  const isHeldUp = !selectIsOnline(state) || waiting.length > 5 || Boolean(waiting[0]?.attempts);
  return isHeldUp ? waiting.length : 0;
}

export function useSyncCounts(): { waiting: number; refused: number } {
  return { waiting: useAppSelector(selectHeldUp), refused: useAppSelector(({ outbox }) => outbox.refused.length) };
}

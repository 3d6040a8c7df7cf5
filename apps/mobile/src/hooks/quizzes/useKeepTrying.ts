import { useEffect, useEffectEvent } from "react";
import { useAppSelector } from "@/store/hooks";
import { useIsOnline } from "../useIsOnline";

const PAUSE_MS = 400;
const LONGEST_PAUSE_MS = 5_000;

/**
 * Runs a job again and again while `active`, one run at a time, slowing down while it fails. It starts
 * afresh when the network comes back, and at once when the app is put away, since timers stop then.
 */
export function useKeepTrying(active: boolean, job: () => Promise<boolean>): void {
  const run = useEffectEvent(job);
  const isOnline = useIsOnline();
  const isInFront = useAppSelector((state) => state.api.config.focused);

  useEffect(() => {
    if (!active) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function attempt(lastPause: number): Promise<void> {
      const pause = (await run()) ? PAUSE_MS : Math.min(lastPause * 2, LONGEST_PAUSE_MS);
      if (!stopped) timer = setTimeout(() => void attempt(pause), pause);
    }
    if (isInFront) timer = setTimeout(() => void attempt(PAUSE_MS), PAUSE_MS);
    else void attempt(PAUSE_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [active, isOnline, isInFront]);
}

import { useEffect, useState } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectClock, serverNow } from "@/store/quizzes/serverClock";

/** Whole seconds until a moment, by the server's clock. Whatever calls this is redrawn every second. */
export function useSecondsLeft(deadlineAt: string): number {
  const clock = useAppSelector(selectClock);
  const deadline = Date.parse(deadlineAt);
  const [seconds, setSeconds] = useState(() => wholeSeconds(deadline - serverNow(clock)));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      const left = deadline - serverNow(clock);
      setSeconds(wholeSeconds(left));
      if (left > 0) timer = setTimeout(tick, (left % 1000) + 1);
    }
    tick();
    return () => clearTimeout(timer);
  }, [deadline, clock]);

  return seconds;
}

const wholeSeconds = (milliseconds: number): number => Math.max(0, Math.ceil(milliseconds / 1000));

import { calendarAt, type Calendar } from "@companion/core/courses/list/due";
import { useSyncExternalStore } from "react";
import { useDates } from "../useDates";
import { useUser } from "../useUser";

const MINUTE_MS = 60_000;
const CHECK_MS = 5_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_MS);
  return () => clearInterval(timer);
}

/** The present to the minute, so a screen left open overnight does not go on saying "Due today". */
export function useCalendar(): Calendar {
  return calendarAt(useSyncExternalStore(watchClock, thisMinute), useUser().timezone, useDates());
}

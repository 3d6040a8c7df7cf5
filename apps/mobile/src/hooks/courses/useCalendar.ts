import { calendarAt, type Calendar } from "@companion/core/courses/list/due";
import { useMemo } from "react";
import { useDates } from "../useDates";
import { useNow } from "../useNow";
import { useUser } from "../useUser";

const MINUTE_MS = 60_000;

/** The present to the minute, so a screen left open overnight does not go on saying "Due today". */
export function useCalendar(): Calendar {
  const minute = Math.floor(useNow() / MINUTE_MS);
  const { timezone } = useUser();
  const dates = useDates();
  return useMemo(() => calendarAt(minute * MINUTE_MS, timezone, dates), [minute, timezone, dates]);
}

import { addDays, dayIn, daysBetween, endOfDay, type Day } from "../../time/zones";

const DUE_SOON_DAYS = 7;
const MINUTE_MS = 60_000;

/** Dates as the learner's device writes them: "10:30", "Friday", "8 Jan" and "8 Jan 2028". */
export type DateWriter = Record<"time" | "weekday" | "dayAndMonth" | "date", (moment: number) => string>;

/** The present, as one learner sees it. Every screen judges and words due dates by the same one. */
export interface Calendar {
  now: number;
  timeZone: string;
  write: DateWriter;
  today: Day;
  /** The last moment that counts as "within 7 days": days are calendar days, however long a clock change makes them. */
  soonUntil: number;
}

export function calendarAt(now: number, timeZone: string, write: DateWriter): Calendar {
  const today = dayIn(now, timeZone);
  // A day ends at 23:59:59, and the thousandths of that second belong to it too.
  const soonUntil = endOfDay(addDays(today, DUE_SOON_DAYS), timeZone).getTime() + 999;
  return { now, timeZone, write, today, soonUntil };
}

export type Urgency = "overdue" | "soon" | "later";

export function urgencyOf(due: number, calendar: Calendar): Urgency {
  if (due < calendar.now) return "overdue";
  return due <= calendar.soonUntil ? "soon" : "later";
}

/** "8 Jan", with the year when it is not this one. */
export function dateWords(moment: number, calendar: Calendar): string {
  const isThisYear = dayIn(moment, calendar.timeZone).slice(0, 4) === calendar.today.slice(0, 4);
  return isThisYear ? calendar.write.dayAndMonth(moment) : calendar.write.date(moment);
}

function dayWords(due: number, days: number, calendar: Calendar): string {
  if (days === 0) return "today";
  if (days === 1) return "tomorrow";
  // A week from now has today's name, which would read as today.
  return days < 7 ? calendar.write.weekday(due) : dateWords(due, calendar);
}

export function dueWords(due: number, calendar: Calendar): string {
  const day = dayIn(due, calendar.timeZone);
  const days = daysBetween(calendar.today, day);
  if (days < 0) return `Overdue by ${-days} ${days === -1 ? "day" : "days"}`;
  if (due < calendar.now) return `Overdue since ${calendar.write.time(due)}`;
  // A day alone promises all of it, but one that was set in another time zone can end at 0:59.
  const needsTime = due <= calendar.soonUntil && dayIn(due + MINUTE_MS, calendar.timeZone) === day;
  return `Due ${dayWords(due, days, calendar)}${needsTime ? `, ${calendar.write.time(due)}` : ""}`;
}

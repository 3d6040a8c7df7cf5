import { addDays, dayIn, daysBetween, endOfDay, type Day } from "../../time/zones";
import { counted } from "./quantities";

export const DUE_SOON_DAYS = 7;

/** The present, as one learner sees it. Every screen judges and words due dates by the same one. */
export interface Calendar {
  now: number;
  timeZone: string;
  /** The device's own when absent. */
  locale?: string;
  today: Day;
  /** The last moment that counts as "within 7 days": days are calendar days, however long a clock change makes them. */
  soonUntil: number;
}

export function calendarAt(now: number, timeZone: string, locale?: string): Calendar {
  const today = dayIn(now, timeZone);
  return { now, timeZone, locale, today, soonUntil: endOfDay(addDays(today, DUE_SOON_DAYS), timeZone).getTime() + 999 };
}

export type Urgency = "overdue" | "soon" | "later";

export function urgencyOf(due: number, calendar: Calendar): Urgency {
  if (due < calendar.now) return "overdue";
  return due <= calendar.soonUntil ? "soon" : "later";
}

const dateStyles = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "long" },
  thisYear: { day: "numeric", month: "short" },
  otherYear: { day: "numeric", month: "short", year: "numeric" },
} as const;

// A scrolling list words many dates, and making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function written(moment: number, style: keyof typeof dateStyles, { locale, timeZone }: Calendar): string {
  const key = `${style} ${locale} ${timeZone}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(moment);
}

/** "8 Jan", with the year when it is not this one. */
export function dateWords(moment: number, calendar: Calendar): string {
  const isThisYear = dayIn(moment, calendar.timeZone).slice(0, 4) === calendar.today.slice(0, 4);
  return written(moment, isThisYear ? "thisYear" : "otherYear", calendar);
}

export function dueWords(due: number, calendar: Calendar): string {
  const days = daysBetween(calendar.today, dayIn(due, calendar.timeZone));
  if (days < 0) return `Overdue by ${counted(-days, "day")}`;
  if (due < calendar.now) return `Overdue since ${written(due, "time", calendar)}`;
  if (days === 0) return "Due today";
  if (days === 1) return "Due tomorrow";
  // A week from now has today's name, which would read as today.
  return `Due ${days < 7 ? written(due, "weekday", calendar) : dateWords(due, calendar)}`;
}

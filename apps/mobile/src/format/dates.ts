import { dayIn, daysBetween, zoneOrOwn } from "@companion/core/time/zones";

/** An ISO 8601 moment from the server, or a time in milliseconds. */
type Moment = string | number | Date;

const styles = {
  /** 31 Mar 2027 */
  date: { day: "numeric", month: "short", year: "numeric" },
  /** 31 Mar */
  dayAndMonth: { day: "numeric", month: "short" },
  /** Wed 31 Mar */
  weekdayAndDate: { weekday: "short", day: "numeric", month: "short" },
  weekday: { weekday: "long" },
  month: { month: "short" },
  dayOfMonth: { day: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
  dateAndTime: { day: "numeric", month: "short", year: "numeric", hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof styles;

export interface DateFormats extends Record<Style, (moment: Moment) => string> {
  /** Today, Yesterday, Tomorrow, or else the date. */
  day(moment: Moment, now?: number): string;
  /** Just now, 5 min ago, 3 h ago, or else the day. */
  ago(moment: Moment, now?: number): string;
}

const nearDays: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(style: Style, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${timeZone}`;
  const found =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...styles[style], timeZone: zoneOrOwn(timeZone) });
  formatters.set(key, found);
  return found;
}

/** Dates in the device's locale and the given time zone. */
export function dateFormats(timeZone: string): DateFormats {
  const fixed = Object.fromEntries(
    Object.keys(styles).map((style) => [
      style,
      (moment: Moment) => formatter(style as Style, timeZone).format(new Date(moment)),
    ]),
  ) as Record<Style, (moment: Moment) => string>;

  function day(moment: Moment, now = Date.now()): string {
    const [today, thatDay] = [dayIn(now, timeZone), dayIn(new Date(moment), timeZone)];
    const isThisYear = today.slice(0, 4) === thatDay.slice(0, 4);
    return nearDays[daysBetween(today, thatDay)] ?? (isThisYear ? fixed.weekdayAndDate(moment) : fixed.date(moment));
  }

  function ago(moment: Moment, now = Date.now()): string {
    const minutes = Math.floor((now - new Date(moment).getTime()) / 60_000);
    if (minutes < 1) return "Just now";
    if (minutes < 60) return `${minutes} min ago`;
    return minutes < 24 * 60 ? `${Math.floor(minutes / 60)} h ago` : day(moment, now);
  }

  return { ...fixed, day, ago };
}

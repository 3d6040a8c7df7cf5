import { type Day, isTimeZone, momentIn } from "@companion/core/time/zones";

/** Its message quotes the text, says what is wrong with it and shows a spelling that works. */
export class DateError extends Error {}

/** A day alone has no moment yet: that depends on whose clock it ends by. */
export type DayOrMoment = { day: Day } | { at: Date };

const MONTHS = "january february march april may june july august september october november december".split(" ");
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME = /(?:T|,?\s+(?:at\s+)?)(\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)?(?:\s*([ap])\.?m\b\.?)?\s*(\S*)$/i;
const OFFSET = /^(?:Z|UTC|GMT|(?:UTC|GMT)?([+-])([01]\d):?([0-5]\d)?)$/i;
const DAYS_IN = { d: 1, day: 1, w: 7, week: 7 };
const LONGEST_DAYS = 3_650;

/** Reads 2027-03-31, 31/03/2027, 3/31/2027, 31 March 2027 and the like, but never guesses at 03/04/2027. */
export function readDay(text: string): Day {
  const [year, month, day] = yearMonthDay(text);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCFullYear() !== year || date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) {
    throw new DateError(`"${text}" is not a day in the calendar.`);
  }
  return date.toISOString().slice(0, 10);
}

/** Reads a day, or a day and a time. A time that names no zone of its own is read in `timeZone`. */
export function readDayOrMoment(text: string, timeZone?: string): DayOrMoment {
  const tidy = text.trim().replace(/\s+/g, " ");
  const time = TIME.exec(tidy);
  if (!time) return { day: readDay(tidy) };

  const day = readDay(tidy.slice(0, time.index));
  const clock = clockReading(tidy, time);
  const zone = time[5] || timeZone;
  if (!zone) {
    throw new DateError(`"${tidy}" names no time zone. Add one, as in "${day} ${clock.slice(0, 5)} Europe/London".`);
  }
  const offset = OFFSET.exec(zone);
  if (offset) return { at: new Date(`${day}T${clock}${offset[1] ?? "+"}${offset[2] ?? "00"}:${offset[3] ?? "00"}`) };
  return { at: momentIn(day, clock, readTimeZone(zone)) };
}

/** A zone's name in its usual letter case. Abbreviations are refused: to Intl, BST is Bangladesh. */
export function readTimeZone(text: string): string {
  const name = text.trim().replaceAll(" ", "_");
  if (!/\/|^(UTC|GMT)$/i.test(name) || !isTimeZone(name)) {
    throw new DateError(`"${text}" is not a time zone. Use a name such as Europe/London, or UTC.`);
  }
  const usual = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
  return usual.toLowerCase() === name.toLowerCase() ? usual : name;
}

export function readMoment(text: string, timeZone?: string): Date {
  const when = readDayOrMoment(text, timeZone);
  if ("day" in when) throw new DateError(`"${text}" has no time of day. Add one, as in "${when.day} 09:00".`);
  return when.at;
}

/** Reads a length of time such as 30d, 30 days or 2w, in days. */
export function readDays(text: string): number {
  const [, count, unit = ""] = /^(\d+)\s*(d|w|day|week)s?$/.exec(text.trim().toLowerCase()) ?? [];
  if (!count) throw new DateError(`"${text}" is not a number of days or weeks. Write it as 30d or 2w.`);
  const days = Number(count) * DAYS_IN[unit as keyof typeof DAYS_IN];
  if (days > LONGEST_DAYS) throw new DateError(`"${text}" is longer than the limit of ${LONGEST_DAYS} days.`);
  return days;
}

function yearMonthDay(text: string): [number, number, number] {
  const parts = text
    .trim()
    .replace(WEEKDAY, "")
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/i, "")
    .split(/[\s,./-]+/);
  const notADate = new DateError(`"${text}" is not a date. Write it as year-month-day, such as 2027-03-31.`);
  const yearAt = parts.findIndex((part) => /^\d{4}$/.test(part));
  if (parts.length !== 3 || (yearAt !== 0 && yearAt !== 2)) throw notADate;

  const year = Number(parts.splice(yearAt, 1)[0]);
  const [first = NaN, second = NaN] = parts.map((part) => (/^\d{1,2}$/.test(part) ? Number(part) : monthNamed(part)));
  const [firstIsName, secondIsName] = parts.map((part) => /^\D/.test(part));
  if (Number.isNaN(first + second) || (firstIsName && secondIsName)) throw notADate;

  if (secondIsName) return [year, second, first];
  if (firstIsName || yearAt === 0 || second > 12) return [year, first, second];
  if (first > 12 || first === second || first * second === 0) return [year, second, first];
  const [dayFirst, monthFirst] = [readDay(`${year}-${second}-${first}`), readDay(`${year}-${first}-${second}`)];
  throw new DateError(`"${text}" could be day first or month first. Write ${dayFirst} or ${monthFirst}.`);
}

function monthNamed(word: string): number {
  const index = MONTHS.findIndex((month) => word.length >= 3 && month.startsWith(word.toLowerCase()));
  return index < 0 ? NaN : index + 1;
}

function clockReading(text: string, [, hours, minutes = "", seconds = "00", half]: RegExpExecArray): string {
  const hour = Number(hours);
  if ((half ? hour < 1 || hour > 12 : hour > 23) || Number(minutes) > 59 || Number(seconds) > 59) {
    throw new DateError(`"${text}" has a time that no clock shows.`);
  }
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, "0")}:${minutes}:${seconds}`;
}

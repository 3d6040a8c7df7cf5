/** A calendar day, written 2027-03-31. */
export type Day = string;

export const DAY_MS = 86_400_000;

// Making a formatter costs far more than using one, and a list asks for the same zone a thousand times.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zoneOrOwn(timeZone),
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
    });
  wallClocks.set(timeZone, clock);
  return clock;
}

/** What the zone's clocks read at that moment, as if they were UTC's. */
function wallTime(moment: number, timeZone: string): number {
  const digits = wallClockIn(timeZone).format(moment).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  // Hermes on Android writes the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

function utcDay(moment: number): Day {
  return new Date(moment).toISOString().slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** An older phone throws at a newer name, such as Europe/Kyiv. Its own zone, `undefined` to Intl, then stands in. */
export function zoneOrOwn(name: string): string | undefined {
  return isTimeZone(name) ? name : undefined;
}

export function dayIn(moment: Date | number, timeZone: string): Day {
  return utcDay(wallTime(Number(moment), timeZone));
}

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * The moment at which the zone's clocks read `time` (23:59:59) on `day`. A reading that a clock change
 * repeats means the later of the two; one that it skips means the same distance past the change.
 */
export function momentIn(day: Day, time: string, timeZone: string): Date {
  const reading = Date.parse(`${day}T${time}Z`);
  const withOffsetAt = (moment: number): number => reading - (wallTime(moment, timeZone) - moment);
  const afterAnyChange = withOffsetAt(reading + DAY_MS);
  return new Date(wallTime(afterAnyChange, timeZone) === reading ? afterAnyChange : withOffsetAt(reading - DAY_MS));
}

export function endOfDay(day: Day, timeZone: string): Date {
  return momentIn(day, "23:59:59", timeZone);
}

import { endOfDay } from "@companion/core/time/zones";
import { DateError, readDayOrMoment, readMoment, readTimeZone } from "../dates";
import type { Field } from "./Field";

/** The `timezone` of a course or a session, in which its dates are read unless they name their own. */
export function timeZoneOf(entry: Field): string | undefined {
  return readDate(entry.at("timezone"), readTimeZone) ?? undefined;
}

export function momentOf(field: Field, timeZone?: string): string | null {
  return readDate(field, (text) => readMoment(text, timeZone).toISOString());
}

export function deadlineOf(field: Field, timeZone?: string): string | null {
  return readDate(field, (text) => {
    const when = readDayOrMoment(text, timeZone);
    if ("at" in when) return when.at.toISOString();
    if (timeZone) return endOfDay(when.day, timeZone).toISOString();
    throw new DateError(`"${text}" ends at a different moment in each time zone. Give the course a timezone.`);
  });
}

function readDate(field: Field, read: (text: string) => string): string | null {
  const text = field.text();
  try {
    return text ? read(text) : null;
  } catch (error) {
    if (!(error instanceof DateError)) throw error;
    field.fault(error.message);
    return null;
  }
}

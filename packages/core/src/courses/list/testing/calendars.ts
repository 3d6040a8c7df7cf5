import { calendarAt } from "../due";

export function britishCalendar(now: number, timeZone: string) {
  const style = (options: Intl.DateTimeFormatOptions) => (moment: number) =>
    new Date(moment).toLocaleString("en-GB", { ...options, timeZone });
  return calendarAt(now, timeZone, {
    time: style({ timeStyle: "short" }),
    weekday: style({ weekday: "long" }),
    dayAndMonth: style({ day: "numeric", month: "short" }),
    date: style({ dateStyle: "medium" }),
  });
}

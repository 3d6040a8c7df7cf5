import type { CalendarEvent, CalendarOutcome } from "./calendarEvent";

/** Downloads the event as an .ics file. */
export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  const { createEvent } = await import("ics");
  const { error, value } = createEvent({
    uid: event.id,
    productId: "Learning Companion",
    title: event.title,
    location: event.location,
    description: event.notes,
    start: Date.parse(event.startAt),
    end: Date.parse(event.endAt),
  });
  if (!value) throw error;
  const link = document.createElement("a");
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(value)}`;
  link.download = `${event.title}.ics`;
  link.click();
  return "offered";
}

import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import type { CalendarEvent, CalendarOutcome } from "./calendarEvent";

/** Opens the system's own event form, which needs no access to the calendar except before iOS 17. */
export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  const needsPermission = Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";
  const { title, location, notes, startAt, endAt } = event;
  await createEventInCalendarAsync({ title, location, notes, startDate: new Date(startAt), endDate: new Date(endAt) });
  return "offered";
}

export interface CalendarEvent {
  id: string;
  title: string;
  startAt: string;
  endAt: string;
  location: string;
  notes: string;
}

/** "offered" means that the user has the event in hand. Whether they keep it is between them and their calendar. */
export type CalendarOutcome = "offered" | "denied";

import { z } from "zod";
import { instant } from "./common";

export const sessionModes = ["in_person", "virtual"] as const;
export type SessionMode = (typeof sessionModes)[number];

export const seatStatuses = ["enrolled", "waitlisted", "cancelled", "attended", "no_show"] as const;
export type SeatStatus = (typeof seatStatuses)[number];

export const session = z.object({
  id: z.string(),
  courseId: z.string().nullable(),
  courseTitle: z.string().nullable(),
  title: z.string(),
  mode: z.enum(sessionModes),
  startAt: instant,
  endAt: instant,
  venueName: z.string().nullable(),
  venueAddress: z.string().nullable(),
  /** Null unless the caller has a seat or leads the session. */
  meetingUrl: z.string().nullable(),
  capacity: z.number(),
  enrolledCount: z.number(),
  myStatus: z.enum(seatStatuses).nullable(),
  /** 1 is next in line. */
  waitlistPlace: z.number().nullable(),
  /** Whether the caller may open the roster. */
  leading: z.boolean(),
});
export type Session = z.infer<typeof session>;

/** The caller's other sessions at the same time: a warning, never a refusal. */
const overlaps = z.array(session.pick({ id: true, title: true }));

export const sessionDetail = session.extend({ overlaps });
export type SessionDetail = z.infer<typeof sessionDetail>;

export const sessionEnrollment = z.object({
  id: z.string(),
  sessionId: z.string(),
  userId: z.string(),
  status: z.enum(seatStatuses),
  waitlistPlace: z.number().nullable(),
  createdAt: instant,
});
export type SessionEnrollment = z.infer<typeof sessionEnrollment>;

const attendee = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  avatarUrl: z.string().nullable(),
  status: z.enum(seatStatuses),
});
export type Attendee = z.infer<typeof attendee>;

/** Those with a seat by name, then the waitlist in its order. */
export const roster = z.object({ session, items: z.array(attendee) });
export type Roster = z.infer<typeof roster>;

/** "enrolled" takes a mark back. */
export const attendanceMark = z.object({ status: z.enum(["attended", "no_show", "enrolled"]) });
export type AttendanceMark = z.infer<typeof attendanceMark>;

import { z } from "zod";
import { limits } from "../limits";
import { id, instant, pageOf } from "./common";
import { writtenLine, writtenText } from "./writing";

export const notificationKinds = ["new_content", "deadline", "quiz_result", "reply", "announcement"] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notification = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(notificationKinds),
  title: z.string(),
  body: z.string(),
  /** A path in the app, such as /courses/:id. */
  deepLink: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const unreadCount = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCount>;

export const notificationPage = pageOf(notification).extend(unreadCount.shape);
export type NotificationPage = z.infer<typeof notificationPage>;

/** Which kinds raise an alert. Every kind is listed in the app either way. */
export const notificationPreferences = z.record(z.enum(notificationKinds), z.boolean());
export type NotificationPreferences = z.infer<typeof notificationPreferences>;

export const preferenceChange = z.partialRecord(z.enum(notificationKinds), z.boolean());
export type PreferenceChange = z.infer<typeof preferenceChange>;

export const newAnnouncement = z.object({
  /** Chosen by the sender, so that sending again after a lost reply tells nobody twice. */
  id: id.optional(),
  title: writtenLine("a title", 200),
  body: writtenText("a message", limits.postCharacters),
});
export type NewAnnouncement = z.infer<typeof newAnnouncement>;

export const announcement = z.object({
  id: z.string(),
  courseId: z.string(),
  courseTitle: z.string(),
  authorName: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type Announcement = z.infer<typeof announcement>;

export const taughtCourse = z.object({ id: z.string(), title: z.string() });
export type TaughtCourse = z.infer<typeof taughtCourse>;

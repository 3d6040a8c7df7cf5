import { z } from "zod";
import { notification, unreadCount } from "./notifications";

/** What the server sends over `/ws`, as JSON. The first event of every connection is an `unread_count`. */
export const liveEvent = z.discriminatedUnion("type", [
  z.object({ type: z.literal("notification"), notification }),
  z.object({ type: z.literal("session_promoted"), sessionId: z.string() }),
  unreadCount.extend({ type: z.literal("unread_count") }),
  z.object({ type: z.literal("courses_changed") }),
]);
export type LiveEvent = z.infer<typeof liveEvent>;

/** An app cannot see the protocol's own pings, so it tests the line with these two words. */
export const heartbeat = { ask: "ping", answer: "pong", everyMs: 25_000 } as const;

/** The close code for a token that is no longer valid: the socket's 401. */
export const SIGNED_OUT_CODE = 4401;

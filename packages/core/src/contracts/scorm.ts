import { z } from "zod";
import { id, instant, listOf } from "./common";
import { scormVersion } from "./files";
import { progressSave } from "./progress";

/** The SCORM data model, flat: `cmi.core.lesson_status` → `completed`. */
const cmi = z.record(z.string().max(200), z.string());
export type Cmi = z.infer<typeof cmi>;

export const scormParams = z.object({ lessonId: id });

export const scormCommit = z.object({
  /** May be left out when the package has one SCO. */
  partId: z.string().max(1_000).optional(),
  ...progressSave.pick({ deviceId: true, clientSeq: true, occurredAt: true }).shape,
  cmi,
});
export type ScormCommit = z.infer<typeof scormCommit>;

export const scormAttempt = z.object({
  id: z.string(),
  userId: z.string(),
  lessonId: z.string(),
  partId: z.string(),
  version: scormVersion,
  cmi,
  lessonStatus: z.string(),
  completionStatus: z.string().nullable(),
  successStatus: z.string().nullable(),
  scoreRaw: z.number().nullable(),
  totalTimeSec: z.number(),
  /** Whether any commit has completed this part. It stays true whatever `cmi` says later. */
  completed: z.boolean(),
  committedAt: instant,
});
export type ScormAttempt = z.infer<typeof scormAttempt>;

export const scormAttempts = listOf(scormAttempt);

/** What the host page tells the app. Package code can send these too, so none of them names a lesson. */
export const hostMessage = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("commit"), cmi }),
  z.object({ type: z.literal("finished") }),
  z.object({ type: z.literal("closed") }),
]);
export type HostMessage = z.infer<typeof hostMessage>;

/** What the app tells the host page. */
export type HostCommand =
  { type: "launch"; href: string; title: string; cmi: Cmi } | { type: "save" } | { type: "close" };

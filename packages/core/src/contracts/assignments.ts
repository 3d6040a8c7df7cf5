import { z } from "zod";
import { instant } from "./common";

export const submissionStatuses = ["draft", "submitted", "late", "withdrawn", "graded"] as const;
export type SubmissionStatus = (typeof submissionStatuses)[number];

/** Without folders, and without the unseen characters that can make "fdp.exe" read as "exe.pdf". */
export const fileName = z
  .string()
  .overwrite((name) => name.replace(/[\p{Cc}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu, "").replace(/^.*[/\\]/su, ""))
  .trim()
  .min(1, "Expected a file name")
  .max(255, "A file name has at most 255 characters");

/** A phone uploads a copy under a made-up name, and gives the real one here. */
export const uploadQuery = z.object({ name: z.string().optional() });

/** POST /uploads. `GET /files/:key` gives its address to its owner and the course's instructors. */
export const uploadedFile = z.object({ key: z.string(), name: z.string(), size: z.int(), mime: z.string() });
export type UploadedFile = z.infer<typeof uploadedFile>;

const submission = z.object({
  id: z.string(),
  assignmentId: z.string(),
  userId: z.string(),
  files: z.array(uploadedFile),
  status: z.enum(submissionStatuses),
  submittedAt: instant.nullable(),
  grade: z.number().nullable(),
  feedback: z.string().nullable(),
  gradedBy: z.string().nullable(),
  graderName: z.string().nullable(),
});

const assignmentHeading = {
  id: z.string(),
  lessonId: z.string(),
  courseId: z.string(),
  title: z.string(),
  courseTitle: z.string(),
};

/** GET /assignments/:id, and the reply to each change of its submission. */
export const assignment = z.object({
  ...assignmentHeading,
  brief: z.string(),
  dueAt: instant.nullable(),
  /** The lesser of the author's limit and the product's. */
  maxFiles: z.int(),
  maxScore: z.number(),
  allowLate: z.boolean(),
  serverTime: instant,
  submission: submission.nullable(),
});
export type Assignment = z.infer<typeof assignment>;

const files = z.array(uploadedFile.pick({ key: true })).max(100);

/** PUT /assignments/:id/submission: every file of the draft. */
export const draftRequest = z.object({ files });
export type DraftRequest = z.infer<typeof draftRequest>;

/** POST /assignments/:id/submit. Without `files`, those of the draft are submitted. */
export const handInRequest = z.object({ files: files.optional() });
export type HandInRequest = z.infer<typeof handInRequest>;

/** GET /assignments lists these: work not handed in, due within 7 days or overdue and still accepted. */
export const assignmentDeadline = z.object({ ...assignmentHeading, dueAt: instant });
export type AssignmentDeadline = z.infer<typeof assignmentDeadline>;

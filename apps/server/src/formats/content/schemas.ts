// The fields of course.yaml, paths.yaml, sessions.yaml and certificates.yaml, as authors write them.
import { httpsUrl } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import {
  authoredBoolean,
  authoredNumber,
  authoredText,
  authoredTexts,
  wholeNumber,
} from "@companion/core/quizzes/authoredValues";
import { quizSettings } from "@companion/core/quizzes/quizSettings";
import { z } from "zod";

function text(most: number): z.ZodString {
  return authoredText.min(1, "Expected some text").max(most, `Expected at most ${most} characters`);
}

function optional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

export const key = text(100);
const title = text(300);
const summary = authoredText.max(5_000, "Expected at most 5000 characters").default("");
const file = text(1_000);
const date = text(100);
const timezone = optional(text(100));
const instructors = authoredTexts.transform((emails) => emails.map((email) => email.toLowerCase())).default([]);
const webAddress = authoredText.pipe(httpsUrl);

/** Lessons and questions are checked one at a time, so that a fault in one hides none in the next. */
export const entries = z.array(z.unknown());

export const courseFields = z.strictObject({
  title,
  summary,
  cover: optional(file),
  selfEnroll: authoredBoolean.default(false),
  estimatedMinutes: optional(wholeNumber(1, 100_000)),
  certificate: optional(key),
  instructors,
  timezone,
  modules: entries.default([]),
});

export const moduleFields = z.strictObject({ title, lessons: entries.default([]) });

const lesson = z.strictObject({ key, title, after: optional(key), durationSec: optional(wholeNumber(1, 604_800)) });

export const lessonFields = z.discriminatedUnion("type", [
  lesson.extend({ type: z.literal("video"), file }),
  lesson.extend({ type: z.enum(["pdf", "document"]), file, pageCount: optional(wholeNumber(1, 1_000_000)) }),
  lesson.extend({ type: z.enum(["scorm12", "scorm2004"]), file }),
  lesson.extend({ type: z.literal("interactive"), file: optional(file), url: optional(webAddress) }),
  lesson.extend({
    type: z.literal("quiz"),
    ...quizSettings.shape,
    questions: z.union([file, entries], "Expected a list of questions, or the name of a question bank"),
  }),
  lesson.extend({
    type: z.literal("assignment"),
    brief: text(limits.essayCharacters),
    dueAt: optional(date),
    maxFiles: wholeNumber(1, 1_000).default(limits.filesInSubmission),
    maxScore: authoredNumber.pipe(z.number().positive("Expected more than 0").max(1e6)).default(100),
    allowLate: authoredBoolean.default(false),
  }),
]);

export const pathFields = z.strictObject({
  key,
  title,
  summary,
  courses: authoredTexts.refine((courses) => courses.length > 0, "A path needs at least one course"),
});

export const sessionFields = z.strictObject({
  key,
  title,
  course: optional(key),
  mode: z.enum(["in_person", "virtual"]),
  startAt: date,
  endAt: date,
  timezone,
  venueName: optional(title),
  venueAddress: optional(text(1_000)),
  meetingUrl: optional(webAddress),
  capacity: wholeNumber(1, 1_000_000),
  instructors,
});

export const templateFields = z.strictObject({
  key,
  title,
  issuer: optional(title),
  signer: optional(title),
  signerTitle: optional(title),
});

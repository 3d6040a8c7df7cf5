// What `companion publish` sends: a content folder that has been read and checked, with its defaults filled in.
import { z } from "zod";
import { limits } from "../limits";
import { authoredQuestion } from "../quizzes/authoredQuestion";
import { quizSettings } from "../quizzes/quizSettings";
import { instantInput, listOf } from "./common";
import { sessionModes } from "./sessions";

/** Names a course, lesson, path, session or certificate for good, whatever its title becomes. */
const contentKey = z.string().min(1).max(100);

const sha256 = z.string().regex(/^[0-9a-f]{64}$/, "Expected a SHA-256 in lower-case hex");

const title = z.string().min(1).max(300);
export const httpsUrl = z.url({ protocol: /^https$/, error: "Expected an address that starts with https://" });
const count = z.int32().positive();
/** In lower case. Each must belong to an instructor of the tenant. */
const instructors = z.array(z.string());

/** A file is known by its bytes, which are uploaded apart. */
export const publishedFile = z.object({
  sha256,
  name: z.string().min(1).max(255),
  size: z.int().nonnegative().max(limits.publishedFileBytes),
});
export type PublishedFile = z.infer<typeof publishedFile>;

const publishedQuiz = z.object({
  settings: quizSettings,
  /** A question names each of its `pictures` by SHA-256, and its `review` is a lesson key of the same course. */
  questions: z.array(authoredQuestion).min(1),
  pictures: z.array(publishedFile),
});
export type PublishedQuiz = z.infer<typeof publishedQuiz>;

const publishedAssignment = z.object({
  brief: z.string().min(1),
  dueAt: instantInput.nullable(),
  maxFiles: count,
  maxScore: z.number().positive(),
  allowLate: z.boolean(),
});
export type PublishedAssignment = z.infer<typeof publishedAssignment>;

const lessonBase = z.object({
  key: contentKey,
  title,
  /** The key of the prerequisite lesson. */
  after: contentKey.nullable(),
  durationSec: count.nullable(),
});

const publishedLesson = z.discriminatedUnion("type", [
  lessonBase.extend({ type: z.literal("video"), file: publishedFile }),
  lessonBase.extend({ type: z.enum(["pdf", "document"]), file: publishedFile, pageCount: count }),
  lessonBase.extend({ type: z.literal("interactive"), file: publishedFile.nullable(), url: httpsUrl.nullable() }),
  lessonBase.extend({ type: z.enum(["scorm12", "scorm2004"]), file: publishedFile }),
  lessonBase.extend({ type: z.literal("quiz"), quiz: publishedQuiz }),
  lessonBase.extend({ type: z.literal("assignment"), assignment: publishedAssignment }),
]);
export type PublishedLesson = z.infer<typeof publishedLesson>;

const publishedCourse = z.object({
  key: contentKey,
  title,
  summary: z.string(),
  cover: publishedFile.nullable(),
  selfEnroll: z.boolean(),
  /** Null leaves it to the sum of the lessons' lengths. */
  estimatedMinutes: count.nullable(),
  /** The key of a certificate template. */
  certificate: contentKey.nullable(),
  instructors,
  modules: z.array(z.object({ title, lessons: z.array(publishedLesson) })),
});
export type PublishedCourse = z.infer<typeof publishedCourse>;

const publishedPath = z.object({
  key: contentKey,
  title,
  summary: z.string(),
  /** Course keys, in order. */
  courses: z.array(contentKey).min(1),
});
export type PublishedPath = z.infer<typeof publishedPath>;

const publishedSession = z.object({
  key: contentKey,
  title,
  /** A course key; null opens the session to the whole tenant. */
  course: contentKey.nullable(),
  mode: z.enum(sessionModes),
  startAt: instantInput,
  endAt: instantInput,
  venueName: z.string().nullable(),
  venueAddress: z.string().nullable(),
  meetingUrl: httpsUrl.nullable(),
  capacity: count,
  instructors,
});
export type PublishedSession = z.infer<typeof publishedSession>;

const publishedTemplate = z.object({
  key: contentKey,
  /** The certificate's heading, such as "Certificate of completion". */
  title,
  /** Null stands for the tenant's name. */
  issuer: z.string().nullable(),
  signer: z.string().nullable(),
  signerTitle: z.string().nullable(),
});
export type PublishedTemplate = z.infer<typeof publishedTemplate>;

export const publication = z.object({
  courses: z.array(publishedCourse),
  paths: z.array(publishedPath),
  sessions: z.array(publishedSession),
  certificates: z.array(publishedTemplate),
});
export type Publication = z.infer<typeof publication>;

/** What publishing did to one course, path, session or template. */
export const publishOutcome = z.enum(["added", "updated", "unchanged"]);
export type PublishOutcome = z.infer<typeof publishOutcome>;

/** What a folder may refer to without holding it. */
export const alreadyPublished = z.object({
  /** Each with the types of its lessons by key, archived ones too. */
  courses: z.array(z.object({ key: z.string(), lessonTypes: z.record(z.string(), z.string()) })),
  certificates: z.array(z.string()),
  paths: z.array(z.object({ key: z.string(), courses: z.array(z.string()) })),
  instructors: z.array(z.string()),
});
export type AlreadyPublished = z.infer<typeof alreadyPublished>;

/** A picture is for anyone who has its address; a lesson's file only for those who may open the lesson. */
export const contentFile = z.object({ purpose: z.enum(["lesson", "picture"]), sha256 });
export type ContentFile = z.infer<typeof contentFile>;

export const contentFileList = listOf(contentFile);

import { z } from "zod";
import { id, instant } from "./common";
import { lessonPlace, progressStatuses } from "./progress";

export const lessonTypes = [
  "video",
  "pdf",
  "document",
  "interactive",
  "scorm12",
  "scorm2004",
  "quiz",
  "assignment",
] as const;
export type LessonType = (typeof lessonTypes)[number];

export const enrollmentStatuses = [...progressStatuses, "withdrawn"] as const;

export const enrollmentSources = ["self", "assigned", "path"] as const;
export type EnrollmentSource = (typeof enrollmentSources)[number];

/** Why a learner cannot finish a lesson on their own. */
export const standings = ["out_of_attempts", "awaiting_grading"] as const;
export type LessonStanding = (typeof standings)[number];

const courseSummary = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  /** A path on the server, which stays the same until the picture changes. */
  coverUrl: z.string().nullable(),
  selfEnroll: z.boolean(),
  estimatedMinutes: z.number(),
  givesCertificate: z.boolean(),
});
export type CourseSummary = z.infer<typeof courseSummary>;

/** Where Start, Resume or Review leads. */
const nextLesson = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(lessonTypes),
  quizId: z.string().nullable(),
  assignmentId: z.string().nullable(),
  lastPositionSec: z.number().nullable(),
  lastPage: z.number().nullable(),
});
export type NextLesson = z.infer<typeof nextLesson>;

/** The part of an enrollment that follows from its lessons. */
const courseProgress = z.object({
  status: z.enum(progressStatuses),
  percent: z.number(),
  completedLessons: z.number(),
  totalLessons: z.number(),
  minutesLeft: z.number(),
  standing: z.enum(standings).nullable(),
  /** Lessons were added after the course was completed, and some are still to do. */
  hasNewContent: z.boolean(),
  nextLesson: nextLesson.nullable(),
});
export type CourseProgress = z.infer<typeof courseProgress>;

const courseName = z.object({ id: z.string(), title: z.string() });
export type CourseName = z.infer<typeof courseName>;

export const enrollment = courseProgress.extend({
  id: z.string(),
  userId: z.string(),
  courseId: z.string(),
  source: z.enum(enrollmentSources),
  starred: z.boolean(),
  enrolledAt: instant,
  dueAt: instant.nullable(),
  completedAt: instant.nullable(),
  lastOpenedAt: instant.nullable(),
  lastLessonId: z.string().nullable(),
  certificateId: z.string().nullable(),
  inPath: z.boolean(),
  /** The unfinished courses that come just before this one in the learner's paths. Empty when it is open. */
  lockedBy: z.array(courseName),
  lockedReason: z.string().nullable(),
  course: courseSummary,
});
export type Enrollment = z.infer<typeof enrollment>;

/** A lesson as it was published, the same for every learner. */
const lessonContent = z.object({
  id: z.string(),
  moduleId: z.string(),
  title: z.string(),
  type: z.enum(lessonTypes),
  order: z.number(),
  prerequisiteLessonId: z.string().nullable(),
  durationSec: z.number().nullable(),
  pageCount: z.number().nullable(),
  /** About how long the lesson takes. */
  minutes: z.number(),
  /** The file to ask `GET /files/:key` for, and its size. */
  contentKey: z.string().nullable(),
  contentBytes: z.number().nullable(),
  /** The page to open inside a package. */
  launchPath: z.string().nullable(),
  /** `/files/<contentKey>`, or the https address of interactive content elsewhere. Withheld while it is locked. */
  contentUrl: z.string().nullable(),
  quizId: z.string().nullable(),
  questionCount: z.number().nullable(),
  timeLimitSec: z.number().nullable(),
  assignmentId: z.string().nullable(),
  parts: z.array(z.object({ id: z.string(), title: z.string() })),
});
export type LessonContent = z.infer<typeof lessonContent>;

/** What one learner has done in a lesson. */
const lessonState = lessonPlace.extend({
  bestPercent: z.number().nullable(),
  standing: z.enum(standings).nullable(),
  /** When the learner stopped at `lastPositionSec` or `lastPage`. */
  stoppedAt: instant.nullable(),
});
export type LessonState = z.infer<typeof lessonState>;

const lesson = z.object({ ...lessonContent.shape, ...lessonState.shape, lockedReason: z.string().nullable() });
export type Lesson = z.infer<typeof lesson>;

const courseModule = z.object({
  id: z.string(),
  title: z.string(),
  order: z.number(),
  lessons: z.array(lesson),
});
export type CourseModule = z.infer<typeof courseModule>;

export const course = courseSummary.extend({
  tenantId: z.string(),
  certificateTemplateId: z.string().nullable(),
  /** Null for a catalog course that the learner has not enrolled in, whose lessons are then all locked. */
  enrollment: enrollment.nullable(),
  lockedReason: z.string().nullable(),
  modules: z.array(courseModule),
});
export type Course = z.infer<typeof course>;

export const catalogCourse = courseSummary.extend({ totalLessons: z.number(), enrolled: z.boolean() });
export type CatalogCourse = z.infer<typeof catalogCourse>;

export const enrollRequest = z.object({ courseId: id });

export const starChange = z.object({ starred: z.boolean() });

/** For a link that names only a lesson. */
export const lessonHome = z.object({ courseId: z.string() });
export type LessonHome = z.infer<typeof lessonHome>;

import type { Enrollment } from "../../../contracts/courses";

/** A course of four lessons that nobody has begun, unless `changes` say otherwise. */
export function enrollmentIn(title: string, changes: Partial<Enrollment> = {}): Enrollment {
  return {
    id: `enrollment:${title}`,
    userId: "learner",
    courseId: `course:${title}`,
    status: "not_started",
    percent: 0,
    completedLessons: 0,
    totalLessons: 4,
    minutesLeft: 40,
    standing: null,
    hasNewContent: false,
    nextLesson: null,
    source: "assigned",
    starred: false,
    enrolledAt: "2026-12-01T09:00:00.000Z",
    dueAt: null,
    completedAt: null,
    lastOpenedAt: null,
    lastLessonId: null,
    certificateId: null,
    inPath: false,
    lockedBy: [],
    lockedReason: null,
    course: {
      id: `course:${title}`,
      title,
      summary: "",
      coverUrl: null,
      selfEnroll: false,
      estimatedMinutes: 40,
      givesCertificate: false,
    },
    ...changes,
  };
}

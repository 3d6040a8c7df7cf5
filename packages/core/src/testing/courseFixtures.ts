import type { Course, Enrollment, Lesson } from "../contracts/courses";
import { courseProgressOf } from "../courses/courseProgress";
import { enrollmentIn } from "../courses/list/testing/enrollments";
import { lessonLocks, pathLock } from "../courses/locks";
import { untouchedLesson } from "../progress/place";

export function lessonWith(id: string, changes: Partial<Lesson> = {}): Lesson {
  return {
    ...untouchedLesson,
    id,
    moduleId: "module",
    title: `Lesson ${id}`,
    type: "interactive",
    order: 0,
    prerequisiteLessonId: null,
    durationSec: null,
    pageCount: null,
    minutes: 10,
    contentKey: null,
    contentBytes: null,
    launchPath: null,
    contentUrl: null,
    quizId: null,
    questionCount: null,
    timeLimitSec: null,
    assignmentId: null,
    parts: [],
    lockedReason: null,
    ...changes,
  };
}

/** A course as the server sends it to someone who has just enrolled. */
export function newCourse(id: string, lessons: Lesson[], after: string[] = []): Course & { enrollment: Enrollment } {
  const summary = { ...enrollmentIn(`Course ${id}`).course, id, estimatedMinutes: 10 * lessons.length };
  const history = { completedAt: null, lastLessonId: null };
  const predecessors = after.map((other) => ({ id: other, title: `Course ${other}` }));
  const lock = pathLock("not_started", predecessors);
  const lockOf = lessonLocks(lessons, lock.lockedReason);
  const enrollment = enrollmentIn(summary.title, {
    ...courseProgressOf(lessons, summary.estimatedMinutes, history),
    ...lock,
    courseId: id,
    inPath: after.length > 0,
    course: summary,
  });
  const locked = lessons.map((lesson) => ({ ...lesson, lockedReason: lockOf(lesson) }));
  const modules = [{ id: "module", title: "Basics", order: 0, lessons: locked }];
  const owner = { tenantId: "tenant", certificateTemplateId: null };
  return { ...summary, ...owner, enrollment, lockedReason: lock.lockedReason, modules };
}

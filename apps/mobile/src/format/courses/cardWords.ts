import type { CatalogCourse, Enrollment, LessonStanding } from "@companion/core/contracts/courses";
import type { ProgressStatus } from "@companion/core/contracts/progress";
import { dateWords, dueWords, urgencyOf, type Calendar, type Urgency } from "@companion/core/courses/list/due";
import { dueMoment } from "@companion/core/courses/list/entries";
import { countOf, formatMinutes } from "../quantities";

export type MarkKind =
  | Urgency
  | LessonStanding
  | "locked"
  | "not_started"
  | "completed"
  | "new_content"
  | "certificate_earned"
  | "certificate_offered"
  | "offline";

export interface Mark {
  kind: MarkKind;
  text: string;
}

export const standingWords: Record<LessonStanding, string> = {
  out_of_attempts: "Out of attempts",
  awaiting_grading: "Awaiting grading",
};

export const statusWords: Record<ProgressStatus, string> = {
  not_started: "Not started",
  in_progress: "In progress",
  completed: "Completed",
};

export const actionWords: Record<ProgressStatus, string> = {
  not_started: "Start",
  in_progress: "Resume",
  completed: "Review",
};

export function dueMark(due: number, calendar: Calendar): Mark {
  return { kind: urgencyOf(due, calendar), text: dueWords(due, calendar) };
}

/** What stands out about a course, the most pressing first. */
export function marksOf(enrollment: Enrollment, calendar: Calendar, isOffline = false): Mark[] {
  const { status, standing, completedAt, certificateId, lockedReason } = enrollment;
  const due = dueMoment(enrollment);
  const marks: Mark[] = [];
  if (due !== null) marks.push(dueMark(due, calendar));
  if (lockedReason !== null) marks.push({ kind: "locked", text: "Locked" });
  if (standing !== null) marks.push({ kind: standing, text: standingWords[standing] });
  if (status === "not_started" && marks.length === 0) marks.push({ kind: status, text: statusWords[status] });
  if (completedAt !== null) {
    marks.push({ kind: "completed", text: `Completed ${dateWords(Date.parse(completedAt), calendar)}` });
  }
  if (enrollment.hasNewContent) marks.push({ kind: "new_content", text: "New content" });
  if (certificateId !== null) marks.push({ kind: "certificate_earned", text: "Certificate earned" });
  else if (enrollment.course.givesCertificate && status !== "completed") {
    marks.push({ kind: "certificate_offered", text: "Certificate" });
  }
  if (isOffline) marks.push({ kind: "offline", text: "Offline" });
  return marks;
}

/** "5 of 8 lessons" and "15 min left". */
export function progressWords({ status, completedLessons, totalLessons, minutesLeft }: Enrollment): string[] {
  const lessons = countOf(totalLessons, "lesson");
  if (status === "not_started") return [lessons, formatMinutes(minutesLeft)];
  const done = `${completedLessons} of ${lessons}`;
  return minutesLeft === 0 ? [done] : [done, `${formatMinutes(minutesLeft)} left`];
}

/** What a course holds, for someone who has not enrolled: "6 lessons", "1 h" and "Certificate". */
export function offerWords(course: Omit<CatalogCourse, "enrolled">): string[] {
  const size = [countOf(course.totalLessons, "lesson"), formatMinutes(course.estimatedMinutes)];
  return course.givesCertificate ? [...size, "Certificate"] : size;
}

/** All that a card shows, in its order, for a screen reader to say in one breath. */
export function cardSentence(enrollment: Enrollment, marks: readonly Mark[]): string {
  const { course, percent, lockedReason, starred } = enrollment;
  return [
    course.title,
    ...marks.map(({ text }) => text),
    `${percent}% complete`,
    ...progressWords(enrollment),
    lockedReason,
    starred && "Starred",
  ]
    .filter(Boolean)
    .join(", ");
}

import type { Course, Enrollment } from "@companion/core/contracts/courses";
import { courseWithPending, enrollmentsWithPending } from "@companion/core/courses/pendingProgress";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import type { StarPayload } from "../outbox/operations/courses";
import type { PendingCourseProgress } from "../outbox/selectors";

/** A reply as it is stored. Its ETag is dropped once the device changes it, so the next refresh replaces it. */
export interface Tagged<Data> {
  data: Data;
  etag?: string;
}

export type Outlines = Record<string, Tagged<Course>>;

/** Cards that did not change keep their identity, so a quiet refresh redraws nothing. */
export function sharingUnchanged(known: readonly Enrollment[], fresh: readonly Enrollment[]): Enrollment[] {
  const byId = new Map(known.map((card) => [card.id, card]));
  return fresh.map((card) => copyWithStructuralSharing(byId.get(card.id), card));
}

const progressFields = ["completedLessons", "totalLessons", "minutesLeft", "standing", "lastLessonId"] as const;

export function showSameProgress(one: Enrollment | null | undefined, other: Enrollment): boolean {
  return progressFields.every((field) => one?.[field] === other[field]);
}

/** Adds, replaces or, given null, removes the card of one course. */
export function withCard(list: Tagged<Enrollment[]>, courseId: string, card: Enrollment | null): Tagged<Enrollment[]> {
  const known = list.data.find((each) => each.courseId === courseId) ?? null;
  const fresh = copyWithStructuralSharing(known, card);
  if (fresh === known) return list;
  if (!fresh) return { data: list.data.filter((each) => each !== known) };
  return { data: known ? list.data.map((each) => (each === known ? fresh : each)) : [...list.data, fresh] };
}

export function cardsWithChanges(
  cards: Enrollment[],
  outlines: Outlines,
  progress: readonly PendingCourseProgress[],
  stars: readonly StarPayload[],
): Enrollment[] {
  const moved = enrollmentsWithPending(cards, (courseId) => outlines[courseId]?.data, progress);
  if (stars.length === 0) return moved;
  const starredById = new Map(stars.map(({ enrollmentId, starred }) => [enrollmentId, starred]));
  return moved.map((card) => {
    const starred = starredById.get(card.id);
    return starred === undefined ? card : { ...card, starred };
  });
}

export function outlinesWithProgress(outlines: Outlines, progress: readonly PendingCourseProgress[]): Outlines {
  const moved = { ...outlines };
  for (const courseId of new Set(progress.map((save) => save.courseId))) {
    const outline = outlines[courseId];
    if (outline) moved[courseId] = { data: courseWithPending(outline.data, progress) };
  }
  return moved;
}

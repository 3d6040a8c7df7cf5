import type { Course, Enrollment } from "@companion/core/contracts/courses";
import { entriesOf, indexCourses } from "@companion/core/courses/list/entries";
import { completedCourseIdsOf, courseWithPending } from "@companion/core/courses/pendingProgress";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { pendingPayloadsSelector, selectPendingProgress } from "../outbox/selectors";
import type { RootState } from "../types";
import { cardsWithChanges } from "./stored";

/** Every course screen reads its figures from this one list, which is why they agree. */
const selectEnrollments: (state: RootState) => Enrollment[] | undefined = createSelector(
  (state: RootState) => state.courses.list?.data,
  (state: RootState) => state.courses.outlines,
  selectPendingProgress,
  pendingPayloadsSelector("star"),
  (cards, outlines, progress, stars) => cards && cardsWithChanges(cards, outlines, progress, stars),
);

// Progress moves every ten seconds while a lesson plays, and that must not sort a thousand titles again.
const indexOf = lruMemoize(indexCourses, shallowEqual);

export const selectEntries = createSelector(
  selectEnrollments,
  (cards) => cards && entriesOf(cards, indexOf(cards.map(({ course }) => course))),
);

export const selectEnrollmentsByCourse = createSelector(
  selectEnrollments,
  (cards) => cards && new Map<string, Enrollment>(cards.map((card) => [card.courseId, card])),
);

const selectCompletedCourseIds = createSelector(selectEnrollments, (cards) => completedCourseIdsOf(cards ?? []));

export const selectCourse = createSelector(
  (state: RootState, courseId: string) => state.courses.outlines[courseId]?.data,
  (state: RootState, courseId: string) => selectEnrollmentsByCourse(state)?.get(courseId),
  selectPendingProgress,
  selectCompletedCourseIds,
  (outline, card, progress, completed): Course | undefined =>
    outline && courseWithPending({ ...outline, enrollment: card ?? outline.enrollment }, progress, completed),
);

import type { PlaceReport } from "@companion/core/progress/place";
import { dayIn } from "@companion/core/time/zones";
import { selectUser } from "../account";
import { queueProgress } from "../outbox/queue";
import type { AppThunk } from "../types";
import { lessonTimeSlice } from "./lessonTime";

export interface LessonName {
  courseId: string;
  lessonId: string;
  title: string;
}

/** Queues the learner's place, with `seconds` more of their time. */
export const saveLesson =
  ({ courseId, lessonId, title }: LessonName, place: PlaceReport, seconds: number): AppThunk =>
  (dispatch, getState) => {
    const day = dayIn(Date.now(), selectUser(getState()).timezone);
    dispatch(lessonTimeSlice.actions.timeSpent({ lessonId, day, seconds }));
    const timeSpentSec = Math.floor(getState().lessonTime.secondsByLesson[lessonId] ?? 0);
    dispatch(queueProgress({ courseId, lessonId, ...place, day, timeSpentSec }, title));
  };

import type { LessonContent, LessonState, LessonType } from "../contracts/courses";
import type { LessonPlace, ProgressSave } from "../contracts/progress";
import { rangesWithin, watchedShare } from "./watched";

export type LessonExtent = Pick<LessonContent, "type" | "durationSec" | "pageCount" | "parts">;

/** What a save says about the learner's place, whoever sent it and whenever. */
export type PlaceReport = Pick<
  ProgressSave,
  "status" | "lastPositionSec" | "lastPage" | "furthestPositionSec" | "furthestPage" | "watched"
>;

const WATCHED_ENOUGH = 0.9;

export const untouchedLesson: LessonState = {
  status: "not_started",
  lastPositionSec: null,
  lastPage: null,
  furthestPositionSec: 0,
  furthestPage: 0,
  watched: [],
  bestPercent: null,
  standing: null,
  stoppedAt: null,
};

type CompletionRule = (lesson: LessonExtent, place: LessonPlace, markedComplete: boolean) => boolean;

const byWatching: CompletionRule = ({ durationSec }, { watched }, markedComplete) =>
  durationSec ? watchedShare(watched, durationSec) >= WATCHED_ENOUGH : markedComplete;
const byLastPage: CompletionRule = ({ pageCount }, { furthestPage }, markedComplete) =>
  markedComplete || furthestPage >= (pageCount ?? Infinity);
const byMarking: CompletionRule = (_lesson, _place, markedComplete) => markedComplete;
const byMarkingWithoutParts: CompletionRule = ({ parts }, _place, markedComplete) =>
  markedComplete && parts.length === 0;
const neverBySaving: CompletionRule = () => false;

const completionRules: Record<LessonType, CompletionRule> = {
  video: byWatching,
  pdf: byLastPage,
  document: byLastPage,
  interactive: byMarking,
  scorm12: byMarkingWithoutParts,
  scorm2004: byMarkingWithoutParts,
  quiz: neverBySaving,
  assignment: neverBySaving,
};

/** Merges in the values that only ever rise, so saves may arrive in any order and any number of times. */
export function advance<Place extends LessonPlace>(lesson: LessonExtent, place: Place, save: PlaceReport): Place {
  const end = lesson.durationSec ?? Infinity;
  const position = Math.max(place.furthestPositionSec, save.furthestPositionSec ?? 0, save.lastPositionSec ?? 0);
  const page = Math.max(place.furthestPage, save.furthestPage ?? 0, save.lastPage ?? 0);
  const reached = {
    ...place,
    furthestPositionSec: Math.floor(Math.min(position, end)),
    furthestPage: Math.min(page, lesson.pageCount ?? Infinity),
    watched: lesson.type === "video" ? rangesWithin([...place.watched, ...(save.watched ?? [])], end) : [],
  };
  const completed =
    place.status === "completed" || completionRules[lesson.type](lesson, reached, save.status === "completed");
  return { ...reached, status: completed ? "completed" : "in_progress" };
}

/** How much of a lesson is behind the learner, from 0 to 1. */
export function shareDone(lesson: LessonExtent, place: LessonPlace): number {
  if (place.status !== "in_progress") return place.status === "completed" ? 1 : 0;
  if (lesson.pageCount) return Math.min(1, Math.max(0, place.furthestPage - 1) / lesson.pageCount);
  return lesson.durationSec ? watchedShare(place.watched, lesson.durationSec) : 0;
}

import type { LessonProgress, ProgressSave } from "@companion/core/contracts/progress";
import { mergeSaves } from "@companion/core/progress/mergeSaves";
import type { Operation } from "../operation";

export interface ProgressPayload extends ProgressSave {
  courseId: string;
  occurredAt: string;
}

export const progress: Operation<ProgressPayload, LessonProgress> = {
  request: ({ courseId, ...body }) => ({ url: "/progress", method: "PUT", body }),
  mergeKey: ({ lessonId, day }) => `${lessonId} ${day}`,
  merge: (older, newer) => ({ ...newer, ...mergeSaves(older, newer) }),
  refreshes: (_save, { status }) => (status === "completed" ? ["Progress"] : []),
};

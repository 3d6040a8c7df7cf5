import type { ScormVersion } from "@companion/core/contracts/files";
import type { ScormAttempt, ScormCommit } from "@companion/core/contracts/scorm";
import { isCompleted } from "@companion/core/scorm/outcome";
import type { Operation } from "../operation";

export interface ScormPayload extends ScormCommit {
  courseId: string;
  lessonId: string;
  version: ScormVersion;
  occurredAt: string;
  /** With this commit, every part of the package is complete. */
  scormCompleted: boolean;
}

const completesPart = ({ version, cmi }: ScormPayload): boolean => isCompleted(version, cmi);

export const scormCommit: Operation<ScormPayload, ScormAttempt> = {
  request: ({ courseId, lessonId, version, scormCompleted, ...body }) => ({
    url: `/scorm/${lessonId}/commit`,
    method: "POST",
    body,
  }),
  mergeKey: ({ lessonId, partId }) => `${lessonId} ${partId}`,
  // The newer commit holds the whole data model, but the server must still see the one that completed the part.
  merge: (older, newer) =>
    completesPart(older) && !completesPart(newer)
      ? null
      : { ...newer, scormCompleted: older.scormCompleted || newer.scormCompleted },
  refreshes: (_commit, { completed }) => (completed ? ["Progress"] : []),
};

import type { List } from "@companion/core/contracts/common";
import type { ScormAttempt } from "@companion/core/contracts/scorm";
import { asRequestError, isPassing } from "@/api/requestError";
import type { AppThunk } from "../types";
import { askOnceUnlocked } from "./askOnceUnlocked";

export type SavedPart = Pick<ScormAttempt, "partId" | "cmi" | "completed" | "committedAt">;

/** How long the server may keep a learner waiting when the device has a copy to go on with. */
const PATIENCE_MS = 3_000;

const recordOf = (lessonId: string): string => `scorm/${lessonId}`;

/** The newer cmi wins, and completion is kept from either. */
function withPart(parts: readonly SavedPart[], { partId, cmi, completed, committedAt }: SavedPart): SavedPart[] {
  const known = parts.find((part) => part.partId === partId);
  const newer = known && known.committedAt > committedAt ? known : { partId, cmi, committedAt };
  return [...parts.filter((part) => part !== known), { ...newer, completed: completed || Boolean(known?.completed) }];
}

export const keepSavedParts =
  (lessonId: string, parts: readonly SavedPart[]): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { records }) =>
    records.write(recordOf(lessonId), parts);

/**
 * Where each part of a package was left, on this device or another. With neither an answer nor a copy it fails,
 * since starting afresh would overwrite the learner's place.
 */
export const loadSavedParts =
  (lessonId: string): AppThunk<Promise<SavedPart[]>> =>
  async (dispatch, _getState, { records }) => {
    const here = await records.read<SavedPart[]>(recordOf(lessonId));
    try {
      const patience = here ? { timeout: PATIENCE_MS } : {};
      const { items } = await dispatch(askOnceUnlocked<List<ScormAttempt>>(`/scorm/${lessonId}`, patience));
      const parts = [...items, ...(here ?? [])].reduce<SavedPart[]>(withPart, []);
      await dispatch(keepSavedParts(lessonId, parts));
      return parts;
    } catch (error) {
      if (here && isPassing(asRequestError(error))) return here;
      throw error;
    }
  };

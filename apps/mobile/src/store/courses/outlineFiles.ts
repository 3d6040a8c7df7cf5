import type { Course } from "@companion/core/contracts/courses";
import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { progressIn } from "../outbox/selectors";
import { itemsSent } from "../outbox/slice";
import type { AppThunk } from "../types";
import { outlineArrived, outlineRead } from "./slice";
import type { Tagged } from "./stored";

// The id may come from a link, and must not be able to name another folder.
const fileOf = (courseId: string): string => `outlines/${encodeURIComponent(courseId)}`;

export const readOutline =
  (courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    if (getState().courses.outlines[courseId]) return;
    // A file that cannot be read only means asking the server again.
    const outline = await records.read<Tagged<Course>>(fileOf(courseId)).catch(() => null);
    if (outline) dispatch(outlineRead(outline));
  };

/** Reads the outlines that unsent progress applies to, and from then on writes every outline that changes. */
export const keepOutlines =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    const { waiting, refused } = getState().outbox;
    const unsent = new Set(progressIn([...waiting, ...refused]).map(({ courseId }) => courseId));
    await Promise.all([...unsent].map((courseId) => dispatch(readOutline(courseId))));

    dispatch(
      addListener({
        matcher: isAnyOf(outlineArrived, itemsSent),
        async effect(_action, { getOriginalState }) {
          const before = (getOriginalState() as ReturnType<typeof getState>).courses.outlines;
          const changed = Object.entries(getState().courses.outlines).filter(([id, outline]) => outline !== before[id]);
          await Promise.all(changed.map(([id, outline]) => records.write(fileOf(id), outline)));
        },
      }),
    );
  };

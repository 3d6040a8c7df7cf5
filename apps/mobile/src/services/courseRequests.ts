import type { List, OkReply } from "@companion/core/contracts/common";
import type { CatalogCourse, Course, Enrollment } from "@companion/core/contracts/courses";
import type { LearningPath } from "@companion/core/contracts/paths";
import { readOutline } from "@/store/courses/outlineFiles";
import { shelfArrived } from "@/store/courses/shelves";
import { enrollmentChanged, listArrived, outlineArrived } from "@/store/courses/slice";
import { showSameProgress, type Tagged } from "@/store/courses/stored";
import type { AppThunk } from "@/store/types";

/** Gives null when the stored copy is current. Asks again if one of this device's writes overtook the request. */
const fetchChanged =
  <Data>(url: string, etag: string | undefined): AppThunk<Promise<Tagged<Data> | null>> =>
  async (dispatch, getState, { client }) => {
    const { writes } = getState().courses;
    const { data, status, headers } = await client.get<Data>(url, { headers: { "If-None-Match": etag } });
    if (getState().courses.writes !== writes) return dispatch(fetchChanged<Data>(url, undefined));
    return status === 304 ? null : { data, etag: headers.etag as string | undefined };
  };

export const refreshOutline =
  (courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(readOutline(courseId));
    const url = `/courses/${encodeURIComponent(courseId)}`;
    const reply = await dispatch(fetchChanged<Course>(url, getState().courses.outlines[courseId]?.etag));
    if (reply) dispatch(outlineArrived(reply));
  };

/** Progress made offline is counted against the stored outline, so one that its card has left behind is renewed. */
const renewOutlines =
  (changed: Enrollment[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const card of changed) {
      await dispatch(readOutline(card.courseId));
      const outline = getState().courses.outlines[card.courseId]?.data;
      if (outline && !showSameProgress(outline.enrollment, card)) await dispatch(refreshOutline(card.courseId));
    }
  };

export const refreshList = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { list } = getState().courses;
  const reply = await dispatch(fetchChanged<List<Enrollment>>("/enrollments", list?.etag));
  if (!reply) return;
  dispatch(listArrived({ ...reply, data: reply.data.items }));

  const known = new Map(list?.data.map((card) => [card.id, card]));
  const changed = reply.data.items.filter((card) => known.has(card.id) && !showSameProgress(known.get(card.id), card));
  // Should this fail, the outline is renewed when its course is next opened.
  dispatch(renewOutlines(changed)).catch(() => undefined);
};

export const refreshCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data } = await client.get<List<CatalogCourse>>("/catalog");
    dispatch(shelfArrived({ catalog: data.items }));
  };

export const refreshPaths =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data } = await client.get<List<LearningPath>>("/paths");
    const paths = data.items.map(({ id, title, summary, courseIds }) => ({ id, title, summary, courseIds }));
    dispatch(shelfArrived({ paths }));
  };

export const enroll =
  (courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data: card } = await client.post<Enrollment>("/enrollments", { courseId });
    dispatch(enrollmentChanged({ courseId, card }));
  };

export const leave =
  ({ id, courseId }: Enrollment): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client, sendOutbox }) => {
    // Progress that arrived after leaving would be refused.
    await sendOutbox();
    await client.delete<OkReply>(`/enrollments/${id}`);
    dispatch(enrollmentChanged({ courseId, card: null }));
  };

import type { List, OkReply } from "@companion/core/contracts/common";
import type { CatalogCourse, Course, Enrollment } from "@companion/core/contracts/courses";
import type { LearningPath } from "@companion/core/contracts/paths";
import { readOutline } from "@/store/courses/outlineFiles";
import { shelfArrived } from "@/store/courses/shelves";
import { enrollmentChanged, listArrived, outlineArrived } from "@/store/courses/slice";
import type { Tagged } from "@/store/courses/stored";
import type { AppDispatch, AppThunk } from "@/store/types";
import { api, asRequestError, type RequestError } from "./api";

/** Gives null when the stored copy is current. Asks again if one of this device's writes overtook the request. */
const fetchChanged =
  <Data>(url: string, etag: string | undefined): AppThunk<Promise<Tagged<Data> | null>> =>
  async (dispatch, getState, { client }) => {
    const { writes } = getState().courses;
    const { data, status, headers } = await client.get<Data>(url, { headers: { "If-None-Match": etag } });
    if (getState().courses.writes !== writes) return dispatch(fetchChanged<Data>(url, undefined));
    return status === 304 ? null : { data, etag: headers.etag as string | undefined };
  };

const refreshList = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const reply = await dispatch(fetchChanged<List<Enrollment>>("/enrollments", getState().courses.list?.etag));
  if (reply) dispatch(listArrived({ ...reply, data: reply.data.items }));
};

const refreshOutline =
  (courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(readOutline(courseId));
    const url = `/courses/${encodeURIComponent(courseId)}`;
    const reply = await dispatch(fetchChanged<Course>(url, getState().courses.outlines[courseId]?.etag));
    if (reply) dispatch(outlineArrived(reply));
  };

const refreshCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data } = await client.get<List<CatalogCourse>>("/catalog");
    dispatch(shelfArrived({ catalog: data.items }));
  };

const refreshPaths =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data } = await client.get<List<LearningPath>>("/paths");
    const paths = data.items.map(({ id, title, summary, courseIds }) => ({ id, title, summary, courseIds }));
    dispatch(shelfArrived({ paths }));
  };

const enroll =
  (courseId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    const { data: card } = await client.post<Enrollment>("/enrollments", { courseId });
    dispatch(enrollmentChanged({ courseId, card }));
  };

const leave =
  ({ id, courseId }: Enrollment): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client, sendOutbox }) => {
    // Progress that arrived after leaving would be refused.
    await sendOutbox();
    await client.delete<OkReply>(`/enrollments/${id}`);
    dispatch(enrollmentChanged({ courseId, card: null }));
  };

type Outcome = { data: null } | { error: RequestError };

/** These replies go to kept slices, which never expire. RTK Query decides when to ask, and holds the failure. */
function storing<Argument>(job: (argument: Argument) => AppThunk<Promise<void>>) {
  return (argument: Argument, { dispatch }: { dispatch: unknown }): Promise<Outcome> =>
    (dispatch as AppDispatch)(job(argument)).then(
      () => ({ data: null }),
      (error: unknown) => ({ error: asRequestError(error) }),
    );
}

const progress = ["Progress"] as const;

export const coursesApi = api.injectEndpoints({
  endpoints: (build) => ({
    enrollments: build.query<null, undefined>({ queryFn: storing(refreshList), providesTags: progress }),
    course: build.query<null, string>({ queryFn: storing(refreshOutline), providesTags: progress }),
    catalog: build.query<null, undefined>({ queryFn: storing(refreshCatalog) }),
    paths: build.query<null, undefined>({ queryFn: storing(refreshPaths), providesTags: progress }),
    courseOfLesson: build.query<{ courseId: string }, string>({
      query: (lessonId) => `/lessons/${encodeURIComponent(lessonId)}`,
    }),
    enroll: build.mutation<null, string>({ queryFn: storing(enroll), invalidatesTags: progress }),
    leave: build.mutation<null, Enrollment>({ queryFn: storing(leave), invalidatesTags: progress }),
  }),
});

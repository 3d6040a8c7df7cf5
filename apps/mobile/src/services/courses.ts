import type { Enrollment } from "@companion/core/contracts/courses";
import type { AppDispatch, AppThunk } from "@/store/types";
import { api, asRequestError, type RequestError } from "./api";
import { enroll, leave, refreshCatalog, refreshList, refreshOutline, refreshPaths } from "./courseRequests";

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

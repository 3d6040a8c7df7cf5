import type { Enrollment } from "@companion/core/contracts/courses";
import type { Loadable } from "@/components/common/QueryView";
import type { RequestError } from "@/services/api";
import { coursesApi } from "@/services/courses";
import { selectEnrollmentsByCourse } from "@/store/courses/selectors";
import type { StoredPath } from "@/store/courses/shelves";
import { useAppSelector } from "@/store/hooks";
import { useEntries } from "./useEntries";
import { useStored } from "./useStored";

const { usePathsQuery } = coursesApi;

export interface PathProgress extends StoredPath {
  steps: Enrollment[];
  completedSteps: number;
}

/** The learner's paths, whose steps are the very cards of My Courses. */
export function usePaths(): Loadable<PathProgress[]> {
  const list = useEntries();
  const cards = useAppSelector(selectEnrollmentsByCourse);
  const paths = useStored(
    useAppSelector((state) => state.shelves.paths),
    usePathsQuery(undefined),
  );

  const data =
    cards &&
    paths.data?.map((path) => {
      const steps = path.courseIds.flatMap((courseId) => cards.get(courseId) ?? []);
      return { ...path, steps, completedSteps: steps.filter(({ status }) => status === "completed").length };
    });
  return {
    data,
    error: paths.error ?? list.error,
    isFetching: paths.isFetching || list.isFetching,
    refetch: () => Promise.all([paths.refetch(), list.refetch()]),
  };
}

const notOnPath: RequestError = { status: 404, code: "not_found", message: "You are not on this learning path." };

export function usePath(pathId: string): Loadable<PathProgress> {
  const { data: paths, error, ...request } = usePaths();
  const path = paths?.find(({ id }) => id === pathId);
  return { ...request, data: path, error: error ?? (paths && !path ? notOnPath : undefined) };
}

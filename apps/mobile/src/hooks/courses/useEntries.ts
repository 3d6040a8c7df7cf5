import type { Entry } from "@companion/core/courses/list/entries";
import type { Loadable } from "@/components/common/QueryView";
import { coursesApi } from "@/services/courses";
import { selectEntries } from "@/store/courses/selectors";
import { useAppSelector } from "@/store/hooks";
import { useStored } from "./useStored";

const { useEnrollmentsQuery } = coursesApi;

/** Every enrollment with its pending progress, ready to search and sort. */
export function useEntries(): Loadable<Entry[]> {
  return useStored(useAppSelector(selectEntries), useEnrollmentsQuery(undefined));
}

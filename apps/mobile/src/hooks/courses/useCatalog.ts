import type { CatalogCourse } from "@companion/core/contracts/courses";
import { matcherFor, searchText } from "@companion/core/courses/list/search";
import { useMemo } from "react";
import type { Loadable } from "@/components/common/QueryView";
import { coursesApi } from "@/services/courses";
import { selectEnrollmentsByCourse } from "@/store/courses/selectors";
import { useAppSelector } from "@/store/hooks";
import { useStored } from "./useStored";

const { useCatalogQuery } = coursesApi;

export interface CatalogSearch {
  found: CatalogCourse[];
  isEmpty: boolean;
}

export function useCatalog(query: string): Loadable<CatalogSearch> {
  const catalog = useAppSelector((state) => state.shelves.catalog);
  const mine = useAppSelector(selectEnrollmentsByCourse);
  const searchable = useMemo(
    () =>
      catalog?.map((course) => ({
        course: { ...course, enrolled: mine?.has(course.id) ?? course.enrolled },
        text: searchText(course),
      })),
    [catalog, mine],
  );

  const matches = matcherFor(query);
  const found = searchable?.filter(({ text }) => matches(text)).map(({ course }) => course);
  return useStored(found && { found, isEmpty: catalog?.length === 0 }, useCatalogQuery(undefined));
}

import { browse, type Browsed } from "@companion/core/courses/list/browse";
import type { Entry } from "@companion/core/courses/list/entries";
import type { FilterContext } from "@companion/core/courses/list/filters";
import { sortEntries } from "@companion/core/courses/list/sorts";
import { useMemo } from "react";
import { choicesChanged, type CourseChoices } from "@/store/courses/choices";
import { selectOfflineCourseIds } from "@/store/downloads/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useAfterPaint } from "../useAfterPaint";
import { useCalendar } from "./useCalendar";

interface Choosing {
  choices: CourseChoices;
  choose(changes: Partial<CourseChoices>): void;
}

export type MyCourses = Choosing & Browsed & FilterContext;

export function useCourseChoices(): Choosing {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.courseChoices);
  return { choices, choose: (changes) => dispatch(choicesChanged(changes)) };
}

export function useMyCourses(entries: readonly Entry[]): MyCourses {
  const { choices: latest, choose } = useCourseChoices();
  // A control answers at once, and the cards follow in the next frame.
  const choices = useAfterPaint(latest);
  const offlineCourseIds = useAppSelector(selectOfflineCourseIds);
  const calendar = useCalendar();
  const { chip, query, filters, sort } = choices;

  // Sorting comes first and apart, so a keystroke or a chip only has to filter.
  const sorted = useMemo(() => sortEntries(entries, sort, calendar), [entries, sort, calendar]);
  const browsed = browse(sorted, { chip, query, filters }, { calendar, offlineCourseIds });

  return { ...browsed, calendar, offlineCourseIds, choices, choose };
}

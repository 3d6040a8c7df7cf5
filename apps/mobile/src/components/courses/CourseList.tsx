import type { Enrollment } from "@companion/core/contracts/courses";
import type { Entry } from "@companion/core/courses/list/entries";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { List } from "@/components/common/List";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { useMyCourses } from "@/hooks/courses/useMyCourses";
import { CourseCard } from "./CourseCard";
import { CourseListControls } from "./CourseListControls";
import { CourseRow } from "./CourseRow";
import { NoMatches } from "./NoMatches";

// Every card drawn ahead is drawn again on each chip, sort and keystroke, so only about two are.
const DRAW_AHEAD = 150;

interface CourseListProps {
  entries: readonly Entry[];
  onRefresh(): unknown;
}

export function CourseList({ entries, onRefresh }: CourseListProps): ReactElement {
  const list = useMyCourses(entries);
  const { shown, calendar, offlineCourseIds } = list;
  const actions = useCourseActions();
  const scroller = useRef<FlashListRef<Enrollment>>(null);
  useScrollToTop(scroller);
  // Home can set the filters too, and their pills must then be in view.
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0 }), [list.choices.filters]);
  const isCompact = list.choices.layout === "rows";
  const Course = isCompact ? CourseRow : CourseCard;

  return (
    <List
      ref={scroller}
      data={shown}
      drawDistance={DRAW_AHEAD}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Course
          enrollment={item}
          calendar={calendar}
          isOffline={offlineCourseIds.has(item.courseId)}
          actions={actions}
        />
      )}
      {...(isCompact && { ItemSeparatorComponent: null })}
      ListHeaderComponent={<CourseListControls list={list} />}
      ListEmptyComponent={<NoMatches list={list} />}
      onRefresh={onRefresh}
    />
  );
}

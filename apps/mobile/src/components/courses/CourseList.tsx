import type { Enrollment } from "@companion/core/contracts/courses";
import type { Entry } from "@companion/core/courses/list/entries";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { List } from "@/components/common/List";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { useMyCourses, type MyCourses } from "@/hooks/courses/useMyCourses";
import { CourseCard } from "./CourseCard";
import { CourseListControls } from "./CourseListControls";
import { CourseRow } from "./CourseRow";
import { NoMatches } from "./NoMatches";

// A chip, a sort or a keystroke draws every mounted card again, so cards out of view wait for the next scroll.
const drawAhead = { resting: 20, scrolling: 250 };
const SPARE_CARDS = 1;

interface CourseListProps {
  entries: readonly Entry[];
  onRefresh(): unknown;
}

export function CourseList({ entries, onRefresh }: CourseListProps): ReactElement {
  const list = useMyCourses(entries);
  const { shown, choices, calendar, offlineCourseIds } = list;
  const actions = useCourseActions();
  const scroller = useRef<FlashListRef<Enrollment>>(null);
  useScrollToTop(scroller);
  const [lastScrolled, setLastScrolled] = useState<MyCourses["choices"]>();
  // Home can set the filters too, and their pills must then be in view.
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0 }), [choices.filters]);
  const isCompact = choices.layout === "rows";
  const Course = isCompact ? CourseRow : CourseCard;

  return (
    <List
      ref={scroller}
      data={shown}
      drawDistance={lastScrolled === choices ? drawAhead.scrolling : drawAhead.resting}
      maxItemsInRecyclePool={SPARE_CARDS}
      onScroll={() => setLastScrolled(choices)}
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

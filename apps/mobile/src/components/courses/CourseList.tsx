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

/** Out of view, FlashList keeps the controls and one card to recycle. */
const SPARE_ROWS = 2;

/** The controls are the first row. Under a header, FlashList would draw that header's height of cards out of view. */
type Row = "controls" | Enrollment;

interface CourseListProps {
  entries: readonly Entry[];
  onRefresh(): unknown;
}

export function CourseList({ entries, onRefresh }: CourseListProps): ReactElement {
  const list = useMyCourses(entries);
  const { shown, choices, calendar, offlineCourseIds } = list;
  const actions = useCourseActions();
  const scroller = useRef<FlashListRef<Row>>(null);
  useScrollToTop(scroller);
  const [lastScrolled, setLastScrolled] = useState<MyCourses["choices"]>();
  // Home can set the filters too, and their pills must then be in view.
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0 }), [choices.filters]);
  const Course = choices.layout === "rows" ? CourseRow : CourseCard;

  function draw({ item: row }: { item: Row }): ReactElement {
    if (row === "controls") return <CourseListControls list={list} />;
    return (
      <Course enrollment={row} calendar={calendar} isOffline={offlineCourseIds.has(row.courseId)} actions={actions} />
    );
  }

  return (
    <List<Row>
      ref={scroller}
      data={["controls", ...shown]}
      keyExtractor={(row) => (row === "controls" ? row : row.id)}
      getItemType={(row) => (row === "controls" ? row : "course")}
      renderItem={draw}
      drawDistance={lastScrolled === choices ? drawAhead.scrolling : drawAhead.resting}
      maxItemsInRecyclePool={SPARE_ROWS}
      onScroll={() => setLastScrolled(choices)}
      ItemSeparatorComponent={null}
      ListFooterComponent={shown.length === 0 ? <NoMatches list={list} /> : null}
      onRefresh={onRefresh}
    />
  );
}

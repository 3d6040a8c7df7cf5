import type { Course } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GroupLabel } from "@/components/common/GroupLabel";
import { List } from "@/components/common/List";
import { LessonDownloadButton } from "@/components/offline/LessonDownloadButton";
import { outlineRows, type OutlineRow } from "@/format/courses/outlineRows";
import { useOpenLesson } from "@/hooks/courses/useOpenLesson";
import { CourseOverview } from "./CourseOverview";
import { LessonRow } from "./LessonRow";

interface CourseOutlineProps {
  course: Course;
  footer: ReactElement | null;
  onRefresh(): unknown;
}

export function CourseOutline({ course, footer, onRefresh }: CourseOutlineProps): ReactElement {
  const openLesson = useOpenLesson();

  function draw({ item: row }: { item: OutlineRow }): ReactElement {
    if (row.kind === "module") {
      return (
        <View className="pb-2 pt-3">
          <GroupLabel title={row.title} detail={course.enrollment ? `${row.completed} / ${row.total}` : undefined} />
        </View>
      );
    }
    const { lesson, isFirst, isLast } = row;
    return (
      <LessonRow
        lesson={lesson}
        courseLockedReason={course.lockedReason}
        isFirst={isFirst}
        isLast={isLast}
        onOpen={() => openLesson(course.id, lesson)}
        action={<LessonDownloadButton course={course} lesson={lesson} />}
      />
    );
  }

  return (
    <List
      data={outlineRows(course)}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={draw}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<CourseOverview course={course} />}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
    />
  );
}

import type { Enrollment } from "@companion/core/contracts/courses";
import type { Calendar } from "@companion/core/courses/list/due";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { actionWords, cardSentence, marksOf } from "@/format/courses/cardWords";
import type { CourseActions } from "@/hooks/courses/useCourseActions";
import { CourseCover } from "./CourseCover";
import { CourseMeter } from "./CourseMeter";
import { Marks } from "./Marks";
import { StarButton } from "./StarButton";

export interface CourseCardProps {
  enrollment: Enrollment;
  calendar: Calendar;
  isOffline?: boolean;
  actions: CourseActions;
}

export const CourseCard = memo(function CourseCard(props: CourseCardProps): ReactElement {
  const { enrollment, calendar, isOffline, actions } = props;
  const { course, status, lockedReason } = enrollment;
  const marks = marksOf(enrollment, calendar, isOffline);

  return (
    <View testID="course" className="mb-3 gap-2.5 rounded-2xl border border-border bg-card px-4 pb-3 pt-4">
      {/* It lies under the whole card and says all of it, so the text takes no touches and is not read again. */}
      <Tappable
        aria-label={cardSentence(enrollment, marks)}
        onPress={() => actions.open(course.id)}
        className="absolute inset-0 rounded-2xl active:bg-surface"
      />
      <View aria-hidden pointerEvents="none" className="min-h-14 flex-row flex-wrap content-center gap-1.5 pl-[68px]">
        <CourseCover course={course} className="absolute left-0 top-0" />
        <Text variant="cardTitle" tone={lockedReason ? "muted" : "ink"} numberOfLines={3} className="w-full pr-8">
          {course.title}
        </Text>
        <Marks marks={marks} />
      </View>
      <View pointerEvents="box-none" className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <CourseMeter enrollment={enrollment} aria-hidden pointerEvents="none" className="grow basis-32">
          {lockedReason ? (
            <Text variant="caption" tone="muted" className="w-full py-0.5">
              {lockedReason}
            </Text>
          ) : null}
        </CourseMeter>
        {!lockedReason && (
          <Button
            variant="soft"
            size="small"
            label={actionWords[status]}
            spokenLabel={`${actionWords[status]} ${course.title}`}
            onPress={() => actions.resume(enrollment)}
            className="min-w-20"
          />
        )}
      </View>
      <StarButton enrollment={enrollment} onToggle={actions.toggleStar} className="absolute right-1 top-1.5" />
    </View>
  );
});

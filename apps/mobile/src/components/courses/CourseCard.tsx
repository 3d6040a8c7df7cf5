import type { Enrollment } from "@companion/core/contracts/courses";
import type { Calendar } from "@companion/core/courses/list/due";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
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
  const open = (): void => actions.open(course.id);

  return (
    <View testID="course" className="rounded-2xl border border-border bg-card">
      <Tappable
        aria-label={cardSentence(enrollment, marks)}
        onPress={open}
        className="min-h-20 justify-center gap-1.5 pb-2 pl-[84px] pr-4 pt-4"
      >
        <Text variant="cardTitle" tone={lockedReason ? "muted" : "ink"} numberOfLines={3} className="pr-8">
          {course.title}
        </Text>
        <Marks marks={marks} />
      </Tappable>
      {/* Laid over the button rather than in it, because its initials are no part of the button's name. */}
      <CourseCover course={course} className="absolute left-4 top-4" />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-4 pb-3">
        {/* A thumb may land here too. A screen reader has heard all this in the card's sentence. */}
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={open} className="grow basis-32 gap-1 py-1">
          <CourseMeter enrollment={enrollment} />
          {lockedReason ? (
            <Text variant="caption" tone="muted">
              {lockedReason}
            </Text>
          ) : null}
        </Pressable>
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

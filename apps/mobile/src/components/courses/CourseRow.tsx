import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { actionWords, cardSentence, marksOf } from "@/format/courses/cardWords";
import type { CourseCardProps } from "./CourseCard";
import { CourseCover } from "./CourseCover";
import { PercentBar } from "./CourseMeter";
import { markLooks } from "./Marks";
import { StarButton } from "./StarButton";

/** The compact form of a card. */
export const CourseRow = memo(function CourseRow(props: CourseCardProps): ReactElement {
  const { enrollment, calendar, isOffline, actions } = props;
  const { course, status, percent, lockedReason } = enrollment;
  const marks = marksOf(enrollment, calendar, isOffline);

  return (
    <View testID="course" className="flex-row items-center border-b border-border">
      <Tappable
        aria-label={cardSentence(enrollment, marks)}
        onPress={() => actions.open(course.id)}
        className="min-h-16 flex-1 justify-center gap-0.5 py-2 pl-[52px] pr-1"
      >
        <Text variant="secondaryStrong" tone={lockedReason ? "muted" : "ink"} numberOfLines={2}>
          {course.title}
        </Text>
        {marks.length > 0 && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {marks.map(({ kind, text }, place) => (
              <Text key={place} variant="caption" tone={markLooks[kind].tone}>
                {place > 0 ? ` · ${text}` : text}
              </Text>
            ))}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <PercentBar percent={percent} status={status} />
        </View>
      </Tappable>
      {/* Laid over the button rather than in it, because its initials are no part of the button's name. */}
      <CourseCover course={course} size="small" className="absolute left-0" />
      <StarButton enrollment={enrollment} onToggle={actions.toggleStar} />
      {lockedReason ? (
        <View className="w-11 items-center">
          <Icon name="lock-closed" tone="muted" />
        </View>
      ) : (
        <IconButton
          variant="plain"
          tone="primary"
          icon={status === "completed" ? "refresh" : "play"}
          label={`${actionWords[status]} ${course.title}`}
          onPress={() => actions.resume(enrollment)}
          className="bg-primary-tint"
        />
      )}
    </View>
  );
});

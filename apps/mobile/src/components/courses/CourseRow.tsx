import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { actionWords, cardSentence, marksOf, progressWords } from "@/format/courses/cardWords";
import type { CourseCardProps } from "./CourseCard";
import { CourseCover } from "./CourseCover";
import { markLooks } from "./Marks";
import { StarButton } from "./StarButton";

/** The compact form of a card. It has room for the most pressing mark alone. */
export const CourseRow = memo(function CourseRow(props: CourseCardProps): ReactElement {
  const { enrollment, calendar, isOffline, actions } = props;
  const { course, status, percent, lockedReason } = enrollment;
  const marks = marksOf(enrollment, calendar, isOffline);
  const pressing = marks.find(({ kind }) => kind !== "certificate_offered");

  return (
    <View testID="course" className="flex-row items-center border-b border-border">
      <Tappable
        aria-label={cardSentence(enrollment, marks)}
        onPress={() => actions.open(course.id)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pr-1"
      >
        <CourseCover course={course} size="small" />
        <View className="flex-1 gap-0.5">
          <Text variant="secondaryStrong" tone={lockedReason ? "muted" : "ink"} numberOfLines={2}>
            {course.title}
          </Text>
          <View className="flex-row items-end gap-2">
            <Text variant="caption" tone={pressing ? markLooks[pressing.kind].tone : "muted"} className="flex-1">
              {pressing?.text ?? progressWords(enrollment).at(-1)}
            </Text>
            <Text variant="captionStrong">{`${percent}%`}</Text>
          </View>
          <ProgressBar percent={percent} tone={status === "completed" ? "success" : "primary"} />
        </View>
      </Tappable>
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

import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useWayOn } from "@/hooks/lessons/useWayOn";
import type { LessonInCourse } from "@/hooks/courses/useLesson";

interface LessonFooterProps extends LessonInCourse {
  /** What is left to do, in a few words. */
  hint: string;
  /** Given for lessons that cannot tell when they are done. */
  onMarkComplete?(): void;
}

/** Says whether the lesson is complete, and leads on. */
export function LessonFooter({ course, lesson, hint, onMarkComplete }: LessonFooterProps): ReactElement {
  const { next, goOn } = useWayOn({ course, lesson });
  const isDone = lesson.status === "completed";

  return (
    <ActionBar>
      <View role={isDone ? "status" : undefined} className="flex-1 flex-row items-center gap-2">
        {isDone && <Icon name="checkmark-circle" tone="success" />}
        <Text variant={isDone ? "secondaryStrong" : "secondary"} tone={isDone ? "success" : "muted"} className="shrink">
          {isDone ? "Completed" : hint}
        </Text>
      </View>
      {onMarkComplete && !isDone ? (
        <Button size="medium" label="Mark complete" className="max-w-[60%]" onPress={onMarkComplete} />
      ) : (
        <Button
          size="medium"
          variant={isDone ? "filled" : "outlined"}
          label={next ? "Next lesson" : "Back to course"}
          spokenLabel={next && `Next lesson: ${next.title}`}
          className="max-w-[60%]"
          onPress={goOn}
        />
      )}
    </ActionBar>
  );
}

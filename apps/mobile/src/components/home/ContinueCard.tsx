import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { RowContent } from "@/components/common/RowContent";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { CourseCover } from "@/components/courses/CourseCover";
import { CourseMeter } from "@/components/courses/CourseMeter";
import { lessonIcons } from "@/components/courses/lessonIcons";
import { Marks } from "@/components/courses/Marks";
import { standingWords } from "@/format/courses/cardWords";
import { lessonTypeWords, resumeWords } from "@/format/courses/lessonWords";
import { useCourseActions } from "@/hooks/courses/useCourseActions";

export function ContinueCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { course, status, standing, nextLesson } = enrollment;
  const { open, resume } = useCourseActions();

  return (
    <Card variant="hero" className="gap-4">
      <Text variant="overline" tone="muted" heading={2}>
        {status === "in_progress" ? "Continue" : "Up next"}
      </Text>
      <Tappable onPress={() => open(course.id)} className="-mt-1 gap-4">
        <View className="flex-row items-center gap-3">
          <CourseCover course={course} />
          <View className="flex-1 items-start gap-1">
            <Text variant="title" numberOfLines={3} className="max-w-full">
              {course.title}
            </Text>
            {standing && <Marks marks={[{ kind: standing, text: standingWords[standing] }]} />}
          </View>
        </View>
        <CourseMeter enrollment={enrollment} />
      </Tappable>
      {nextLesson && (
        <>
          <View className="flex-row items-center gap-3">
            <RowContent
              icon={lessonIcons[nextLesson.type]}
              title={nextLesson.title}
              detail={lessonTypeWords[nextLesson.type]}
            />
          </View>
          <Button
            size="medium"
            icon="play"
            label={resumeWords(enrollment, nextLesson)}
            onPress={() => resume(enrollment)}
          />
        </>
      )}
    </Card>
  );
}

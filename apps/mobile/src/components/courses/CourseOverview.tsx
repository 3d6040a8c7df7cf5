import type { Course } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { marksOf, type MarkKind } from "@/format/courses/cardWords";
import { countOf, formatMinutes } from "@/format/quantities";
import { useCalendar } from "@/hooks/courses/useCalendar";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { CourseBanner } from "./CourseBanner";
import { CourseMeter } from "./CourseMeter";
import { Marks } from "./Marks";
import { StarButton } from "./StarButton";

const shownInFull: MarkKind[] = ["locked", "certificate_earned"];

/** What stands above a course's lessons. */
export function CourseOverview({ course }: { course: Course }): ReactElement {
  const { enrollment, lockedReason } = course;
  const calendar = useCalendar();
  const { toggleStar } = useCourseActions();
  const navigation = useAppNavigation();
  const certificateId = enrollment?.certificateId;
  const lessonCount = course.modules.reduce((sum, { lessons }) => sum + lessons.length, 0);

  return (
    <View className="gap-3">
      <CourseBanner {...course} />
      {enrollment ? (
        <>
          <View className="-my-2 flex-row items-center">
            <View className="flex-1 py-2">
              <Marks marks={marksOf(enrollment, calendar).filter(({ kind }) => !shownInFull.includes(kind))} />
            </View>
            <StarButton enrollment={enrollment} onToggle={toggleStar} className="-mr-2" />
          </View>
          <CourseMeter enrollment={enrollment} />
          {lockedReason ? <Notice tone="muted" icon="lock-closed" title="Locked" message={lockedReason} /> : null}
        </>
      ) : (
        <Text variant="secondary" tone="muted">
          {`${countOf(lessonCount, "lesson")} · ${formatMinutes(course.estimatedMinutes)}`}
        </Text>
      )}
      {certificateId ? (
        <Card variant="rows">
          <Row
            icon="ribbon"
            tone="success"
            title="Certificate earned"
            detail="View, download or share it"
            onPress={() => navigation.navigate("CertificateDetail", { certificateId })}
          />
        </Card>
      ) : null}
    </View>
  );
}

import type { Course } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { marksOf, offerWords } from "@/format/courses/cardWords";
import { factLine } from "@/format/factLine";
import { useCalendar } from "@/hooks/courses/useCalendar";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { CourseBanner } from "./CourseBanner";
import { CourseMeter } from "./CourseMeter";
import { Marks } from "./Marks";
import { StarButton } from "./StarButton";

/** What stands above a course's lessons. */
export function CourseOverview({ course }: { course: Course }): ReactElement {
  const { enrollment, lockedReason } = course;
  const calendar = useCalendar();
  const { toggleStar } = useCourseActions();
  const navigation = useAppNavigation();
  const certificateId = enrollment?.certificateId;
  const totalLessons = course.modules.reduce((sum, { lessons }) => sum + lessons.length, 0);

  return (
    <View className="gap-3">
      <CourseBanner {...course} />
      {enrollment ? (
        <>
          <View className="-my-2 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
              <Marks marks={marksOf(enrollment, calendar).filter(({ kind }) => kind !== "certificate_earned")} />
            </View>
            <StarButton enrollment={enrollment} onToggle={toggleStar} className="-mr-2" />
          </View>
          <CourseMeter enrollment={enrollment} />
        </>
      ) : (
        <Text variant="secondary" tone="muted">
          {factLine(offerWords({ ...course, totalLessons }))}
        </Text>
      )}
      {lockedReason ? <Notice tone="muted" icon="lock-closed" message={lockedReason} /> : null}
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

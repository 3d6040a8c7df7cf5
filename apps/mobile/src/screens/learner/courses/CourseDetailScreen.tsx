import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { CourseActionBar } from "@/components/courses/CourseActionBar";
import { CourseOutline } from "@/components/courses/CourseOutline";
import { LeaveCourseButton } from "@/components/courses/LeaveCourseButton";
import { CourseDownloadButton } from "@/components/offline/CourseDownloadButton";
import { useCourse } from "@/hooks/courses/useCourse";
import type { ScreenProps } from "@/navigation/routes";

export function CourseDetailScreen({ route }: ScreenProps<"CourseDetail">): ReactElement {
  const query = useCourse(route.params.courseId);
  const enrollment = query.data?.enrollment;

  return (
    <Screen>
      <DetailHeader title="Course">{query.data && <CourseDownloadButton course={query.data} />}</DetailHeader>
      <QueryView query={query}>
        {(course) => (
          <>
            <CourseOutline
              course={course}
              footer={enrollment?.source === "self" ? <LeaveCourseButton enrollment={enrollment} /> : null}
              onRefresh={query.refetch}
            />
            <CourseActionBar course={course} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

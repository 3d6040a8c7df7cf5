import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyPage } from "@/components/common/EmptyPage";
import { FigureStrip } from "@/components/common/FigureStrip";
import { List } from "@/components/common/List";
import { Screen } from "@/components/common/Screen";
import { CourseDownloadsHead } from "@/components/offline/CourseDownloadsHead";
import { DownloadRow } from "@/components/offline/DownloadRow";
import { formatBytes, formatNumber } from "@/format/quantities";
import { useDownloadsByCourse } from "@/hooks/offline/useDownloads";
import type { ScreenProps } from "@/navigation/routes";

export function DownloadsScreen({ navigation }: ScreenProps<"Downloads">): ReactElement {
  const courses = useDownloadsByCourse();
  const stored = courses.flatMap(({ downloads }) => downloads).filter(({ copy }) => copy);
  const figures = [
    { label: stored.length === 1 ? "Lesson" : "Lessons", value: formatNumber(stored.length) },
    { label: "On this device", value: formatBytes(courses.reduce((sum, { bytes }) => sum + bytes, 0)) },
  ];

  return (
    <Screen>
      <DetailHeader title="Downloads" />
      {courses.length > 0 ? (
        <List
          data={courses.flatMap((course) => [course, ...course.downloads])}
          keyExtractor={(item) => ("lessonId" in item ? item.lessonId : item.courseId)}
          getItemType={(item) => ("lessonId" in item ? "lesson" : "course")}
          renderItem={({ item }) =>
            "lessonId" in item ? <DownloadRow download={item} /> : <CourseDownloadsHead {...item} />
          }
          ListHeaderComponent={<FigureStrip figures={figures} />}
          ListHeaderComponentStyle={{ paddingBottom: 12 }}
        />
      ) : (
        <EmptyPage
          icon="download"
          title="No downloads yet"
          message="Open a course and tap its download button to learn with no connection."
          action={{ label: "Go to My Courses", onPress: () => navigation.popTo("Tabs", { screen: "MyCourses" }) }}
        />
      )}
    </Screen>
  );
}

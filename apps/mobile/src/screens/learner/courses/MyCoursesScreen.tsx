import type { ReactElement } from "react";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { TabHeader } from "@/components/common/TabHeader";
import { CatalogButton } from "@/components/courses/CatalogButton";
import { CourseList } from "@/components/courses/CourseList";
import { NoCourses } from "@/components/courses/NoCourses";
import { Bell } from "@/components/notifications/Bell";
import { useEntries } from "@/hooks/courses/useEntries";

export function MyCoursesScreen(): ReactElement {
  const courses = useEntries();
  return (
    <Screen>
      <TabHeader leadIn="Keep learning," title="My Courses">
        <CatalogButton />
        <Bell />
      </TabHeader>
      <QueryView query={courses}>
        {(entries) =>
          entries.length > 0 ? (
            <CourseList entries={entries} onRefresh={courses.refetch} />
          ) : (
            <ScrollBody onRefresh={courses.refetch}>
              <NoCourses />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

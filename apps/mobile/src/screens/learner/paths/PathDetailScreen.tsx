import type { ReactElement } from "react";
import { View } from "react-native";
import { DetailHeader } from "@/components/common/DetailHeader";
import { GroupLabel } from "@/components/common/GroupLabel";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { CourseBanner } from "@/components/courses/CourseBanner";
import { CourseCard } from "@/components/courses/CourseCard";
import { PathMeter } from "@/components/paths/PathMeter";
import { useCalendar } from "@/hooks/courses/useCalendar";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { usePath } from "@/hooks/courses/usePaths";
import type { ScreenProps } from "@/navigation/routes";

export function PathDetailScreen({ route }: ScreenProps<"PathDetail">): ReactElement {
  const query = usePath(route.params.pathId);
  const calendar = useCalendar();
  const actions = useCourseActions();

  return (
    <Screen>
      <DetailHeader title="Learning Path" />
      <QueryView query={query}>
        {(path) => (
          <List
            data={path.steps}
            keyExtractor={({ id }) => id}
            renderItem={({ item: step, index }) => (
              <View className="gap-2">
                <GroupLabel title={`Step ${index + 1}`} />
                <CourseCard enrollment={step} calendar={calendar} actions={actions} />
              </View>
            )}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
              <View className="gap-3 pb-3">
                <CourseBanner title={path.title} summary={path.summary} />
                <PathMeter path={path} />
              </View>
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { PathCard } from "@/components/paths/PathCard";
import { usePaths } from "@/hooks/courses/usePaths";
import type { ScreenProps } from "@/navigation/routes";

export function PathsScreen({ navigation }: ScreenProps<"Paths">): ReactElement {
  const query = usePaths();
  return (
    <Screen>
      <DetailHeader title="Learning Paths" />
      <QueryView query={query}>
        {(paths) => (
          <List
            data={paths}
            keyExtractor={({ id }) => id}
            renderItem={({ item: path }) => (
              <PathCard path={path} onOpen={() => navigation.navigate("PathDetail", { pathId: path.id })} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="trail-sign"
                title="No learning paths yet"
                message="A path is a series of courses to take in order. Those assigned to you will show here."
                action={{ label: "Browse the Catalog", onPress: () => navigation.navigate("Catalog") }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

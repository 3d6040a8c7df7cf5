import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { GroupLabel } from "@/components/common/GroupLabel";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { SessionCard } from "@/components/sessions/SessionCard";
import { formatNumber } from "@/format/quantities";
import { useLedSessions } from "@/hooks/sessions/rosters";
import type { ScreenProps } from "@/navigation/routes";

export function RostersScreen({ navigation }: ScreenProps<"Rosters">): ReactElement {
  const sessions = useLedSessions();
  return (
    <Screen>
      <DetailHeader title="Session rosters" />
      <QueryView query={sessions}>
        {(rows) => (
          <List
            data={rows}
            keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === "string" ? (
                <GroupLabel title={item} />
              ) : (
                <SessionCard
                  session={item}
                  status={{ label: `${formatNumber(item.enrolledCount)} enrolled`, icon: "people" }}
                  onPress={() => navigation.navigate("SessionRoster", { sessionId: item.id })}
                />
              )
            }
            onRefresh={sessions.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="people"
                title="No sessions to lead"
                message="Sessions show here once your administrator schedules them with you as an instructor."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

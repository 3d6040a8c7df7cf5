import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { GroupedList } from "@/components/common/GroupedList";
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
      <DetailHeader title="Session Rosters" />
      <QueryView query={sessions}>
        {(items) => (
          <GroupedList
            items={items}
            groupOf={({ isPast }) => (isPast ? "Past" : "Upcoming")}
            onRefresh={sessions.refetch}
            empty={
              <EmptyState
                icon="people"
                title="No sessions to lead"
                message="Sessions show here once your administrator schedules them with you as an instructor."
              />
            }
          >
            {(session) => (
              <SessionCard
                session={session}
                status={{ label: `${formatNumber(session.enrolledCount)} enrolled`, icon: "people" }}
                onPress={() => navigation.navigate("SessionRoster", { sessionId: session.id })}
              />
            )}
          </GroupedList>
        )}
      </QueryView>
    </Screen>
  );
}

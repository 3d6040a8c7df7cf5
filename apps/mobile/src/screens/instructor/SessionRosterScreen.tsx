import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { AttendeeCard } from "@/components/sessions/AttendeeCard";
import { RosterSummary } from "@/components/sessions/RosterSummary";
import { useRoster } from "@/hooks/sessions/rosters";
import type { ScreenProps } from "@/navigation/routes";

export function SessionRosterScreen({ navigation, route }: ScreenProps<"SessionRoster">): ReactElement {
  const { roster, mark } = useRoster(route.params.sessionId);
  const courseId = roster.data?.session.courseId;
  return (
    <Screen>
      <DetailHeader title="Roster">
        {courseId ? (
          <IconButton
            icon="megaphone-outline"
            label="Announce to the course"
            onPress={() => navigation.navigate("ComposeAnnouncement", { courseId })}
          />
        ) : null}
      </DetailHeader>
      <QueryView query={roster}>
        {(loaded) => (
          <List
            data={loaded.items}
            keyExtractor={({ userId }) => userId}
            renderItem={({ item }) => <AttendeeCard attendee={item} onMark={(status) => mark(item.userId, status)} />}
            onRefresh={roster.refetch}
            ListHeaderComponent={<RosterSummary roster={loaded} />}
            ListEmptyComponent={
              <EmptyState icon="people" title="Nobody yet" message="Learners show here as they enroll." />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { sessionModes, type SessionMode } from "@companion/core/contracts/sessions";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { Bell } from "@/components/notifications/Bell";
import { SessionCard } from "@/components/sessions/SessionCard";
import { modeLooks } from "@/components/sessions/sessionWords";
import { useSessions } from "@/hooks/sessions/useSessions";
import type { ScreenProps } from "@/navigation/routes";

const chips = [
  { value: null, label: "All" },
  ...sessionModes.map((value) => ({ value, label: modeLooks[value].label })),
];

export function SessionsScreen({ navigation }: ScreenProps<"Sessions">): ReactElement {
  const sessions = useSessions();
  const [mode, setMode] = useState<SessionMode | null>(null);
  return (
    <Screen>
      <TabHeader leadIn="Learn together," title="Sessions">
        <Bell />
      </TabHeader>
      <View className="px-4 pb-3">
        <ChipRow label="Kind of session" chips={chips} chosen={mode} onChoose={setMode} />
      </View>
      <QueryView query={sessions}>
        {(all) => (
          <List
            data={all.filter((session) => mode === null || session.mode === mode)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <SessionCard
                session={item}
                onPress={() => navigation.navigate("SessionDetail", { sessionId: item.id })}
              />
            )}
            onRefresh={sessions.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="calendar"
                title={`No ${mode ? modeLooks[mode].label.toLowerCase() : "upcoming"} sessions`}
                message="Sessions for your courses, and those open to everyone, show here once they are scheduled."
                action={all.length > 0 ? { label: "Show all", onPress: () => setMode(null) } : undefined}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { IconButton } from "@/components/common/IconButton";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { SessionBody } from "@/components/sessions/SessionBody";
import { useSession } from "@/hooks/sessions/useSession";
import type { ScreenProps } from "@/navigation/routes";

export function SessionDetailScreen({ navigation, route }: ScreenProps<"SessionDetail">): ReactElement {
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  return (
    <Screen>
      <DetailHeader title="Session">
        {query.data?.leading && (
          <IconButton
            icon="people"
            label="Roster"
            onPress={() => navigation.navigate("SessionRoster", { sessionId })}
          />
        )}
      </DetailHeader>
      <QueryView query={query}>{(session) => <SessionBody session={session} onRefresh={query.refetch} />}</QueryView>
    </Screen>
  );
}

import { isBooked } from "@companion/core/sessions/seats";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSessions } from "@/hooks/sessions/useSessions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { SectionHead } from "../common/SectionHead";
import { SessionCard } from "./SessionCard";

const SHOWN = 3;

/** Home's section: the next sessions that the user has booked or leads. */
export function UpcomingSessions(): ReactElement | null {
  const navigation = useAppNavigation();
  const mine = useSessions().data?.filter(({ myStatus, leading }) => leading || isBooked(myStatus)) ?? [];
  if (mine.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionHead title="Upcoming sessions" count={mine.length} />
      {mine.slice(0, SHOWN).map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
        />
      ))}
    </View>
  );
}

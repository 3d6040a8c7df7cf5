import type { Session } from "@companion/core/contracts/sessions";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDates } from "@/hooks/useDates";
import { Card } from "../common/Card";
import { Pill, type PillProps } from "../common/Pill";
import { Text } from "../common/Text";
import { DateBlock } from "./DateBlock";
import { bookingPill, hoursInWords, modeLooks, seatsInWords } from "./sessionWords";

interface SessionCardProps {
  session: Session;
  /** Replaces the learner's booking, or the seats left. */
  status?: PillProps;
  onPress(): void;
}

export function SessionCard({ session, status, onPress }: SessionCardProps): ReactElement {
  const dates = useDates();
  return (
    <Card onPress={onPress} className="flex-row gap-4">
      <DateBlock moment={session.startAt} />
      <View className="flex-1 gap-1">
        <Text variant="cardTitle" maxFontSizeMultiplier={1.6}>
          {session.title}
        </Text>
        <Text variant="secondary" tone="muted">
          {`${dates.weekday(session.startAt)}, ${hoursInWords(session, dates)}`}
        </Text>
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Pill {...modeLooks[session.mode]} tone="primary" />
          <Pill {...(status ?? bookingPill(session) ?? { label: seatsInWords(session) })} />
        </View>
      </View>
    </Card>
  );
}

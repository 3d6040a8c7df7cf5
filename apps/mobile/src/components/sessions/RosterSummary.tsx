import type { Roster, SeatStatus } from "@companion/core/contracts/sessions";
import type { ReactElement } from "react";
import { View } from "react-native";
import { formatNumber } from "@/format/quantities";
import { useDates } from "@/hooks/useDates";
import { FigureStrip } from "../common/FigureStrip";
import { Text } from "../common/Text";
import { hoursInWords } from "./sessionWords";

export function RosterSummary({ roster: { session, items } }: { roster: Roster }): ReactElement {
  const dates = useDates();
  const count = (wanted: SeatStatus): string => formatNumber(items.filter(({ status }) => status === wanted).length);
  return (
    <View className="gap-3 pb-3">
      <View>
        <Text variant="title" heading={2}>
          {session.title}
        </Text>
        <Text variant="secondary" tone="muted">
          {`${dates.day(session.startAt)}, ${hoursInWords(session, dates)}`}
        </Text>
      </View>
      <FigureStrip
        figures={[
          { label: "Attended", value: count("attended") },
          { label: "No-show", value: count("no_show") },
          { label: "Not marked", value: count("enrolled") },
        ]}
      />
    </View>
  );
}

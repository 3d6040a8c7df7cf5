import type { Week } from "@companion/core/contracts/achievements";
import { lazy, Suspense, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { dateFormats } from "@/format/dates";
import { formatMinutes } from "@/format/quantities";

const HourBars = lazy(() => import("./HourBars"));

// A week's Monday is a calendar day already, so no zone may move it.
const calendarDays = dateFormats("UTC");

export function WeeklyHours({ weeks }: { weeks: readonly Week[] }): ReactElement {
  const inWords = weeks.map(
    (week) => `Week of ${calendarDays.dayAndMonth(week.startsOn)}: ${formatMinutes(week.seconds / 60)}`,
  );
  const bars = weeks.map((week) => ({ label: calendarDays.dayOfMonth(week.startsOn), hours: week.seconds / 3600 }));
  const [first, current] = [weeks[0], weeks.at(-1)];

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="cardTitle" heading={2}>
          Hours per week
        </Text>
        <Text variant="secondary" tone="muted">
          {formatMinutes((current?.seconds ?? 0) / 60)} this week
        </Text>
      </View>
      <View accessible role="img" aria-label={inWords.join(". ")}>
        <View aria-hidden className="h-[164px]">
          <Suspense>
            <HourBars bars={bars} />
          </Suspense>
        </View>
      </View>
      {first && current && (
        <Text variant="caption" tone="muted" className="text-center">
          Weeks starting {calendarDays.dayAndMonth(first.startsOn)} to {calendarDays.dayAndMonth(current.startsOn)}
        </Text>
      )}
    </Card>
  );
}

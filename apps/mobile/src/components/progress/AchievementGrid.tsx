import { achievementRules } from "@companion/core/achievements/achievements";
import { achievementCodes, type Achievement, type AchievementCode } from "@companion/core/contracts/achievements";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/common/Card";
import type { IconName } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Text } from "@/components/common/Text";
import { useDates } from "@/hooks/useDates";

const icons: Record<AchievementCode, IconName> = {
  first_lesson: "footsteps",
  twenty_lessons: "library",
  first_course: "flag",
  five_courses: "school",
  full_marks: "star",
  on_time: "alarm",
  five_day_streak: "flame",
  ten_hours: "hourglass",
};

/** Narrower than this, at the size of its text, a half-width card would break its words. */
const TWO_COLUMN_WIDTH = 330;

export function AchievementGrid({ earned }: { earned: readonly Achievement[] }): ReactElement {
  const dates = useDates();
  const { width, fontScale } = useWindowDimensions();
  const share = width / fontScale < TWO_COLUMN_WIDTH ? "w-full" : "w-1/2";
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {achievementCodes.map((code) => {
        const earnedAt = earned.find((achievement) => achievement.code === code)?.earnedAt;
        return (
          <View key={code} accessible className={`${share} p-1.5`}>
            <Card className="grow gap-0.5">
              <IconTile icon={icons[code]} tone={earnedAt ? "primary" : "muted"} />
              <Text variant="cardTitle" tone={earnedAt ? "ink" : "muted"} className="mt-2">
                {achievementRules[code].title}
              </Text>
              <Text variant="caption" tone="muted" className="grow">
                {achievementRules[code].rule}
              </Text>
              <Text variant="captionStrong" tone={earnedAt ? "success" : "muted"}>
                {earnedAt ? `Earned ${dates.date(earnedAt)}` : "Not earned yet"}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

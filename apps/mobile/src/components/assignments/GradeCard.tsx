import type { Assignment } from "@companion/core/contracts/assignments";
import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf, formatNumber } from "@/format/quantities";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

export function GradeCard({ assignment: { submission, maxScore } }: { assignment: Assignment }): ReactElement | null {
  if (submission?.grade == null) return null;
  return (
    <Card className="gap-3">
      <View>
        <Text variant="hero">{`${formatNumber(submission.grade)} of ${countOf(maxScore, "point")}`}</Text>
        <Text variant="secondary" tone="muted">{`Graded by ${submission.graderName}`}</Text>
      </View>
      {submission.feedback ? (
        <View className="rounded-xl bg-surface p-3">
          <Text selectable>{submission.feedback}</Text>
        </View>
      ) : null}
    </Card>
  );
}

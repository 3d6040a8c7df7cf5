import type { GradingRow } from "@companion/core/contracts/grading";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { formatNumber } from "@/format/quantities";
import { useDates } from "@/hooks/useDates";

const kinds = {
  essay: { icon: "create", name: "Essay" },
  assignment: { icon: "document-attach", name: "Assignment" },
} as const;

export function QueueCard({ row, onPress }: { row: GradingRow; onPress?(): void }): ReactElement {
  const { icon, name } = kinds[row.kind];
  const dates = useDates();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{row.learnerName}</Text>
        <Text variant="secondary" tone="muted">
          {row.lessonTitle} · {row.courseTitle}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="caption" tone="muted">
            {name} · {dates.ago(row.submittedAt)}
          </Text>
          {row.late && <Pill tone="warning" label="Late" />}
          {row.score !== null && (
            <Pill tone="success" label={`${formatNumber(row.score)} / ${formatNumber(row.maxScore)}`} />
          )}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}

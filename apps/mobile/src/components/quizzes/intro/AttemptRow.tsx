import type { AttemptSummary } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Pill, type PillProps } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { formatSeconds } from "@/format/quantities";
import { useDates } from "@/hooks/useDates";

function pillOf({ status, passed, percent }: AttemptSummary): PillProps {
  if (status === "in_progress") return { label: "In progress", tone: "primary" };
  if (status === "awaiting_grading") return { label: "Awaiting grading", tone: "primary" };
  return passed
    ? { label: `${percent}% · Passed`, tone: "success" }
    : { label: `${percent}% · Not passed`, tone: "danger" };
}

export function AttemptRow({ attempt, onPress }: { attempt: AttemptSummary; onPress(): void }): ReactElement {
  const dates = useDates();
  const { number, startedAt, submittedAt, deadlineAt, counts } = attempt;
  const taken = submittedAt && formatSeconds((Date.parse(submittedAt) - Date.parse(startedAt)) / 1000);
  const ends = deadlineAt && `ends at ${dates.time(deadlineAt)}`;
  const detail = [dates.day(startedAt), taken ?? ends, !counts && "not counted"].filter(Boolean).join(" · ");

  return (
    <Card onPress={onPress} className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="cardTitle">Attempt {number}</Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
        <Pill {...pillOf(attempt)} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

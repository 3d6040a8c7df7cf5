import type { Assignment, SubmissionStatus } from "@companion/core/contracts/assignments";
import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf } from "@/format/quantities";
import { useDates } from "@/hooks/useDates";
import { Card } from "../common/Card";
import { Pill, type PillProps } from "../common/Pill";
import { Text } from "../common/Text";

const statusPills: Record<SubmissionStatus | "none", PillProps> = {
  none: { label: "Not submitted", icon: "ellipse-outline" },
  draft: { label: "Draft", icon: "pencil" },
  submitted: { label: "Submitted", tone: "primary", icon: "paper-plane" },
  late: { label: "Submitted late", tone: "warning", icon: "time" },
  withdrawn: { label: "Withdrawn", icon: "arrow-undo" },
  graded: { label: "Graded", tone: "success", icon: "checkmark-circle" },
};

interface AssignmentHeadProps {
  assignment: Assignment;
  isOverdue: boolean;
}

export function AssignmentHead({ assignment, isOverdue }: AssignmentHeadProps): ReactElement {
  const { title, courseTitle, maxScore, dueAt, submission } = assignment;
  const dates = useDates();
  const due = dueAt && `${isOverdue ? "Was due" : "Due"} ${dates.dateAndTime(dueAt)}`;
  return (
    <Card variant="hero" className="gap-4">
      <View className="gap-0.5">
        <Text variant="captionStrong" tone="primary">
          {courseTitle}
        </Text>
        <Text variant="title" heading={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {countOf(maxScore, "point")}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Pill {...statusPills[submission?.status ?? "none"]} />
        <Pill icon="calendar" label={due ?? "No due date"} tone={isOverdue ? "danger" : "muted"} />
      </View>
    </Card>
  );
}

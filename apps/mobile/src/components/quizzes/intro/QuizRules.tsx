import type { QuizIntro } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { formatSeconds } from "@/format/quantities";

export function QuizRules({ quiz }: { quiz: QuizIntro }): ReactElement {
  const isTimed = quiz.timeLimitSec !== null;
  const rules: [applies: boolean, icon: IconName, text: string][] = [
    [isTimed, "time-outline", "The clock keeps running if you leave."],
    [
      isTimed && quiz.extraTimeSec > 0,
      "add-circle-outline",
      `The limit includes your extra ${formatSeconds(quiz.extraTimeSec)}.`,
    ],
    [!isTimed, "time-outline", "You can leave and come back."],
    [true, "cloud-done-outline", "Each answer is saved as you go."],
    [quiz.retakeCounts, "trophy-outline", "Your best attempt counts."],
    [
      !quiz.retakeCounts,
      "trophy-outline",
      "You passed and the answers are shown, so a retake can’t raise your best score.",
    ],
  ];
  return (
    <View className="gap-2 px-1 py-1">
      {rules
        .filter(([applies]) => applies)
        .map(([, icon, text]) => (
          <View key={text} className="flex-row items-center gap-3">
            <Icon name={icon} tone="muted" />
            <Text variant="secondary" tone="muted" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
    </View>
  );
}

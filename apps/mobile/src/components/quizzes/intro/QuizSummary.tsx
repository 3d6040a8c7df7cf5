import type { QuizIntro } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { FigureStrip } from "@/components/common/FigureStrip";
import { IconTile } from "@/components/common/IconTile";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { factLine } from "@/format/factLine";
import { countOf, formatSeconds } from "@/format/quantities";

/** So that "4 min 40 s" wraps between its two parts. */
const unitsAttached = (duration: string): string => duration.replace(/(\d) /g, "$1\u00a0");

export function QuizSummary({ quiz }: { quiz: QuizIntro }): ReactElement {
  const { timeLimitSec, total, bestPercent, quizPassed } = quiz;
  const size = [countOf(quiz.questionCount, "question"), ...(total === null ? [] : [countOf(total, "point")])];
  const figures = [
    { value: timeLimitSec === null ? "None" : unitsAttached(formatSeconds(timeLimitSec)), label: "Time limit" },
    { value: `${quiz.passPercent}%`, label: "Pass mark" },
    { value: `${quiz.attemptsLeft} of ${quiz.maxAttempts}`, label: "Attempts left" },
  ];
  return (
    <Card variant="hero" className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="help-circle" size="large" />
        <View className="flex-1">
          <Text variant="captionStrong" tone="primary">
            {quiz.courseTitle}
          </Text>
          <Text variant="title" heading={2}>
            {quiz.title}
          </Text>
          <Text variant="caption" tone="muted">
            {factLine(size)}
          </Text>
        </View>
      </View>
      <FigureStrip figures={figures} />
      {bestPercent !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondaryStrong">Best score {bestPercent}%</Text>
          {quizPassed && <Pill tone="success" icon="checkmark-circle" label="Passed" />}
        </View>
      )}
    </Card>
  );
}

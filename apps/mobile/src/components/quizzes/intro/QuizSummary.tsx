import type { QuizIntro } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf, formatSeconds } from "@/format/quantities";
import { Card } from "../../common/Card";
import { FigureStrip } from "../../common/FigureStrip";
import { IconTile } from "../../common/IconTile";
import { Pill } from "../../common/Pill";
import { Text } from "../../common/Text";

/** So that "4 min 40 s" wraps between its two parts. */
const unitsAttached = (duration: string): string => duration.replace(/(\d) /g, "$1\u00a0");

export function QuizSummary({ quiz }: { quiz: QuizIntro }): ReactElement {
  const { timeLimitSec, total, bestPercent, quizPassed } = quiz;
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
            {countOf(quiz.questionCount, "question")}
            {total !== null && ` · ${countOf(total, "point")}`}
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

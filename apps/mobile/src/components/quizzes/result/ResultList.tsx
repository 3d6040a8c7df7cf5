import type { AttemptResult, Outcome } from "@companion/core/contracts/quizzes";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { ChipRow } from "@/components/common/ChipRow";
import { List } from "@/components/common/List";
import { Text } from "@/components/common/Text";
import { useHasPainted } from "@/hooks/useAfterPaint";
import { MarkedCard } from "./MarkedCard";
import { ResultNotices } from "./ResultNotices";
import { ScoreCard } from "./ScoreCard";
import { rightAnswersNote } from "./wording";

const filters = {
  All: () => true,
  Missed: (outcome: Outcome) => outcome !== "correct" && outcome !== "awaiting_grading",
  Correct: (outcome: Outcome) => outcome === "correct",
};
type Filter = keyof typeof filters;

interface ResultListProps {
  result: AttemptResult;
  onReview(lessonId: string): void;
  onPractise(): void;
  onRefresh(): unknown;
}

export function ResultList({ result, onReview, onPractise, onRefresh }: ResultListProps): ReactElement {
  const [filter, setFilter] = useState<Filter>("All");
  const numbered = result.questions.map((question, index) => ({ question, number: index + 1 }));
  const under = (each: Filter): typeof numbered => numbered.filter(({ question }) => filters[each](question.outcome));
  const chips = (Object.keys(filters) as Filter[]).map((each) => ({
    value: each,
    label: each,
    count: under(each).length,
  }));
  const note = rightAnswersNote[result.rightAnswers];

  // The score is painted first, and the questions a moment later.
  const isScoreDrawn = useHasPainted();

  return (
    <List
      data={isScoreDrawn ? under(filter) : []}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <MarkedCard {...item} onReview={onReview} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <ScoreCard result={result} takesFocus />
          <ResultNotices result={result} />
          {result.practiceCount > 0 && (
            <Button
              variant="soft"
              size="medium"
              icon="barbell-outline"
              label="Practise what I missed"
              onPress={onPractise}
            />
          )}
          <ChipRow label="Questions to show" chips={chips} chosen={filter} onChoose={setFilter} />
          {note ? (
            <Text variant="secondary" tone="muted">
              {note}
            </Text>
          ) : null}
        </View>
      }
      ListEmptyComponent={
        filter === "All" ? null : (
          <Text tone="muted" className="py-8 text-center">
            {filter === "Missed" ? "You missed nothing." : "No question is wholly correct."}
          </Text>
        )
      }
    />
  );
}

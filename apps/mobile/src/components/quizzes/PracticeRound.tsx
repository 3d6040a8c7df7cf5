import type { Question } from "@companion/core/contracts/quizzes";
import { isBlank } from "@companion/core/quizzes/isBlank";
import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ProgressBar } from "@/components/common/ProgressBar";
import { ScrollBody } from "@/components/common/ScrollBody";
import { Text } from "@/components/common/Text";
import { moveFocus } from "@/device/moveFocus";
import { usePracticeRound } from "@/hooks/quizzes/usePracticeRound";
import { QuestionPage } from "./QuestionPage";
import { RequestFailure } from "./RequestFailure";
import { MarkedCard } from "./result/MarkedCard";
import { outcomePills } from "./result/wording";

interface PracticeRoundProps {
  attemptId: string;
  questions: Question[];
  onReview(lessonId: string): void;
  onDone(): void;
}

export function PracticeRound({ attemptId, questions, onReview, onDone }: PracticeRoundProps): ReactElement {
  const round = usePracticeRound(attemptId, questions);
  const { question, page, marked, missed, value } = round;
  const count = round.questions.length;
  const markedCard = useRef<View>(null);
  useEffect(() => {
    if (markedCard.current) moveFocus(markedCard.current);
    if (marked) AccessibilityInfo.announceForAccessibility(outcomePills[marked.outcome].label);
  }, [marked]);

  if (!question) {
    const hasMissed = missed.length > 0;
    return (
      <>
        <ScrollBody>
          <EmptyState
            icon={hasMissed ? "barbell" : "checkmark-circle"}
            tone={hasMissed ? "primary" : "success"}
            title={count === 0 ? "Nothing to practise" : `${count - missed.length} of ${count} right`}
            message="Practice uses no attempt and changes no score."
          />
        </ScrollBody>
        <ActionBar>
          <Button variant={hasMissed ? "outlined" : "filled"} className="grow" label="Done" onPress={onDone} />
          {hasMissed && <Button className="shrink grow-[2]" label="Practise the rest" onPress={round.repeatMissed} />}
        </ActionBar>
      </>
    );
  }

  const check = { label: isBlank(value) ? "Show the answer" : "Check", onPress: round.check };
  const forward = { label: page === count - 1 ? "Finish" : "Next", onPress: round.next };
  return (
    <>
      <View className="mx-4 mb-2 flex-row items-center gap-3">
        <ProgressBar percent={(100 * (marked ? page + 1 : page)) / count} className="flex-1" />
        <Text variant="captionStrong" tone="muted">
          {page + 1} of {count}
        </Text>
      </View>
      <ScrollBody key={`${question.id} ${Boolean(marked)}`}>
        {marked ? (
          <View ref={markedCard} collapsable={false}>
            <MarkedCard question={marked} onReview={onReview} />
          </View>
        ) : (
          <QuestionPage question={question} value={value} onChange={round.answer} />
        )}
      </ScrollBody>
      <ActionBar>
        <RequestFailure
          error={round.error}
          offline="Answers are marked by the server. Check again once you are connected."
        />
        <Button
          className="grow"
          variant={marked || !isBlank(value) ? "filled" : "outlined"}
          busy={round.isChecking}
          {...(marked ? forward : check)}
        />
      </ActionBar>
    </>
  );
}

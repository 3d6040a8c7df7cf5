import type { AttemptSummary, QuizIntro } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { DetailHeader } from "@/components/common/DetailHeader";
import { GroupLabel } from "@/components/common/GroupLabel";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { AttemptRow } from "@/components/quizzes/intro/AttemptRow";
import { QuizRules } from "@/components/quizzes/intro/QuizRules";
import { QuizSummary } from "@/components/quizzes/intro/QuizSummary";
import { RequestFailure } from "@/components/quizzes/RequestFailure";
import { WhomToAsk } from "@/components/quizzes/WhomToAsk";
import { countOf } from "@/format/quantities";
import { isOutOfAttempts } from "@/hooks/quizzes/isOutOfAttempts";
import { useQuizIntro } from "@/hooks/quizzes/useQuizIntro";
import { useStartQuiz } from "@/hooks/quizzes/useStartQuiz";
import { isGone } from "@/hooks/requestErrors";
import type { ScreenProps } from "@/navigation/routes";

function startLabel(quiz: QuizIntro): string {
  return quiz.attemptsUsed === 0 || isOutOfAttempts(quiz) ? "Start" : `Start attempt ${quiz.attemptsUsed + 1}`;
}

export function QuizIntroScreen({ navigation, route }: ScreenProps<"QuizIntro">): ReactElement {
  const intro = useQuizIntro(route.params.quizId);
  const run = (attemptId: string): void => navigation.navigate("QuizRunner", { attemptId });
  const { start, isStarting, failure } = useStartQuiz(route.params.quizId, run);
  const { data: known, keptAttemptId } = isGone(intro.error) ? {} : intro;
  const resumableId = known ? known.openAttemptId : intro.error ? keptAttemptId : null;

  // Resuming opens the attempt by its id: if it has just expired, that shows its result and uses no new attempt.
  const open = ({ id, status }: AttemptSummary): void =>
    status === "in_progress" ? run(id) : navigation.navigate("QuizResult", { attemptId: id });
  const refusal = <RequestFailure error={failure} offline="A quiz can only be started online." />;

  return (
    <Screen>
      <DetailHeader title="Quiz" />
      <QueryView query={intro}>
        {(quiz) => (
          <ScrollBody onRefresh={intro.refetch}>
            <QuizSummary quiz={quiz} />
            {!isOutOfAttempts(quiz) && <QuizRules quiz={quiz} />}
            {isOutOfAttempts(quiz) && !quiz.quizPassed && quiz.attempts.every(({ status }) => status === "graded") && (
              <WhomToAsk contacts={quiz.contacts} />
            )}
            {quiz.attemptsUsed > 0 && <GroupLabel title={`${countOf(quiz.attemptsUsed, "attempt")} used`} />}
            {[...quiz.attempts].reverse().map((attempt) => (
              <AttemptRow key={attempt.id} attempt={attempt} onPress={() => open(attempt)} />
            ))}
          </ScrollBody>
        )}
      </QueryView>
      {resumableId && !isStarting ? (
        <ActionBar>
          {refusal}
          <Button className="grow" label="Resume attempt" onPress={() => run(resumableId)} />
        </ActionBar>
      ) : (
        known && (
          <ActionBar>
            {refusal}
            <Button
              className="grow"
              variant={isOutOfAttempts(known) ? "outlined" : "filled"}
              label={startLabel(known)}
              busy={isStarting}
              onPress={start}
            />
          </ActionBar>
        )
      )}
    </Screen>
  );
}

import type { Answer, MarkedQuestion, Practice } from "@companion/core/contracts/quizzes";
import { answerFault } from "@companion/core/quizzes/answerSheet";
import { ask } from "@companion/core/quizzes/paper";
import type { KeyedQuestion } from "@companion/core/quizzes/quizContent";
import { isWorthPractising, reveal } from "@companion/core/quizzes/reveal";
import { markAnswer } from "@companion/core/quizzes/scoring";
import { ApiError, invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openSitting } from "./openSitting";
import { standingIn } from "./quizRecord";
import { scoreOf } from "./sitting";

async function missedIn(
  caller: Caller,
  attemptId: string,
  platform: Platform,
): Promise<{ title: string; missed: KeyedQuestion[] }> {
  const sitting = await openSitting(caller, attemptId, platform);
  if (standingIn(sitting.record).rightAnswers !== "shown") {
    throw new ApiError(403, "answers_hidden", "Practice opens once the right answers can be shown.");
  }
  const missed = scoreOf(sitting).marks.filter(isWorthPractising);
  return { title: sitting.record.quiz.title, missed: missed.map((mark) => mark.question) };
}

export async function showPractice(caller: Caller, attemptId: string, platform: Platform): Promise<Practice> {
  const { title, missed } = await missedIn(caller, attemptId, platform);
  return { title, questions: missed.map(ask) };
}

/** Stores nothing: practice uses no attempt and changes no score. */
export async function markPractice(
  caller: Caller,
  attemptId: string,
  { questionId, value }: Answer,
  platform: Platform,
): Promise<MarkedQuestion> {
  const question = (await missedIn(caller, attemptId, platform)).missed.find(({ id }) => id === questionId);
  if (!question) throw invalidField("questionId", "Expected the id of a question that this attempt missed");
  const fault = answerFault(question, value);
  if (fault) throw invalidField("value", fault);
  return reveal(markAnswer(question, value), true);
}

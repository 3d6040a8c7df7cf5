import { z } from "zod";
import type { QuestionType } from "../contracts/quizzes";
import type { QuestionKind } from "./questionKind";
import { authoredEssay, essay } from "./types/essay";
import { authoredMatching, matching } from "./types/matching";
import { authoredMultiple, multiple } from "./types/multiple";
import { authoredShortAnswer, shortAnswer } from "./types/shortAnswer";
import { authoredSingle, single } from "./types/single";
import { authoredTrueFalse, trueFalse } from "./types/trueFalse";

const LEAST_POINTS = 0.001;
const MOST_POINTS = 1_000_000;

/** A question as an author writes it in course.yaml, and as every bank format is read. */
export const authoredQuestion = z.discriminatedUnion("type", [
  authoredSingle,
  authoredMultiple,
  authoredTrueFalse,
  authoredMatching,
  authoredShortAnswer,
  authoredEssay,
]);
export type AuthoredQuestion = z.infer<typeof authoredQuestion>;

const kinds: { [Type in QuestionType]: QuestionKind<Extract<AuthoredQuestion, { type: Type }>> } = {
  single,
  multiple,
  true_false: trueFalse,
  matching,
  short_answer: shortAnswer,
  essay,
};

export function kindOf(question: AuthoredQuestion): QuestionKind<AuthoredQuestion> {
  return kinds[question.type];
}

function pointsFaults(points: number): string[] {
  if (points <= 0) return ["Points must be more than 0"];
  return points < LEAST_POINTS || points > MOST_POINTS ? [`Points run from ${LEAST_POINTS} to ${MOST_POINTS}`] : [];
}

/** Why a question cannot be answered rightly, each as a sentence. Empty for a sound question. */
export function questionFaults(question: AuthoredQuestion): string[] {
  return [
    ...(question.prompt === "" && !question.image ? ["The prompt is empty"] : []),
    ...pointsFaults(question.points),
    ...kindOf(question).faults(question),
  ];
}

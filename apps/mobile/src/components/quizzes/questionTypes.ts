import type { AnswerValue, Question, QuestionType } from "@companion/core/contracts/quizzes";
import { isBlank } from "@companion/core/quizzes/isBlank";
import type { ComponentType } from "react";
import { asList, type AnswerProps } from "./answers/answerProps";
import { Essay } from "./answers/Essay";
import { MatchPairs } from "./answers/MatchPairs";
import { PickOptions } from "./answers/PickOptions";
import { ShortAnswer } from "./answers/ShortAnswer";

/** Everything about a question type that the screens need. */
interface TypeView<Type extends QuestionType> {
  Input: ComponentType<AnswerProps<Type>>;
  instruction: string;
  /** How it is scored, where that is not plain. */
  rule?: string;
  /** For an answer that can be left half done. */
  hasGaps?(value: AnswerValue | undefined): boolean;
  /** What stands before the learner's answer in a result. */
  answerLead: string;
  /** What stands before a key of several lines, where any one of them would have done. */
  alternativesLead?: string;
}

const views: { [Type in QuestionType]: TypeView<Type> } = {
  single: { Input: PickOptions, instruction: "Choose one", answerLead: "You chose" },
  true_false: { Input: PickOptions, instruction: "True or false", answerLead: "You chose" },
  multiple: {
    Input: PickOptions,
    instruction: "Choose all that apply",
    rule: "A wrong pick cancels a right one.",
    answerLead: "You chose",
  },
  matching: {
    Input: MatchPairs,
    instruction: "Match each row",
    rule: "Each right pair earns its share.",
    hasGaps: (value) => asList(value).includes(""),
    answerLead: "You matched",
  },
  short_answer: {
    Input: ShortAnswer,
    instruction: "Short answer",
    answerLead: "You wrote",
    alternativesLead: "Accepted answers",
  },
  essay: {
    Input: Essay,
    instruction: "In your own words",
    rule: "An instructor grades this answer.",
    answerLead: "You wrote",
  },
};

export function viewOf(type: QuestionType): TypeView<QuestionType> {
  return views[type] as TypeView<QuestionType>;
}

export type Completeness = "answered" | "partly" | "unanswered";

export function completenessOf(question: Question, value: AnswerValue | undefined): Completeness {
  if (isBlank(value)) return "unanswered";
  return viewOf(question.type).hasGaps?.(value) ? "partly" : "answered";
}

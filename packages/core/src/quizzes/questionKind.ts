import type Fraction from "fraction.js";
import type {
  AnswerLine,
  AnswerValue,
  Choice,
  KeyLine,
  Question,
  QuestionOf,
  QuestionType,
} from "../contracts/quizzes";
import { authoredNumber, authoredText } from "./authoredValues";

/** What an author may write on a question of any type. */
export const commonFields = {
  /** A label for reports and messages, such as a bank's question title. Learners never see it. */
  name: authoredText.optional(),
  prompt: authoredText,
  points: authoredNumber.default(1),
  feedback: authoredText.optional(),
  /** The key of the lesson that teaches the question. */
  review: authoredText.optional(),
  /** A picture shown with the prompt. */
  image: authoredText.optional(),
};

/** What publishing adds to a question: ids for it and for the texts on offer. */
export interface Identified {
  id: string;
  choices: Choice[];
}

export interface Marking {
  /** The share of the points earned, from 0 to 1. Null when a person must grade the answer. */
  credit: Fraction | null;
  lines: AnswerLine[];
  /** The sum behind the credit, for types that give partial credit. */
  working?: string;
}

/** What the contract has a question of this type send, beyond what every question does. */
type OwnFields<Type extends QuestionType> = Type extends unknown ? Omit<QuestionOf<Type>, keyof Question> : never;

/** All that differs between question types. Each has a file in `types/`, and is listed in `authoredQuestion.ts`. */
export interface QuestionKind<Authored extends { type: QuestionType }> {
  /** Why the question cannot be answered rightly, each as a sentence. */
  faults(question: Authored): string[];
  /** The texts that a learner picks from, in the author's order. */
  offered?(question: Authored): string[];
  /** Texts that are shown beside the prompt but not picked. To a regrade, a question with others is another one. */
  rows?(question: Authored): string[];
  /** Which choices stay where the author put them. Left out, all are always shuffled. */
  keepsPlace?(choices: Choice[], quizShuffles: boolean): boolean[];
  /** The fields that the learner gets beside the prompt. */
  ask?(question: Authored & Identified, choices: Choice[]): OwnFields<Authored["type"]>;
  /** Why a value, which is not empty, is no answer to this question; null if it is one. */
  answerFault(question: Authored & Identified, value: AnswerValue): string | null;
  /** Marks an answer that is not blank, given as the texts picked or typed. */
  mark(question: Authored, texts: string[]): Marking;
  /** The right answer, to display. Left out for a type that a person grades. */
  key?(question: Authored): KeyLine[];
}

import type Fraction from "fraction.js";
import type { AnswerLine, AnswerValue, Outcome } from "../contracts/quizzes";
import { kindOf } from "./authoredQuestion";
import { exact, percentOf, reaches, sum, ZERO } from "./exact";
import { isBlank } from "./isBlank";
import type { KeyedQuestion } from "./quizContent";

export interface Grade {
  score: number;
  graderName: string;
  comment: string;
}

export interface Mark {
  question: KeyedQuestion;
  points: Fraction;
  earned: Fraction;
  outcome: Outcome;
  lines: AnswerLine[];
  working?: string;
  grade?: Grade;
}

export interface Score {
  marks: Mark[];
  status: "awaiting_grading" | "graded";
  total: Fraction;
  /** The points that needed no grader. */
  auto: Fraction;
  /** With the grades given so far. */
  soFar: Fraction;
  /** If every answer that waits gets full points. */
  highestPossible: Fraction;
  percent: number;
  passed: boolean | null;
}

function outcomeOf(earned: Fraction, points: Fraction): Outcome {
  if (earned.equals(points)) return "correct";
  return earned.equals(ZERO) ? "incorrect" : "partial";
}

/** The texts picked, or the text typed. */
function textsOf({ choices }: KeyedQuestion, value: AnswerValue): string[] {
  const parts = typeof value === "string" ? [value] : value;
  return choices.length === 0 ? parts : parts.map((id) => choices.find((choice) => choice.id === id)?.text ?? "");
}

export function markAnswer(question: KeyedQuestion, value: AnswerValue = "", grade?: Grade): Mark {
  const points = exact(question.points);
  if (isBlank(value)) return { question, points, earned: ZERO, outcome: "unanswered", lines: [] };

  const { credit, lines, working } = kindOf(question).mark(question, textsOf(question, value));
  const earned = credit ? points.mul(credit) : exact(grade?.score ?? 0);
  const outcome = credit || grade ? outcomeOf(earned, points) : "awaiting_grading";
  return { question, points, earned, outcome, lines, working, grade };
}

/** Answers and grades are by question id. Nothing is rounded on the way to the verdict. */
export function scoreAttempt(
  questions: KeyedQuestion[],
  passPercent: number,
  answers: ReadonlyMap<string, AnswerValue>,
  grades: ReadonlyMap<string, Grade> = new Map(),
): Score {
  const marks = questions.map((question) => markAnswer(question, answers.get(question.id), grades.get(question.id)));
  const waiting = marks.filter((mark) => mark.outcome === "awaiting_grading");
  const total = sum(marks.map((mark) => mark.points));
  const soFar = sum(marks.map((mark) => mark.earned));
  return {
    marks,
    status: waiting.length > 0 ? "awaiting_grading" : "graded",
    total,
    auto: soFar.sub(sum(marks.filter((mark) => mark.grade).map((mark) => mark.earned))),
    soFar,
    highestPossible: soFar.add(sum(waiting.map((mark) => mark.points))),
    percent: percentOf(soFar, total),
    passed: waiting.length > 0 ? null : reaches(passPercent, soFar, total),
  };
}

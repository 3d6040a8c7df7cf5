import Fraction from "fraction.js";
import type { AnswerLine, KeyLine } from "../../../contracts/quizzes";
import type { Marking } from "../../questionKind";

export function answerLine(text: string, right: boolean, feedback: string | null = null): AnswerLine {
  return { label: null, text, mark: right ? "right" : "wrong", feedback };
}

export function keyLines(texts: string[]): KeyLine[] {
  return [...new Set(texts)].map((text) => ({ label: null, text }));
}

export function allOrNothing(text: string, right: boolean, feedback: string | null): Marking {
  return { credit: new Fraction(right ? 1 : 0), lines: [answerLine(text, right, feedback)] };
}

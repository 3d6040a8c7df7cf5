import type { AnswerValue } from "../../../contracts/quizzes";

export function isLongerThan(characters: number, text: string): boolean {
  // An emoji is one character but two code units, so only a text that may be too long is counted.
  return text.length > characters && [...text].length > characters;
}

export function typedTextFault(value: AnswerValue, characters: number): string | null {
  if (typeof value !== "string") return "Expected text, not a list";
  return isLongerThan(characters, value) ? `The limit is ${characters.toLocaleString("en")} characters` : null;
}

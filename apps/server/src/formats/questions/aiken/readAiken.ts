import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { type BankEntry, quoted, type Reading, Skipped } from "../reading";
import { aikenDrafts, type Draft, isAfterword, OPTION } from "./aikenDrafts";

/** Aiken has no markup: every text stays as typed. */
export function readAiken(text: string): BankEntry[] {
  return aikenDrafts(text).map((draft) => ({
    line: draft.line,
    label: draft.prompt[0] ?? draft.options[0]?.text ?? `ANSWER: ${draft.answer}`,
    read: (reading) => question(draft, reading),
  }));
}

function question(draft: Draft, reading: Reading): AuthoredQuestion {
  const { prompt, options, answer, feedback } = draft;
  if (isAfterword(draft)) {
    throw new Skipped('It stands right under an answer. Start it with "FEEDBACK:", or put a blank line above it');
  }
  if (prompt.length === 0) throw new Skipped("No question stands above this line");
  if (options.length < 2) throw new Skipped('It needs two options or more. Start each with a letter, as in "A) Paris"');
  if (answer === undefined) throw new Skipped('It has no line such as "ANSWER: A"');
  const byLetter = new Map(options.map(({ letter, text }) => [letter.toUpperCase(), text]));
  if (byLetter.size < options.length) throw new Skipped("Two options have the same letter");
  refuseBuriedOption(options, byLetter);
  const correct = answerLetters(answer, byLetter).map((letter) => {
    const text = byLetter.get(letter);
    if (text === undefined) throw new Skipped(`Its answer, ${quoted(answer)}, is not the letter of an option`);
    return text;
  });
  if (prompt.some((line) => line.startsWith("\n")))
    reading.note("The paragraphs above its options are read as one prompt");
  const type = correct.length > 1 ? "multiple" : "single";
  const whole = { prompt: prompt.join("\n"), points: 1, options: [...byLetter.values()] };
  return { type, ...whole, correct, feedback: feedback?.trim() };
}

/** An option written "C: Rome" or "*C) Rome", or set beside another in columns, would pass for the end of that one. */
function refuseBuriedOption(options: Draft["options"], byLetter: Map<string, string>): void {
  for (const { letter, text } of options) {
    const next = String.fromCharCode(letter.charCodeAt(0) + 1);
    const labels = [...text.matchAll(/\n[*(]?([A-Za-z])(?![\p{L}\d])|(?:\t| {2})\(?([A-Za-z])[.)]/gu)];
    if (!byLetter.has(next.toUpperCase()) && labels.some(([, below, beside]) => (below ?? beside) === next)) {
      throw new Skipped(
        `Option ${letter} seems to hold option ${next}. Start that on a line of its own, with "${next})"`,
      );
    }
  }
}

/** "B", "b.", "B) Paris" or "A, C". */
function answerLetters(answer: string, options: Map<string, string>): string[] {
  const [, letter = "", text] = OPTION.exec(answer) ?? [];
  if (letter && options.get(letter.toUpperCase()) === text) return [letter.toUpperCase()];
  return [...new Set(answer.toUpperCase().split(/[\s,;.()&]+/))].filter((each) => each && each !== "AND");
}

import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { type BankEntry, quoted, type Reading, Skipped } from "./reading";

const OPTION = /^\(?([A-Z])[.)]\s*(.*)$/is;
const ANSWER = /^ANSWER\s*:\s*(.*)$/is;
const FEEDBACK = /^(?:FEEDBACK|EXPLANATION)\s*:\s*(.*)$/is;

interface Draft {
  line: number;
  /** The indent of its first line. What a later line has beyond it, as code does, is kept. */
  margin: number;
  prompt: string[];
  options: { letter: string; text: string }[];
  answer?: string;
  feedback?: string;
}

interface Line {
  number: number;
  text: string;
  indent: string;
  afterBlank: boolean;
}

/** Aiken has no markup: every text stays as typed. */
export function* readAiken(text: string): Generator<BankEntry> {
  const lines = filledLines(text);
  let draft: Draft | undefined;
  for (const [index, line] of lines.entries()) {
    const nextIsFirstOption = OPTION.exec(lines[index + 1]?.text ?? "")?.[1]?.toUpperCase() === "A";
    if (draft && startsQuestion(line, draft, nextIsFirstOption)) {
      yield entry(draft);
      draft = undefined;
    }
    draft ??= { line: line.number, margin: line.indent.length, prompt: [], options: [] };
    add(line, draft, nextIsFirstOption);
  }
  if (draft) yield entry(draft);
}

function filledLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const [index, raw] of text.split("\n").entries()) {
    const text = raw.trim();
    const indent = raw.slice(0, raw.indexOf(text));
    if (text) lines.push({ number: index + 1, text, indent, afterBlank: lines.at(-1)?.number !== index });
  }
  return lines;
}

function startsQuestion({ text, afterBlank }: Line, draft: Draft, nextIsFirstOption: boolean): boolean {
  if (draft.answer !== undefined) return draft.feedback !== undefined || !FEEDBACK.test(text);
  if (draft.options.length === 0) return false;
  if (draft.prompt.length === 0 && afterBlank) return true;
  return !OPTION.test(text) && !ANSWER.test(text) && (afterBlank || nextIsFirstOption);
}

function add({ text, indent, afterBlank }: Line, draft: Draft, nextIsFirstOption: boolean): void {
  const [, letter, option = ""] = OPTION.exec(text) ?? [];
  const last = draft.options.at(-1);
  const indented = indent.slice(draft.margin) + text;
  // "I. Heat" and "A. Lincoln wrote…" are part of the prompt while option A is still to come.
  const isOption = letter && (last || (letter.toUpperCase() === "A" && !nextIsFirstOption));
  if (draft.answer !== undefined) draft.feedback = FEEDBACK.exec(text)?.[1];
  else if (ANSWER.test(text)) draft.answer = ANSWER.exec(text)?.[1];
  else if (isOption) draft.options.push({ letter: letter.toUpperCase(), text: option });
  else if (last) last.text += `\n${text}`;
  else draft.prompt.push(afterBlank && draft.prompt.length > 0 ? `\n${indented}` : indented);
}

function entry(draft: Draft): BankEntry {
  const label = draft.prompt[0] ?? draft.options[0]?.text ?? `ANSWER: ${draft.answer}`;
  return { line: draft.line, label, read: (reading) => question(draft, reading) };
}

function question({ prompt, options, answer, feedback }: Draft, reading: Reading): AuthoredQuestion {
  if (prompt.length === 0) throw new Skipped("No question stands above this line");
  if (options.length < 2) throw new Skipped('It needs two options or more. Start each with a letter, as in "A) Paris"');
  if (answer === undefined) throw new Skipped('It has no line such as "ANSWER: A"');
  const byLetter = new Map(options.map(({ letter, text }) => [letter, text]));
  if (byLetter.size < options.length) throw new Skipped("Two options have the same letter");
  const correct = answerLetters(answer, byLetter).map((letter) => {
    const text = byLetter.get(letter);
    if (text === undefined) throw new Skipped(`Its answer, ${quoted(answer)}, is not the letter of an option`);
    return text;
  });
  if (prompt.some((line) => line.startsWith("\n")))
    reading.note("The paragraphs above its options are read as one prompt");
  const type = correct.length > 1 ? "multiple" : "single";
  return { type, prompt: prompt.join("\n"), points: 1, options: [...byLetter.values()], correct, feedback };
}

/** "B", "b.", "B) Paris" or "A, C". */
function answerLetters(answer: string, options: Map<string, string>): string[] {
  const [, letter = "", text] = OPTION.exec(answer) ?? [];
  if (letter && options.get(letter.toUpperCase()) === text) return [letter.toUpperCase()];
  return [...new Set(answer.toUpperCase().split(/[\s,;.()&]+/))].filter((each) => each && each !== "AND");
}

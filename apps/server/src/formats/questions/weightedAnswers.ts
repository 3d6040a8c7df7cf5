// GIFT and Moodle XML give each answer a weight in percent. Here the weights become a key.
import { parse } from "node:path";
import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { type Content, textAlone, textAndPicture } from "./content";
import { readable } from "./markup";
import { quoted, type Reading } from "./reading";

export interface WeightedAnswer {
  content: Content;
  weight: number;
  feedback: string;
}

type Common = "name" | "prompt" | "points" | "feedback" | "review" | "image";
/** The fields of a question that depend on its type. */
export type Answers<Each = AuthoredQuestion> = Each extends AuthoredQuestion ? Omit<Each, Common> : never;

const isFull = ({ weight }: WeightedAnswer): boolean => weight > 99.9;

/** Taken from the picture's hash, since a number in the file's order could tell the key. */
const pictureLabel = (name: string): string => `Picture ${parse(name).name.slice(-4).toUpperCase()}`;

export function choiceAnswers(answers: WeightedAnswer[], pickOne: boolean, reading: Reading): Answers {
  const typed = isAboutMarkup(answers.map(({ content }) => content));
  const options = answers.map((answer) => {
    const { text, image } = textAndPicture(typed ? { ...answer.content, format: "plain" } : answer.content, reading);
    return { ...answer, image, text: text || (image ? pictureLabel(image) : "") };
  });
  const gaining = options.filter(({ weight }) => weight > 0);
  const single = pickOne && (options.some(isFull) || gaining.length < 2);
  const right = single && options.some(isFull) ? options.filter(isFull) : gaining;

  const [gain, loss] = single ? [100, 0] : [100 / right.length, -100 / right.length];
  const rightOnes = new Set(right);
  if (options.some((option) => Math.abs(option.weight - (rightOnes.has(option) ? gain : loss)) > 0.5)) {
    reading.note(`Its own weights give way to: ${single ? "all or nothing" : "a wrong pick cancels a right one"}`);
  }
  if (single && right.length > 1)
    reading.note("Several options are marked right: learners pick one, and any of them scores");
  return {
    type: single ? "single" : "multiple",
    options: options.map(({ text }) => text),
    correct: right.map(({ text }) => text),
    optionFeedback: byText(options.map(({ text, feedback }) => [text, feedback])),
    optionImages: byText(options.map(({ text, image }) => [text, image])),
  };
}

/** Options such as <b>x</b> and <i>x</i>, or <br> alone, are the markup that the question asks about. */
function isAboutMarkup(contents: Content[]): boolean {
  if (!contents.some(({ source }) => /[<&]/.test(source))) return false;
  const shown = contents.map(readable).map(({ text, pictures }) => text + (pictures[0]?.source ?? ""));
  const byEditor = contents.every(({ source }) => /^\s*<p[\s>]/.test(source));
  return !byEditor && (shown.includes("") || new Set(shown).size < shown.length);
}

export function shortAnswers(answers: WeightedAnswer[], reading: Reading): Answers {
  const accepted: [text: string, feedback: string][] = [];
  for (const answer of answers) {
    const text = answer.content.source.trim();
    if (!isFull(answer)) {
      reading.note(`${quoted(text)} is worth ${answer.weight}% in the file; here it is a wrong answer like any other`);
      continue;
    }
    if (/(?<!\\)\*/.test(text)) reading.note(`The * in ${quoted(text)} is matched as typed, not as a wildcard`);
    accepted.push([text.replaceAll("\\*", "*"), answer.feedback]);
  }
  return {
    type: "short_answer",
    correct: [...new Set(accepted.map(([text]) => text))],
    optionFeedback: byText(accepted),
  };
}

export function trueFalseAnswers(correct: boolean, ifRight: string, ifWrong: string): Answers {
  const [onTrue, onFalse] = correct ? [ifRight, ifWrong] : [ifWrong, ifRight];
  return {
    type: "true_false",
    correct,
    optionFeedback: byText([
      ["True", onTrue],
      ["False", onFalse],
    ]),
  };
}

/** A row with nothing on its left offers a distractor. */
export function matchingAnswers(rows: { left: Content; right: string }[], reading: Reading): Answers {
  const pairs = new Map<string, { left: string; right: string }>();
  const distractors = new Set<string>();
  for (const row of rows) {
    const pair = { left: textAlone(row.left, reading), right: row.right.trim() };
    const key = JSON.stringify(pair);
    if (pairs.has(key)) reading.note(`The repeated pair ${quoted(pair.left)} is asked once`);
    if (pair.left || readable(row.left).pictures.length > 0) pairs.set(key, pair);
    else if (pair.right) distractors.add(pair.right);
  }
  return {
    type: "matching",
    pairs: [...pairs.values()],
    distractors: distractors.size > 0 ? [...distractors] : undefined,
  };
}

export function byText(entries: [text: string, value: string | undefined][]): Record<string, string> | undefined {
  const filled = entries.filter((entry): entry is [string, string] => Boolean(entry[1]));
  return filled.length > 0 ? Object.fromEntries(filled) : undefined;
}

import { z } from "zod";
import type { AnswerLine, AnswerValue, Choice, KeyLine } from "../../contracts/quizzes";
import { limits } from "../../limits";
import { authoredText, authoredTexts } from "../authoredValues";
import { optionLetters } from "../optionLetters";
import { commonFields, type Identified, type QuestionKind } from "./questionKind";

/** Maps an option's text to the feedback for picking it. */
export const optionFeedback = z.record(authoredText, authoredText).optional();

export const optionFields = {
  ...commonFields,
  options: authoredTexts,
  correct: authoredTexts.default([]),
  optionFeedback,
  /** Maps an option's text to a picture shown with it. */
  optionImages: z.record(authoredText, authoredText).optional(),
};

interface WithFeedback {
  optionFeedback?: Record<string, string>;
}

interface WithOptions extends WithFeedback {
  options: string[];
  correct: string[];
  optionImages?: Record<string, string>;
}

// Such options make sense only where the author put them.
const TRUTH = /^(true|false)\.?$/i;
const POINTS_AT_OTHERS = [
  /^(all|none|both|neither|any|either)\b.{0,30}\b(above|below|these|them|preceding|previous|others)\b/i,
  /^(todas|todos|ninguna|ninguno|nenhuma)\b.{0,30}\b(anteriores|acima)\b/i,
  /^(toutes|tous|aucune?)\b.{0,30}(ci-dessus|précédent|ces réponses)/i,
  /^(alle|keine[rs]?)\b.{0,30}\b(oben|obigen|genannten)\b/i,
];

export function quoted(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}

/** Texts that would look the same as an earlier one. */
export function repeatsIn(texts: string[]): string[] {
  const looks = texts.map((text) => text.normalize());
  return [...new Set(looks.filter((look, index) => looks.indexOf(look) < index))];
}

export function feedbackFor({ optionFeedback = {} }: WithFeedback, text: string): string | null {
  return Object.entries(optionFeedback).find(([option]) => option === text)?.[1] || null;
}

function strayFaults(field: string, byOption: object | undefined, options: string[]): string[] {
  return Object.keys(byOption ?? {})
    .filter((text) => !options.includes(text))
    .map((text) => `${field} names ${quoted(text)}, which is not one of the question's answers`);
}

export function strayFeedbackFaults(question: WithFeedback, options: string[]): string[] {
  return strayFaults("optionFeedback", question.optionFeedback, options);
}

export function answerLine(text: string, right: boolean, feedback: string | null = null): AnswerLine {
  return { label: null, text, mark: right ? "right" : "wrong", feedback };
}

export function keyLines(texts: string[]): KeyLine[] {
  return [...new Set(texts)].map((text) => ({ label: null, text }));
}

export function unknownIdFault({ choices }: Identified, ids: string[]): string | null {
  const unknown = ids.find((id) => !choices.some((choice) => choice.id === id));
  return unknown === undefined ? null : `${quoted(unknown)} is not the id of one of this question's options`;
}

export function onePickFault(question: Identified, value: AnswerValue): string | null {
  return typeof value === "string" ? unknownIdFault(question, [value]) : "Expected one option id, not a list";
}

export function askWithOptions(_question: Identified, options: Choice[]): { options: Choice[] } {
  return { options };
}

function optionFaults(question: WithOptions): string[] {
  const { options, correct } = question;
  if (options.length > limits.optionsInQuestion) {
    return [`It has ${options.length} options, and the limit is ${limits.optionsInQuestion}`];
  }
  return [
    ...(options.length < 2 ? ["It needs at least two options"] : []),
    ...(options.includes("") ? ["An option is empty"] : []),
    ...repeatsIn(options).map((text) => `The option ${quoted(text)} is there twice`),
    ...(correct.length === 0 ? ["No right answer is given"] : []),
    ...correct
      .filter((text) => !options.includes(text))
      .map((text) => `The right answer ${quoted(text)} is not among the options`),
    ...strayFeedbackFaults(question, options),
    ...strayFaults("optionImages", question.optionImages, options),
  ];
}

/** What single and multiple choice have in common. */
export const optionList: Omit<QuestionKind<WithOptions>, "answerFault" | "mark"> = {
  faults: optionFaults,
  offered: ({ options }) => options,
  keepsPlace(choices, quizShuffles) {
    const allStay = !quizShuffles || optionLetters(choices) !== null;
    return choices.map(({ text }) => allStay || TRUTH.test(text) || POINTS_AT_OTHERS.some((words) => words.test(text)));
  },
  ask: askWithOptions,
  key: ({ correct }) => keyLines(correct),
};

import Fraction from "fraction.js";
import { z } from "zod";
import { authoredBoolean } from "../authoredValues";
import {
  answerLine,
  askWithOptions,
  feedbackFor,
  keyLines,
  onePickFault,
  optionFeedback,
  strayFeedbackFaults,
} from "./picking";
import { commonFields, type QuestionKind } from "./questionKind";

export const authoredTrueFalse = z.strictObject({
  type: z.literal("true_false"),
  ...commonFields,
  // The other types take a list, so `[true]` is an easy thing to write.
  correct: z.preprocess((key) => (Array.isArray(key) && key.length === 1 ? key[0] : key), authoredBoolean),
  optionFeedback,
});

const wording = (truth: boolean): string => (truth ? "True" : "False");
const OPTIONS = [true, false].map(wording);

export const trueFalse: QuestionKind<z.infer<typeof authoredTrueFalse>> = {
  faults: (question) => strayFeedbackFaults(question, OPTIONS),
  offered: () => OPTIONS,
  keepsPlace: (choices) => choices.map(() => true),
  ask: askWithOptions,
  answerFault: onePickFault,
  mark(question, [pick = ""]) {
    const right = pick === wording(question.correct);
    return { credit: new Fraction(right ? 1 : 0), lines: [answerLine(pick, right, feedbackFor(question, pick))] };
  },
  key: ({ correct }) => keyLines([wording(correct)]),
};

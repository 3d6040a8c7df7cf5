import { z } from "zod";
import { limits } from "../limits";
import { authoredBoolean, authoredNumber, authoredText, authoredTexts } from "./authoredValues";

const common = {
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
const optionFeedback = z.record(authoredText, authoredText).optional();
const choice = { ...common, options: authoredTexts, correct: authoredTexts.default([]), optionFeedback };

/** A question as an author writes it in course.yaml, and as every bank format is read. */
export const authoredQuestion = z.discriminatedUnion("type", [
  z.strictObject({ type: z.literal("single"), ...choice }),
  z.strictObject({ type: z.literal("multiple"), ...choice }),
  z.strictObject({ type: z.literal("true_false"), ...common, correct: authoredBoolean, optionFeedback }),
  z.strictObject({
    type: z.literal("matching"),
    ...common,
    pairs: z.array(z.strictObject({ left: authoredText, right: authoredText })),
    distractors: authoredTexts.optional(),
  }),
  z.strictObject({ type: z.literal("short_answer"), ...common, correct: authoredTexts.default([]), optionFeedback }),
  z.strictObject({ type: z.literal("essay"), ...common }),
]);
export type AuthoredQuestion = z.infer<typeof authoredQuestion>;

/** Why a question cannot be answered rightly, each as a sentence. Empty for a sound question. */
export function questionFaults(question: AuthoredQuestion): string[] {
  const faults: string[] = [];
  if (question.points <= 0) faults.push("Points must be more than 0");
  if (question.type === "single" || question.type === "multiple") {
    const { options, correct } = question;
    if (options.length > limits.optionsInQuestion) return [`The limit is ${limits.optionsInQuestion} options`];
    if (new Set(options).size < options.length) faults.push("Two options are identical");
    if (correct.length === 0) faults.push("No right answer is given");
    if (correct.some((text) => !options.includes(text))) faults.push("A right answer is not among the options");
  }
  return faults;
}

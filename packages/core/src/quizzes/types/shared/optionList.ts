import { z } from "zod";
import { limits } from "../../../limits";
import { authoredText, authoredTexts } from "../../authoredValues";
import { commonFields, type QuestionKind } from "../../questionKind";
import { quoted } from "../../quoted";
import { repeatsIn, unknownOptionFaults } from "./authoringFaults";
import { keptPlaces } from "./keptPlaces";
import { keyLines } from "./marking";
import { optionFeedback } from "./optionFeedback";

export const authoredOptionList = z.strictObject({
  type: z.enum(["single", "multiple"]),
  ...commonFields,
  options: authoredTexts,
  correct: authoredTexts.default([]),
  optionFeedback,
  /** Maps an option's text to a picture shown with it. */
  optionImages: z.record(authoredText, authoredText).optional(),
});
type WithOptions = z.infer<typeof authoredOptionList>;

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
    ...unknownOptionFaults("optionFeedback", question.optionFeedback, options),
    ...unknownOptionFaults("optionImages", question.optionImages, options),
  ];
}

/** What single and multiple choice have in common. */
export const optionList: Omit<QuestionKind<WithOptions>, "answerFault" | "mark"> = {
  faults: optionFaults,
  offered: ({ options }) => options,
  keepsPlace: keptPlaces,
  ask: (_question, options) => ({ options }),
  key: ({ correct }) => keyLines(correct),
};

import { z } from "zod";
import { authoredBoolean } from "../authoredValues";
import { commonFields, type QuestionKind } from "../questionKind";
import { unknownOptionFaults } from "./shared/authoringFaults";
import { allOrNothing, keyLines } from "./shared/marking";
import { feedbackFor, optionFeedback } from "./shared/optionFeedback";
import { onePickFault } from "./shared/picks";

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
  faults: (question) => unknownOptionFaults("optionFeedback", question.optionFeedback, OPTIONS),
  offered: () => OPTIONS,
  keepsPlace: (choices) => choices.map(() => true),
  ask: (_question, options) => ({ options }),
  answerFault: onePickFault,
  mark: (question, [pick = ""]) => allOrNothing(pick, pick === wording(question.correct), feedbackFor(question, pick)),
  key: ({ correct }) => keyLines([wording(correct)]),
};

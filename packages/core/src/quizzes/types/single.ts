import Fraction from "fraction.js";
import { z } from "zod";
import { answerLine, feedbackFor, onePickFault, optionFields, optionList } from "./picking";
import type { QuestionKind } from "./questionKind";

export const authoredSingle = z.strictObject({ type: z.literal("single"), ...optionFields });

/** All or nothing. Where the author accepts several options, any one of them is right. */
export const single: QuestionKind<z.infer<typeof authoredSingle>> = {
  ...optionList,
  answerFault: onePickFault,
  mark(question, [pick = ""]) {
    const right = question.correct.includes(pick);
    return { credit: new Fraction(right ? 1 : 0), lines: [answerLine(pick, right, feedbackFor(question, pick))] };
  },
};

import { z } from "zod";
import type { QuestionKind } from "../questionKind";
import { allOrNothing } from "./shared/marking";
import { feedbackFor } from "./shared/optionFeedback";
import { authoredOptionList, optionList } from "./shared/optionList";
import { onePickFault } from "./shared/picks";

export const authoredSingle = authoredOptionList.extend({ type: z.literal("single") });

/** All or nothing. Where the author accepts several options, any one of them is right. */
export const single: QuestionKind<z.infer<typeof authoredSingle>> = {
  ...optionList,
  answerFault: onePickFault,
  mark: (question, [pick = ""]) => allOrNothing(pick, question.correct.includes(pick), feedbackFor(question, pick)),
};

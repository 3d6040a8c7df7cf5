import { z } from "zod";
import { limits } from "../../limits";
import { commonFields, type QuestionKind } from "../questionKind";
import { typedTextFault } from "./shared/typedText";

export const authoredEssay = z.strictObject({ type: z.literal("essay"), ...commonFields });

/** Earns nothing until an instructor grades it. */
export const essay: QuestionKind<z.infer<typeof authoredEssay>> = {
  faults: () => [],
  answerFault: (_question, value) => typedTextFault(value, limits.essayCharacters),
  mark: (_question, [text = ""]) => ({ credit: null, lines: [{ label: null, text, mark: null, feedback: null }] }),
};

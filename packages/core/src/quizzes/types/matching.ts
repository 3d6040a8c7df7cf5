import Fraction from "fraction.js";
import { z } from "zod";
import { limits } from "../../limits";
import { authoredText, authoredTexts } from "../authoredValues";
import { commonFields, type QuestionKind } from "../questionKind";
import { quoted } from "../quoted";
import { repeatsIn } from "./shared/authoringFaults";
import { answerLine } from "./shared/marking";
import { unknownIdFault } from "./shared/picks";

export const authoredMatching = z.strictObject({
  type: z.literal("matching"),
  ...commonFields,
  pairs: z.array(z.strictObject({ left: authoredText, right: authoredText })),
  distractors: authoredTexts.optional(),
});
type Matching = z.infer<typeof authoredMatching>;

function leftSide({ pairs }: Matching): string[] {
  return pairs.map((pair) => pair.left);
}

/** A text that two rows share is offered once. */
function rightSide({ pairs, distractors = [] }: Matching): string[] {
  return [...new Set([...pairs.map((pair) => pair.right), ...distractors])];
}

/** Each right pair earns its share. The right side is shuffled in every quiz, since its order is the key. */
export const matching: QuestionKind<Matching> = {
  faults(question) {
    const { pairs, distractors = [] } = question;
    if (pairs.length === 0) return ["It has no pairs"];
    if (Math.max(pairs.length, distractors.length) > limits.optionsInQuestion) {
      return [`The limit is ${limits.optionsInQuestion} pairs, and as many distractors`];
    }
    const sides = [leftSide(question), rightSide(question)];
    return [
      ...(sides.flat().includes("") ? ["One side of a pair, or a distractor, is empty"] : []),
      ...sides.flatMap(repeatsIn).map((text) => `${quoted(text)} is there twice`),
    ];
  },
  offered: rightSide,
  rows: leftSide,
  ask: (question, right) => ({
    left: leftSide(question).map((text, row) => ({ id: `${question.id}-${row + 1}`, text })),
    right,
  }),
  answerFault(question, value) {
    const rows = question.pairs.length;
    if (typeof value === "string" || value.length !== rows) {
      return `Expected a list of ${rows} ids, one for each left row, with "" for a blank`;
    }
    return unknownIdFault(question, value.filter(Boolean));
  },
  mark({ pairs }, texts) {
    const lines = pairs.map(({ left, right }, row) => ({
      ...answerLine(texts[row] ?? "", texts[row] === right),
      label: left,
    }));
    const right = lines.filter((line) => line.mark === "right").length;
    return { credit: new Fraction(right, pairs.length), lines, working: `${right} of ${pairs.length} pairs right` };
  },
  key: ({ pairs }) => pairs.map(({ left, right }) => ({ label: left, text: right })),
};

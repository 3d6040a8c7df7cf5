import { z } from "zod";
import { limits } from "../../limits";
import { authoredTexts } from "../authoredValues";
import { commonFields, type QuestionKind } from "../questionKind";
import { quoted } from "../quoted";
import { unknownOptionFaults } from "./shared/authoringFaults";
import { allOrNothing, keyLines } from "./shared/marking";
import { feedbackFor, optionFeedback } from "./shared/optionFeedback";
import { isLongerThan, typedTextFault } from "./shared/typedText";

export const authoredShortAnswer = z.strictObject({
  type: z.literal("short_answer"),
  ...commonFields,
  correct: authoredTexts.default([]),
  optionFeedback,
});

/** Evens out what a keyboard decides. Accents and other punctuation stay, since they carry meaning. */
function comparable(text: string): string {
  // Going through upper case folds what lower case alone leaves apart, such as ß and ss.
  const folded = text.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase().normalize("NFKC");
  return folded
    .replace(/[‘’‚‛ʼ]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/\s+/g, " ")
    .trim();
}

/** All or nothing, against any accepted answer. */
export const shortAnswer: QuestionKind<z.infer<typeof authoredShortAnswer>> = {
  faults(question) {
    const { correct } = question;
    if (correct.length === 0) return ["No right answer is given"];
    if (correct.length > limits.optionsInQuestion) return [`The limit is ${limits.optionsInQuestion} right answers`];
    return [
      ...(correct.includes("") ? ["A right answer is empty"] : []),
      ...correct
        .filter((text) => isLongerThan(limits.shortAnswerCharacters, text))
        .map((text) => `${quoted(text)} is longer than the ${limits.shortAnswerCharacters} characters one can type`),
      ...unknownOptionFaults("optionFeedback", question.optionFeedback, correct),
    ];
  },
  answerFault: (_question, value) => typedTextFault(value, limits.shortAnswerCharacters),
  mark(question, [typed = ""]) {
    const given = comparable(typed);
    const match = question.correct.find((accepted) => comparable(accepted) === given);
    if (match === undefined) return allOrNothing(typed, false, null);
    return allOrNothing(typed, true, feedbackFor(question, match));
  },
  key: ({ correct }) => keyLines(correct),
};

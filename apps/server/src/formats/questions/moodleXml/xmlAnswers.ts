import { textAlone } from "../content";
import type { TextFormat } from "../markup";
import { quoted, type Reading, Skipped, unsupported } from "../reading";
import { truthOf } from "../truthOf";
import {
  type Answers,
  choiceAnswers,
  matchingAnswers,
  shortAnswers,
  trueFalseAnswers,
  type WeightedAnswer,
} from "../weightedAnswers";
import { xmlContent } from "./xmlContent";
import { child, childrenNamed, valueOf, type XmlElement } from "./xmlQuestions";

/** Moodle fills these in by itself, and a result says as much anyway. */
const STOCK_FEEDBACK = /^Your answer is (correct|partially correct|incorrect)\.?$/;
const OUTCOME_FEEDBACK = ["correctfeedback", "partiallycorrectfeedback", "incorrectfeedback"];

export function xmlAnswers(question: XmlElement, format: TextFormat, reading: Reading): Answers {
  const text = (parent: XmlElement, name: string): string =>
    textAlone(xmlContent(child(parent, name), format), reading);
  const setting = (name: string): string => valueOf(child(question, name)).toLowerCase();
  const isOff = (name: string): boolean => ["false", "0"].includes(setting(name));
  const answers = childrenNamed(question, "answer").map((answer): WeightedAnswer => ({
    content: xmlContent(answer, format),
    weight: Number.parseFloat(answer.attributes.fraction?.replace(",", ".") ?? "") || 0,
    feedback: text(answer, "feedback"),
  }));
  const outcomeFeedback = OUTCOME_FEEDBACK.map((name) => text(question, name).replace(STOCK_FEEDBACK, ""));
  const noteOutcomeFeedback = (): void => {
    if (outcomeFeedback.some(Boolean))
      reading.note("Its feedback for a right, partly right or wrong answer is left out");
  };

  switch (question.attributes.type) {
    case "multichoice": {
      const gaining = answers.filter(({ weight }) => weight > 0);
      const pickOne = setting("single") ? !isOff("single") : gaining.length < 2;
      if (isOff("shuffleanswers")) reading.note("Its options are shuffled unless the quiz has shuffle: false");
      if (pickOne)
        return choiceAnswers(
          answers.map((answer) => withOutcome(answer, outcomeFeedback)),
          true,
          reading,
        );
      noteOutcomeFeedback();
      return choiceAnswers(answers, false, reading);
    }
    case "truefalse":
      return trueFalse(answers, reading);
    case "shortanswer":
      if (["1", "true"].includes(setting("usecase"))) reading.note("Letter case does not count here");
      return shortAnswers(answers, reading);
    case "match":
    case "matching": {
      noteOutcomeFeedback();
      const rows = childrenNamed(question, "subquestion");
      return matchingAnswers(
        rows.map((row) => ({ left: xmlContent(row, format), right: valueOf(child(row, "answer")) })),
        reading,
      );
    }
    case "essay":
      if (text(question, "graderinfo")) reading.note("Its information for graders is left out");
      if (text(question, "responsetemplate")) reading.note("Its response template is left out");
      if (Number(setting("attachments"))) reading.note("An essay takes no attachments here");
      return { type: "essay" };
    default:
      throw unsupported(question.attributes.type ?? "");
  }
}

/** With one pick, the option decides the outcome, so the outcome's feedback can go with the option's. */
function withOutcome(answer: WeightedAnswer, [ifRight, ifPartly, ifWrong]: string[]): WeightedAnswer {
  const byOutcome = answer.weight >= 100 ? ifRight : answer.weight > 0 ? ifPartly : ifWrong;
  return { ...answer, feedback: [...new Set([answer.feedback, byOutcome])].filter(Boolean).join("\n") };
}

function trueFalse(answers: WeightedAnswer[], reading: Reading): Answers {
  const [right, another] = answers.filter(({ weight }) => weight > 0);
  if (!right || another) throw new Skipped("Exactly one of true and false must be marked right");
  const word = textAlone(right.content, reading);
  let correct = truthOf(/\b(true|false)\b/i.exec(word)?.[0] ?? word);
  if (correct === undefined) {
    if (answers.length !== 2) throw new Skipped(`Its answer, ${quoted(word)}, is neither true nor false`);
    // Old exports name the two in the site's language, with true first.
    correct = right === answers[0];
    reading.note(`${quoted(word)} is read as ${correct}, by its place`);
  }
  return trueFalseAnswers(correct, right.feedback, answers.find((answer) => answer !== right)?.feedback ?? "");
}

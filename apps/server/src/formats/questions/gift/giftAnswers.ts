import { limits } from "@companion/core/limits";
import { textAlone } from "../content";
import type { TextFormat } from "../markup";
import { quoted, type Reading, Skipped, unsupported } from "../reading";
import {
  type Answers,
  choiceAnswers,
  matchingAnswers,
  shortAnswers,
  trueFalseAnswers,
  type WeightedAnswer,
} from "../weightedAnswers";
import type { GiftText } from "./giftText";

/** Not the # of an entity such as &#39; or of a colour in a style. */
const FEEDBACK = /(?<!&)#(?![0-9a-f]{6}[;"'])/i;
/** An answer is never empty, so a # at its start, as in #ff0000 or #include, is text. */
const ANSWER_FEEDBACK = new RegExp(`(?!^)${FEEDBACK.source}`, "i");
const WEIGHT = /^\s*%\s?(-?\d{1,3}(?:[.,]\d+)?)\s?%/;
/** Far more than any question has, even with HTML attributes among its answers. */
const MOST_MARKS = 10_000;
export const TRUE_FALSE = /^\s*(T|TRUE|F|FALSE)\s*(#|$)/i;

interface Marked {
  right: boolean;
  body: GiftText;
}

/** Reads what stands between a question's braces, less its general feedback. */
export function giftAnswers(block: GiftText, format: TextFormat, reading: Reading): Answers {
  const syntax = block.syntax.trim();
  const feedbackText = (part?: GiftText): string => textAlone(part?.markup(format), reading);
  if (syntax === "") return { type: "essay" };
  if (syntax.startsWith("#")) throw unsupported("numerical");
  if (TRUE_FALSE.test(syntax)) {
    const [ifWrong, ifRight] = block.cut(FEEDBACK)[1]?.cut(FEEDBACK) ?? [];
    return trueFalseAnswers(/^t/i.test(syntax), feedbackText(ifRight), feedbackText(ifWrong));
  }

  const marked = splitAtMarks(block, reading);
  const allRight = marked.every(({ right }) => right);
  if (allRight && marked.length > 1 && marked.some(({ body }) => body.syntax.includes("->"))) {
    return matchingAnswers(
      marked.map(({ body }) => {
        const [left, right] = body.cut(/->/);
        if (!right) throw new Skipped(`The pair ${quoted(body.text)} has no -> between its sides`);
        return { left: left.markup(format), right: right.text };
      }),
      reading,
    );
  }

  const answers = marked.map(({ right, body }): WeightedAnswer => {
    const [prefix = "", percent] = WEIGHT.exec(body.syntax) ?? [];
    const [answer, feedback] = body.slice(prefix.length).trimStart().cut(ANSWER_FEEDBACK);
    const weight = percent === undefined ? (right ? 100 : 0) : Number(percent.replace(",", "."));
    return { content: answer.markup(format), weight, feedback: feedbackText(feedback) };
  });
  if (allRight) return shortAnswers(answers, reading);
  return choiceAnswers(
    answers,
    marked.some(({ right }) => right),
    reading,
  );
}

/** Each = or ~ starts an answer. Authors forget to escape the = of "x = 5" and of HTML attributes, so those stay text. */
function splitAtMarks(block: GiftText, reading: Reading): Marked[] {
  const { syntax } = block;
  if (syntax.split(/[=~]/, MOST_MARKS).length === MOST_MARKS) {
    throw new Skipped(`It has thousands of answers, and the limit is ${limits.optionsInQuestion}`);
  }
  const first = syntax.search(/\S/);
  if (!/[=~]/.test(syntax.charAt(first))) {
    if (/~/.test(syntax)) throw new Skipped("Its first answer does not start with = or ~");
    return [{ right: true, body: block }];
  }
  const lineStarts = syntax.slice(first).match(/^[=~]%?/gm) ?? [];
  const onePerLine = lineStarts.length > 1 && lineStarts.some((mark) => mark !== "~");

  const starts = [...syntax.matchAll(/[=~]/g)]
    .map(({ index }) => index)
    .filter((at) => {
      const [before, after] = [syntax.charAt(at - 1), syntax.charAt(at + 1)];
      if (at === first || before === "\n") return true;
      if (syntax[at] === "~") {
        if (onePerLine && before === " ")
          reading.note("A ~ in the middle of a line starts another option. For text, write \\~");
        return true;
      }
      if (/\w/.test(before) && /["']/.test(after)) return false;
      const isText = onePerLine && !(/\s/.test(before) && /[^\s=]/.test(after));
      if (isText) reading.note("An = in the middle of a line is read as text, not as the start of a right answer");
      return !isText;
    });
  return starts.map((at, index) => ({ right: syntax[at] === "=", body: block.slice(at + 1, starts[index + 1]) }));
}

import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { textAlone, textAndPicture } from "../content";
import { type BankEntry, type Reading, Skipped, unsupported } from "../reading";
import { giftAnswers, TRUE_FALSE } from "./giftAnswers";
import { giftBlocks } from "./giftBlocks";
import type { GiftText } from "./giftText";

const GAP = "_____";

export function* readGift(text: string): Generator<BankEntry> {
  for (const { line, source } of giftBlocks(text)) {
    const [title, rest] = /^\s*::/.test(source.syntax) ? (source.cut(/::/)[1]?.cut(/::/) ?? []) : [];
    const name = (rest && title?.text.trim()) || undefined;
    const body = rest ?? source;
    yield { line, label: name ?? body.text, read: (reading) => ({ name, ...question(body, reading) }) };
  }
}

function question(body: GiftText, reading: Reading): AuthoredQuestion {
  const [open, close] = answerBraces(body.syntax);
  const before = body.slice(0, open).markup("auto");
  const after = body.slice(close + 1).text;
  const source = after.replace(/<\/\w+>/g, "").trim() ? before.source + GAP + after : before.source + after;
  const { text: prompt, image } = textAndPicture({ ...before, source }, reading);
  const [answers, general] = body.slice(open + 1, close).cut(/####/);
  const feedback = textAlone(general?.markup(before.format), reading) || undefined;
  return { prompt, image, points: 1, ...giftAnswers(answers, before.format, reading), feedback };
}

/** Where the answers are. Other braces, as in code or formulas, are part of the prompt. */
function answerBraces(syntax: string): [open: number, close: number] {
  const groups: { open: number; close: number; inside: string }[] = [];
  let depth = 0;
  let open = 0;
  for (const { 0: brace, index } of syntax.matchAll(/[{}]/g)) {
    if (brace === "{" && depth++ === 0) open = index;
    if (brace === "}" && depth > 0 && --depth === 0) {
      groups.push({ open, close: index, inside: syntax.slice(open + 1, index).trim() });
    }
  }
  if (groups.some(({ inside }) => /^\d*:[A-Z_]{2,}:/.test(inside))) throw unsupported("cloze");
  const answers = groups.filter(({ inside }) => /^[=~#]/.test(inside) || TRUE_FALSE.test(inside));
  if (answers.length > 1) {
    throw new Skipped("It has several sets of answers. Cloze is not supported; between questions, leave a blank line");
  }
  const group = answers[0] ?? (depth === 0 ? groups.at(-1) : undefined);
  if (group) return [group.open, group.close];
  if (depth > 0) throw new Skipped("A { is never closed with }");
  throw new Skipped('It has no answers in { }, and the question type "description" is not supported');
}

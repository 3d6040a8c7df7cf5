import type { TableRow } from "../../tables/readTable";
import { type BankEntry, quoted, type Reading, Skipped, unsupported } from "../reading";
import { readPoints } from "../readPoints";
import { isTruthWord, truthOf } from "../truthOf";
import { type Answers, byText, matchingAnswers } from "../weightedAnswers";
import { LETTERS, OPTION_LABELS } from "./questionColumns";
import { type Option, rightOptions } from "./rightOptions";

type Cells = TableRow<string>["cells"];

/** "Multiple choice" means one pick to some authors and several to others, so there the key decides. */
const TYPE_NAMES = [
  ["single", /^single(choice|answer|select)?$/],
  ["multiple", /^multi(ple)?(answers?|response|select)?$/],
  ["choice", /^(mcq?|multi(ple)?choice)$/],
  ["true_false", /^(tf|true(or)?false)$/],
  ["matching", /^match(ing)?$/],
  ["short_answer", /^short(answer)?$/],
  ["essay", /^essay$/],
] as const;

const listed = (cell = ""): string[] =>
  cell
    .split(/[|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

export function* readQuestionRows(rows: TableRow<string>[]): Generator<BankEntry> {
  for (const { line, cells, fault } of rows) {
    yield {
      line,
      label: cells.name || (cells.question ?? ""),
      read(reading) {
        if (fault) throw new Skipped(fault.replace(/\.$/, ""));
        return {
          name: cells.name || undefined,
          prompt: cells.question ?? "",
          image: picturePath(cells.image, reading),
          points: readPoints(cells.points),
          ...answers(cells, reading),
          feedback: cells.feedback || undefined,
          review: cells.review || undefined,
        };
      },
    };
  }
}

function picturePath(cell: string | undefined, reading: Reading): string | undefined {
  if (!cell || !/^https?:/i.test(cell)) return cell || undefined;
  reading.note(`The picture at ${quoted(cell)} is left out: web addresses are never fetched`);
  return undefined;
}

function answers(cells: Cells, reading: Reading): Answers {
  const options = optionsOf(cells);
  const key = cells.correct ?? "";
  const type = typeOf(cells.type, options, key);
  const optionFeedback = byText(options.map(({ text, feedback }) => [text, feedback]));
  if (type === "single" || type === "multiple" || type === "choice") {
    const correct = rightOptions(key, options).map(({ text }) => text);
    const several = type === "choice" ? correct.length > 1 : type === "multiple";
    return { type: several ? "multiple" : "single", options: options.map(({ text }) => text), correct, optionFeedback };
  }
  if (type === "true_false") return trueFalse(key, options);
  if (optionFeedback) reading.note("Its feedback for single options is left out");
  if (type === "matching") {
    if (key) reading.note("Its pairs are the key, so the correct cell is not read");
    return matchingAnswers(
      options
        .map(({ text }) => pair(text))
        .map(({ left, right }) => ({ left: { source: left, format: "plain" }, right })),
      reading,
    );
  }
  if (options.length > 0) reading.note("This type has no options, so they are left out");
  if (type === "essay" && key) reading.note("An essay has no key, so the correct cell is not read");
  if (type === "short_answer" && key.includes(";"))
    reading.note("The ; is part of the answer. Put | between accepted answers");
  return type === "essay" ? { type } : { type, correct: listed(key) };
}

function optionsOf(cells: Cells): Option[] {
  const inColumns = OPTION_LABELS.map((label) => ({ label, text: cells[`option ${label}`] ?? "" })).filter(
    ({ text }) => text,
  );
  const inOneCell = listed(cells.options).map((text, index) => ({ label: LETTERS[index] ?? "", text }));
  if (inColumns.length > 0 && inOneCell.length > 0) throw new Skipped("It has options both in one cell and in columns");
  return [...inColumns, ...inOneCell].map((option) => ({ ...option, feedback: cells[`feedback ${option.label}`] }));
}

function typeOf(cell: string | undefined, options: Option[], key: string): (typeof TYPE_NAMES)[number][0] {
  if (cell) {
    const named = TYPE_NAMES.find(([, names]) => names.test(cell.toLowerCase().replace(/[^a-z]/g, "")));
    if (!named) throw unsupported(cell);
    return named[0];
  }
  if (options.length > 0) return !key && options.every(({ text }) => text.includes("->")) ? "matching" : "choice";
  if (!key) throw new Skipped('It has no options and no right answer. For an essay, write "essay" under type');
  // A spreadsheet translates TRUE, and keeps the capitals. "Vrai" could be a word to type.
  const isTruth = /^(true|false)$/i.test(key) || (isTruthWord(key) && key === key.toUpperCase());
  return isTruth ? "true_false" : "short_answer";
}

function trueFalse(key: string, options: Option[]): Answers {
  const isWord = isTruthWord(key) || /^[tf]$/i.test(key);
  const word = options.length > 0 && !isWord ? (rightOptions(key, options)[0]?.text ?? "") : key;
  const correct = truthOf(word);
  if (correct === undefined) throw new Skipped(`Its answer, ${quoted(key)}, is neither true nor false`);
  const optionFeedback = byText(options.map(({ text, feedback }) => [truthOf(text) ? "True" : "False", feedback]));
  return { type: "true_false", correct, optionFeedback };
}

function pair(text: string): { left: string; right: string } {
  const arrow = /->|→/.exec(text);
  if (!arrow) throw new Skipped(`The pair ${quoted(text)} has no -> between its sides`);
  return { left: text.slice(0, arrow.index), right: text.slice(arrow.index + arrow[0].length) };
}

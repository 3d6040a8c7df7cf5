/** Not the start of an abbreviation, such as "e.g." or "A.I.". */
export const OPTION = /^\(?([A-Za-z])(?:\)|\.(?!\p{L}\.))\s*(.*)$/su;
const ANSWER = /^ANSWER\s*:\s*(.*)$/is;
const FEEDBACK = /^(?:FEEDBACK|EXPLANATION)\s*:\s*(.*)$/is;

/** The lines of one question, sorted by what they are but not yet checked. */
export interface Draft {
  line: number;
  /** The indent of its first line. What a later line has beyond it, as code does, is kept. */
  margin: number;
  /** No blank line parts it from the question before. */
  runsOn: boolean;
  prompt: string[];
  /** Each letter is in the case that it was typed in. */
  options: { letter: string; text: string }[];
  answer?: string;
  feedback?: string;
}

interface Line {
  number: number;
  text: string;
  indent: string;
  afterBlank: boolean;
}

export function aikenDrafts(text: string): Draft[] {
  const lines = filledLines(text);
  const drafts: Draft[] = [];
  for (const [index, line] of lines.entries()) {
    const nextIsFirstOption = isFirstOption(lines[index + 1]?.text ?? "");
    let draft = drafts.at(-1);
    if (!draft || startsQuestion(line, draft, nextIsFirstOption)) {
      const runsOn = draft?.answer !== undefined && !line.afterBlank;
      draft = { line: line.number, margin: line.indent.length, runsOn, prompt: [], options: [] };
      drafts.push(draft);
    }
    add(line, draft, nextIsFirstOption);
  }
  return withWholeFeedback(drafts);
}

/** Lines right under a question's end that lead to no options. */
export function isAfterword({ runsOn, options, answer }: Draft): boolean {
  return runsOn && options.length === 0 && answer === undefined;
}

function isFirstOption(text: string): boolean {
  return OPTION.exec(text)?.[1]?.toUpperCase() === "A";
}

function filledLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const [index, raw] of text.split("\n").entries()) {
    const text = raw.trim();
    const indent = raw.slice(0, raw.indexOf(text));
    if (text) lines.push({ number: index + 1, text, indent, afterBlank: lines.at(-1)?.number !== index });
  }
  return lines;
}

function startsQuestion({ text, afterBlank }: Line, draft: Draft, nextIsFirstOption: boolean): boolean {
  if (draft.answer !== undefined) return draft.feedback !== undefined || !FEEDBACK.test(text);
  if (draft.options.length === 0) return draft.runsOn && afterBlank && !isFirstOption(text);
  if (draft.prompt.length === 0 && afterBlank) return true;
  return ![OPTION, ANSWER, FEEDBACK].some((label) => label.test(text)) && (afterBlank || nextIsFirstOption);
}

function add({ text, indent, afterBlank }: Line, draft: Draft, nextIsFirstOption: boolean): void {
  const [, letter, option = ""] = OPTION.exec(text) ?? [];
  const last = draft.options.at(-1);
  const indented = indent.slice(draft.margin) + text;
  // "I. Heat" and "A. Lincoln wrote…" are part of the prompt while option A is still to come.
  const isOption = letter && (last || (isFirstOption(text) && !nextIsFirstOption));
  if (FEEDBACK.test(text) && (last || draft.answer !== undefined)) draft.feedback = FEEDBACK.exec(text)?.[1];
  else if (ANSWER.test(text)) draft.answer = ANSWER.exec(text)?.[1];
  else if (isOption) draft.options.push({ letter, text: option });
  else if (draft.feedback !== undefined) draft.feedback += `\n${text}`;
  else if (last) last.text += `\n${text}`;
  else draft.prompt.push(afterBlank && draft.prompt.length > 0 ? `\n${indented}` : indented);
}

/** Only the blank line after it shows that a line went on with the feedback, and began no prompt. */
function withWholeFeedback(drafts: Draft[]): Draft[] {
  return drafts.filter((draft, index) => {
    const before = drafts[index - 1];
    if (before?.feedback === undefined || !isAfterword(draft)) return true;
    before.feedback = [before.feedback, ...draft.prompt].join("\n");
    return false;
  });
}

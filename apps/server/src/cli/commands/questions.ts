import { limits } from "@companion/core/limits";
import { describeFinding, type Remark } from "../../formats/findings";
import type { QuestionBank } from "../../formats/questions/readQuestionBank";
import { faultOf } from "../../formats/unreadableFile";
import { UsageError } from "../../platform/errors";
import { commandGroup, localCommand, type AddCommand, type OutputOptions } from "../command";
import { encodingOption, type EncodingOptions } from "../encodingOption";
import { printResult } from "../output";
import { readNamedFile } from "../readNamedFile";

export const questionsCommand: AddCommand = (program) => {
  localCommand(commandGroup(program, "questions"), {
    usage: "check <file>",
    summary: "Show what a question bank holds, and what publishing it would skip or change",
    rules: [
      "Exits 0 for any file that it can read. Broken questions and other types, such as numerical and cloze, are skipped, and publish refuses such a bank without --skip-unsupported.",
      "Weights give way to our scoring, and short answers lose wildcards and case. HTML in GIFT and XML becomes text, with its lists, tables, link addresses, 10² and CO₂; other formats stay as typed. One embedded picture is kept for the prompt and one for each option. Other media and hints are left out with a note; categories, tags and penalties are passed over.",
      "GIFT: {=right ~wrong} is a single choice, {~%50%right ~%50%right ~wrong} a multiple choice, {T} or {F} true or false, {=left -> right = -> distractor} matching, {=answer =another} a short answer and {} an essay. # starts an option's feedback, {T#if wrong#if right} has both, and #### starts the question's. Braces in mid-sentence leave a gap. Among the answers, write \\~, \\# and \\= for those characters. A blank line ends a question, and each is worth 1 point.",
      "Aiken: the prompt, then a line for each option that starts A), A., a) or (A), then ANSWER: B, or ANSWER: A, C for a multiple choice. FEEDBACK: may follow, up to a blank line. Other text right under an answer is skipped, and so is a question whose options stand side by side or lack their ).",
      "Moodle XML: multichoice, truefalse, matching, shortanswer and essay, with their points and feedback. A file without its </quiz> may have been cut short, so that is listed as skipped.",
    ],
    example: "questions check bank.gift --json",
  })
    .addOption(encodingOption())
    .action(async (file: string, options: OutputOptions & EncodingOptions) => {
      const bank = await read(file, options);
      const { questions, skipped, notes } = bank;
      printResult(options, { questions, skipped, notes }, options.json ? "" : report(file, bank));
    });
};

async function read(file: string, { encoding }: EncodingOptions): Promise<QuestionBank> {
  const { readQuestionBank } = await import("../../formats/questions/readQuestionBank");
  try {
    return await readQuestionBank(await readNamedFile(file, limits.questionBankBytes), file, encoding);
  } catch (error) {
    throw new UsageError(describeFinding(faultOf(error, file)));
  }
}

function report(file: string, { questions, skipped, notes }: QuestionBank): string {
  const counts = new Map<string, number>();
  for (const { type } of questions) counts.set(type, (counts.get(type) ?? 0) + 1);
  const byType = [...counts].map(([type, count]) => `${count} ${type}`).join(", ");
  const lines = (kind: string, remarks: Remark[]): string[] =>
    remarks.map(({ line, reason }) => `${file}:${line}: ${kind}: ${reason}`);
  return [
    ...lines("note", notes),
    ...lines("skipped", skipped),
    `Questions: ${questions.length}${byType && ` (${byType})`}. Skipped: ${skipped.length}. Notes: ${notes.length}.`,
  ].join("\n");
}

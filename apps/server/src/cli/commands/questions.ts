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

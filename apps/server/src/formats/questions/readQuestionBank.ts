import { type AuthoredQuestion, questionFaults } from "@companion/core/quizzes/authoredQuestion";
import type { Remark } from "../findings";
import { hasHeader } from "../tables/csv";
import { isWorkbook, readTable } from "../tables/readTable";
import { declaredCodePage, readText } from "../text";
import { readAiken } from "./aiken/readAiken";
import { readGift } from "./gift/readGift";
import { readMoodleXml } from "./moodleXml/readMoodleXml";
import { type BankEntry, quoted, Reading, Skipped } from "./reading";
import { questionColumns } from "./table/questionColumns";
import { readQuestionRows } from "./table/readQuestionRows";

export interface QuestionBank {
  /** Each can be answered rightly. */
  questions: AuthoredQuestion[];
  /** Questions left out: broken ones, and types that quizzes lack. */
  skipped: Remark[];
  /** How what was kept differs from the file. */
  notes: Remark[];
  /** Embedded pictures, by the name that questions use. Any other picture name is a path beside the file. */
  pictures: Map<string, Uint8Array>;
}

/** Reads GIFT, Aiken, Moodle XML, CSV or XLSX. Many banks end in .txt, so the content tells which. */
export async function readQuestionBank(bytes: Uint8Array, fileName: string, codePage?: string): Promise<QuestionBank> {
  if (!isWorkbook(bytes)) {
    const { text, codePageNote } = readText(bytes, declaredCodePage(bytes) ?? codePage);
    if (!isTable(text, fileName)) return collect(readerFor(text, fileName)(text), codePageNote ? [codePageNote] : []);
  }
  const { rows, notes } = await readTable(bytes, questionColumns, codePage);
  return collect(readQuestionRows(rows), notes);
}

function isTable(text: string, fileName: string): boolean {
  return (
    /\.(csv|tsv|xlsx)$/i.test(fileName) || hasHeader(text, { ...questionColumns, required: ["question", "correct"] })
  );
}

function readerFor(text: string, fileName: string): (text: string) => Iterable<BankEntry> {
  if (/\.xml$/i.test(fileName) || /^\s*<(\?xml|quiz[\s>])/.test(text)) return readMoodleXml;
  const count = (sign: RegExp): number => text.match(sign)?.length ?? 0;
  const aiken = count(/^[ \t]*ANSWER[ \t]*:/gim) || count(/^[ \t]*A[.)]/gm) / 2;
  // An empty pair of braces is an essay in GIFT, but beside a key such as "ANSWER: B" it is code.
  const essays = /^[ \t]*ANSWER[ \t]*:[ \t]*[A-Z][ \t]*$/im.test(text) ? 0 : count(/\{\s*\}/g);
  return aiken > essays + count(/\{\s*(?:[=~#]|(?:T|F|TRUE|FALSE)[\s#}])/g) ? readAiken : readGift;
}

function collect(entries: Iterable<BankEntry>, fileNotes: Remark[]): QuestionBank {
  const bank: QuestionBank = { questions: [], skipped: [], notes: fileNotes, pictures: new Map() };
  for (const { line, label, read } of entries) {
    const remark = (reason: string): Remark => ({ line, reason: `${label ? `${quoted(label)}: ` : ""}${reason}.` });
    const reading = new Reading();
    try {
      const question = read(reading);
      const faults = questionFaults(question);
      if (faults.length > 0) throw new Skipped(faults.join(". "));
      bank.questions.push(question);
      for (const note of reading.notes) bank.notes.push(remark(note));
      for (const [name, picture] of reading.pictures) bank.pictures.set(name, picture);
    } catch (error) {
      if (!(error instanceof Skipped)) throw error;
      bank.skipped.push(remark(error.message));
    }
  }
  return bank;
}

import { readFile } from "node:fs/promises";
import type { PublishedFile, PublishedQuiz } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { type AuthoredQuestion, authoredQuestion, questionFaults } from "@companion/core/quizzes/authoredQuestion";
import { picturesOf, renamePictures } from "@companion/core/quizzes/pictures";
import { quizFaults, quizSettings } from "@companion/core/quizzes/quizSettings";
import { quoted } from "../questions/reading";
import { readQuestionBank } from "../questions/readQuestionBank";
import { UnreadableFile } from "../unreadableFile";
import type { Field } from "./Field";
import type { FolderReading } from "./folderReading";

type Questions = Omit<PublishedQuiz, "settings">;

/** A question, and where to say what is wrong with it. */
interface Written {
  question: AuthoredQuestion;
  fault(field: string, reason: string): void;
  /** The file that it is written in, beside which its picture lies unless that is embedded. */
  file: string;
  embedded?: ReadonlyMap<string, Uint8Array>;
}

/** The questions of a quiz lesson, inline or in a bank, with each picture's name replaced by its hash. */
export async function readQuestions(
  reading: FolderReading,
  lesson: Field,
  lessonKeys: ReadonlySet<string>,
): Promise<Questions | null> {
  const field = lesson.at("questions");
  const inline = Array.isArray(field.value);
  const faultsBefore = reading.findings.faults.length;
  const written = inline ? field.items().flatMap(readInline) : field.text() ? await readBank(reading, field) : null;
  if (!written) return null;

  if (reading.findings.faults.length === faultsBefore) {
    const draw = quizSettings.shape.draw.safeParse(lesson.at("draw").value).data ?? null;
    const faults = quizFaults({ draw }, written.length);
    for (const fault of faults) field.fault(`${fault}.`);
    if (faults.length > 0) return null;
  }

  const pictures = new Map<string, PublishedFile>();
  const questions: AuthoredQuestion[] = [];
  for (const each of written) {
    const { review } = each.question;
    if (review && !lessonKeys.has(review)) each.fault("review", `This course has no lesson "${review}" to review.`);
    const hashes = new Map<string, string>();
    for (const name of picturesOf(each.question)) {
      const picture = await readImage(reading, each, name);
      if (!picture) continue;
      pictures.set(picture.sha256, picture);
      hashes.set(name, picture.sha256);
    }
    questions.push(renamePictures(each.question, (name) => hashes.get(name) ?? name));
  }
  return { questions, pictures: [...pictures.values()] };
}

function nameOf({ name, prompt }: AuthoredQuestion): string {
  return `Question ${quoted(name || prompt)}`;
}

function readInline(field: Field): Written[] {
  const question = field.parse(authoredQuestion);
  if (!question) return [];
  for (const fault of questionFaults(question)) field.fault(`${nameOf(question)}: ${fault}.`);
  return [
    { question, file: field.file, fault: (name, reason) => field.at(name).fault(`${nameOf(question)}: ${reason}`) },
  ];
}

function readBank(
  { files, findings, skipUnsupported, encoding }: FolderReading,
  field: Field,
): Promise<Written[] | null> {
  return field.attempt(async () => {
    const { path, shownAs: file } = await files.find(field.text() ?? "", field.file, limits.questionBankBytes);
    const bank = await readQuestionBank(await readFile(path), file, encoding);
    for (const note of bank.notes) findings.notes.push({ file, ...note });
    for (const { line, reason } of bank.skipped) {
      if (skipUnsupported) findings.notes.push({ file, line, reason: `Left out: ${reason}` });
      else findings.faults.push({ file, line, reason: `${reason} Mend it, or leave it out with --skip-unsupported.` });
    }
    return bank.questions.map((question) => ({
      question,
      file,
      embedded: bank.pictures,
      fault: (_, reason) => field.fault(`${field.text()}: ${nameOf(question)}: ${reason}`),
    }));
  });
}

async function readImage(
  { files }: FolderReading,
  { file, embedded, fault }: Written,
  name: string,
): Promise<PublishedFile | null> {
  try {
    const picture = embedded?.get(name) ?? (await files.find(name, file)).path;
    return await files.addPicture(picture, name, "question");
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    fault("image", `${name}: ${error.message}`);
    return null;
  }
}

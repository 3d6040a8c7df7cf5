import type { PublishedFile, PublishedLesson } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { checkPackage } from "./checkPackage";
import { countPages } from "./countPages";
import { deadlineOf } from "./dateFields";
import type { Field } from "./Field";
import { readVideo } from "./media";
import type { FolderReading } from "./folderReading";
import { readQuestions } from "./readQuestions";
import { lessonFields } from "./schemas";

interface CourseFacts {
  lessonKeys: ReadonlySet<string>;
  timeZone: string | undefined;
}

export async function readLesson(
  reading: FolderReading,
  course: CourseFacts,
  field: Field,
): Promise<PublishedLesson | null> {
  const lesson = field.parse(lessonFields);
  const isQuiz = field.at("type").text() === "quiz";
  const questions = isQuiz ? await readQuestions(reading, field, course.lessonKeys) : null;
  if (!lesson) return null;

  const base = { key: lesson.key, title: lesson.title, after: lesson.after, durationSec: lesson.durationSec };
  const fileField = field.at("file");

  /** The lesson's file, with what `inspect` learns from it. */
  function withFile<Facts>(
    inspect: (path: string) => Promise<Facts>,
  ): Promise<(Facts & { file: PublishedFile }) | null> {
    return fileField.attempt(async () => {
      const found = await reading.files.find(fileField.text() ?? "", field.file);
      return reading.files.once(field.at("type").text() ?? "", found, async (path) => ({
        ...(await inspect(path)),
        file: await reading.files.addLessonFile(found),
      }));
    });
  }

  switch (lesson.type) {
    case "video": {
      const video = await withFile(readVideo);
      if (!video) return null;
      if (!video.playsOnEveryPhone) fileField.note(`${lesson.file} is not H.264, so some phones will not play it.`);
      noteIfOverruled(field.at("durationSec"), lesson.durationSec, video.durationSec);
      return { ...base, type: lesson.type, file: video.file, durationSec: video.durationSec };
    }
    case "pdf":
    case "document": {
      const pdf = await withFile(async (path) => ({ pageCount: await countPages(path) }));
      if (pdf) noteIfOverruled(field.at("pageCount"), lesson.pageCount, pdf.pageCount);
      return pdf && { ...base, type: lesson.type, ...pdf };
    }
    case "scorm12":
    case "scorm2004": {
      const { type } = lesson;
      const zip = await withFile((path) => checkPackage(fileField, path, type));
      return zip && { ...base, type, file: zip.file };
    }
    case "interactive": {
      if (!lesson.file === !lesson.url) {
        field.fault("An interactive lesson needs either a file (HTML or zip) or a url.");
        return null;
      }
      const page = lesson.file
        ? await withFile((path) => checkPackage(fileField, path, "interactive"))
        : { file: null };
      return page && { ...base, type: lesson.type, file: page.file, url: lesson.url };
    }
    case "quiz": {
      const { key, title, after, durationSec, type, questions: asWritten, ...settings } = lesson;
      return questions && { ...base, type, quiz: { settings, ...questions } };
    }
    case "assignment": {
      const { brief, maxFiles, maxScore, allowLate } = lesson;
      if (maxFiles > limits.filesInSubmission) {
        field.at("maxFiles").note(`A submission holds at most ${limits.filesInSubmission} files.`);
      }
      const dueAt = lesson.dueAt && deadlineOf(field.at("dueAt"), course.timeZone);
      return { ...base, type: lesson.type, assignment: { brief, dueAt, maxFiles, maxScore, allowLate } };
    }
  }
}

/** Completion is judged against the file's own length, so a stated one never wins. */
function noteIfOverruled(field: Field, stated: number | null, measured: number): void {
  if (stated !== null && stated !== measured) field.note(`The file's own figure, ${measured}, is used, not ${stated}.`);
}

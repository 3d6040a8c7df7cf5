// Reads a content folder with no server, and gives its findings as they are printed.
import { publication } from "@companion/core/contracts/publishing";
import { expect } from "vitest";
import { readContentFolder, type ReadOptions } from "../formats/content/readContentFolder";
import { describeFinding } from "../formats/findings";
import { contentFiles, inFolder, type TestContent } from "./contentFolder";

export const published = { courses: [], certificates: [], paths: [], instructors: ["dana@example.com"] };

export async function read(files: Parameters<typeof inFolder>[0], options: Partial<ReadOptions> = {}) {
  const folder = await inFolder(files, (path) => readContentFolder(path, { published, ...options }));
  if (folder.faults.length === 0) expect(publication.parse(folder.publication)).toEqual(folder.publication);
  const lessons: any[] = folder.publication.courses[0]?.modules.flatMap((module) => module.lessons) ?? [];
  return { ...folder, lessons, faults: folder.faults.map(describeFinding), notes: folder.notes.map(describeFinding) };
}

export const readData = (content: TestContent, options?: Partial<ReadOptions>) => read(contentFiles(content), options);

/** The first lesson is on line 5. */
export const courseWith = (...lessons: string[]) => ({
  "courses/c/course.yaml": `title: C\nmodules:\n  - title: M\n    lessons:\n${lessons.map((l) => `      - ${l}\n`).join("")}`,
});
export const quizWith = (...questions: string[]) =>
  courseWith(
    `key: q\n        title: Q\n        type: quiz\n        questions:\n${questions.map((q) => `          - ${q}`).join("\n")}`,
  );

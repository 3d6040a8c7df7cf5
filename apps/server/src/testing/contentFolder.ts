// Writes a content folder from data, filling in what a test does not care about.
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { stringify } from "yaml";
import { samplePage, samplePdf, sampleScorm, sampleVideo } from "./samples";

type Bytes = Uint8Array | string | Promise<Uint8Array>;
type Fields = Record<string, unknown>;

/** The fields of course.yaml. A missing title is the key, and missing content is a sample of the lesson's type. */
export interface TestLesson extends Fields {
  key: string;
  type: keyof typeof sampleFiles | "quiz" | "assignment";
  /** Bytes (for an interactive lesson, of a zip), or the name of one of the course's `files`. */
  file?: Bytes;
}

export interface TestCourse extends Fields {
  modules?: { title: string; lessons: TestLesson[] }[];
  /** Short for one module. */
  lessons?: TestLesson[];
  /** Beside course.yaml, by name: banks, covers and pictures. */
  files?: Record<string, Bytes>;
}

export interface TestContent {
  courses?: Record<string, TestCourse>;
  paths?: Fields[];
  sessions?: Fields[];
  certificates?: Fields[];
}

const sampleFiles = {
  video: { extension: "mp4", make: sampleVideo },
  pdf: { extension: "pdf", make: samplePdf },
  document: { extension: "pdf", make: samplePdf },
  interactive: { extension: "html", make: samplePage },
  scorm12: { extension: "zip", make: () => sampleScorm("1.2") },
  scorm2004: { extension: "zip", make: () => sampleScorm("2004") },
};

const sampleFields = {
  quiz: { questions: [{ type: "true_false", prompt: "The sky is blue.", correct: true }] },
  assignment: { brief: "Send us your work." },
};

export function contentFiles({ courses = {}, ...lists }: TestContent): Record<string, Bytes> {
  const folder: Record<string, Bytes> = {};
  for (const [name, entries] of Object.entries(lists)) {
    folder[`${name}.yaml`] = stringify(entries.map((entry) => ({ title: entry.key, ...entry })));
  }
  for (const [key, { lessons, modules, files, ...course }] of Object.entries(courses)) {
    const beside = { ...files };
    const written = (modules ?? [{ title: "Lessons", lessons: lessons ?? [] }]).map((module) => ({
      ...module,
      lessons: module.lessons.map((lesson) => ({ title: lesson.key, ...withContent(lesson, beside) })),
    }));
    beside["course.yaml"] = stringify({ title: key, ...course, modules: written }, { aliasDuplicateObjects: false });
    for (const [name, bytes] of Object.entries(beside)) folder[`courses/${key}/${name}`] = bytes;
  }
  return folder;
}

function withContent(lesson: TestLesson, beside: Record<string, Bytes>): Fields {
  if (lesson.type === "quiz" || lesson.type === "assignment") return { ...sampleFields[lesson.type], ...lesson };
  if (typeof lesson.file === "string" || lesson.url) return lesson;
  const { extension, make } = sampleFiles[lesson.type];
  const file = `${lesson.key}.${lesson.type === "interactive" && lesson.file ? "zip" : extension}`;
  beside[file] = lesson.file ?? make();
  return { ...lesson, file };
}

/** Runs `work` on a temporary folder that holds these files. */
export async function inFolder<Result>(
  files: Record<string, Bytes>,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), "companion-content-"));
  try {
    for (const [name, bytes] of Object.entries(files)) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), await bytes);
    }
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

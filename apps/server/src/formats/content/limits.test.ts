import { truncate } from "node:fs/promises";
import { join } from "node:path";
import { limits } from "@companion/core/limits";
import { expect, test } from "vitest";
import { inFolder } from "../../testing/contentFolder";
import { courseWith, published, read, readData } from "../../testing/readContent";
import { zipOf } from "../../testing/samples";
import { readContentFolder } from "./readContentFolder";

test.each([
  ["a.mp4", "type: video, file: a.mp4", limits.publishedFileBytes, "4 GB"],
  ["a.zip", "type: scorm12, file: a.zip", limits.publishedFileBytes, "4 GB"],
  ["a.pdf", "type: pdf, file: a.pdf", limits.publishedFileBytes, "4 GB"],
  ["a.gift", "type: quiz, questions: a.gift", limits.questionBankBytes, "50 MB"],
  ["course.yaml", "type: assignment, brief: Go", limits.contentFileBytes, "10 MB"],
])("%s is refused by its size, a byte past the limit", async (name, fields, limit, inWords) => {
  const file = `courses/c/${name}`;
  const { faults } = await inFolder(
    { [file]: "", ...courseWith(`{ key: a, title: A, ${fields} }`) },
    async (folder) => {
      await truncate(join(folder, file), limit + 1);
      return readContentFolder(folder, { published });
    },
  );
  expect(faults).toMatchObject([{ reason: expect.stringContaining(`the limit of ${inWords}`) }]);
});

const numbered = (count: number) => Array.from({ length: count }, (_, index) => `n${index}`);

test.each([
  ["options", (count: number) => ({ type: "single", options: numbered(count), correct: ["n0"] })],
  ["pairs", (count: number) => ({ type: "matching", pairs: numbered(count).map((left) => ({ left, right: left })) })],
])("a question holds 50 %s, and no more", async (_, question) => {
  async function faultsWith(count: number) {
    const questions = [{ prompt: "Which?", ...question(count) }];
    return (await readData({ courses: { c: { lessons: [{ key: "q", type: "quiz", questions }] } } })).faults;
  }
  expect(await faultsWith(50)).toEqual([]);
  expect(await faultsWith(51)).toEqual([expect.stringContaining("limit is 50")]);
});

test("a YAML file holds at most 5,000 aliases", async () => {
  const { faults } = await read({ "paths.yaml": `- &a x\n${"- *a\n".repeat(5_001)}` });
  expect(faults).toEqual(["paths.yaml:5002: A file holds at most 5000 aliases."]);
});

test.each([
  ["key", 100, (key: string) => ({ lessons: [{ key, title: "A", type: "interactive" as const }] })],
  ["title", 300, (title: string) => ({ title, lessons: [{ key: "a", type: "interactive" as const }] })],
  ["summary", 5_000, (summary: string) => ({ summary, lessons: [{ key: "a", type: "interactive" as const }] })],
])("a %s holds %i characters, and no more", async (field, most, course) => {
  const faultsWith = async (length: number) => (await readData({ courses: { c: course("x".repeat(length)) } })).faults;
  expect(await faultsWith(most)).toEqual([]);
  expect(await faultsWith(most + 1)).toEqual([
    expect.stringContaining(`${field}: Expected at most ${most} characters`),
  ]);
});

test("a manifest holds at most 20 MB", async () => {
  const file = zipOf({ "imsmanifest.xml": " ".repeat(20 * 2 ** 20 + 1) });
  const { faults } = await readData({ courses: { c: { lessons: [{ key: "a", type: "scorm12", file }] } } });
  expect(faults).toEqual([expect.stringContaining("the limit of 20 MB")]);
});

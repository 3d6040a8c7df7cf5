import { readFileSync } from "node:fs";
import path from "node:path";
import { publication } from "@companion/core/contracts/publishing";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { shippedFiles } from "../../platform/shippedFiles";
import { inFolder } from "../../testing/contentFolder";
import { damagedBytes } from "../../testing/damagedBytes";
import { readData } from "../../testing/readContent";
import { samplePdf, sampleVideo } from "../../testing/samples";
import { readStaffList } from "../staff/readStaffList";
import { readContentFolder } from "./readContentFolder";

const published = {
  courses: ["fire-safety", "welcome"].map((key) => ({ key, lessonTypes: {} })),
  certificates: [],
  paths: [],
  instructors: ["dana@example.com"],
};
const example = (file: string) => readFileSync(path.join(shippedFiles.example, file), "utf8");
const slips = fc.constantFrom(
  ...`:-#&*!|>"'[]{},?%@\t\n\0 é`,
  "",
  "null",
  "__proto__",
  "<<: ",
  "&a ",
  "*a",
  "---\n",
  "1e999",
);

/** The text, with a few stretches replaced as a slip of the hand might. */
const damaged = (text: string) =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), slips), { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce((now, [at, length, slip]) => now.slice(0, at) + slip + now.slice(at + length), text));

const readAs = (file: string, text: string) =>
  inFolder({ [file]: text }, (folder) => readContentFolder(folder, { published }));

test.each([
  [
    "courses/c/course.yaml",
    example("content/courses/giving-feedback/course.yaml").replace(/.*(cover|file|review):.*\n/g, ""),
  ],
  ["sessions.yaml", example("content/sessions.yaml").replace("giving-feedback", "fire-safety")],
  ["paths.yaml", "- key: start\n  title: Start here\n  courses: [welcome, fire-safety]\n"],
  ["certificates.yaml", example("content/certificates.yaml")],
])("a damaged %s gives faults, or something that the server will take", async (file, text) => {
  expect((await readAs(file, text)).faults).toEqual([]);
  await fc.assert(
    fc.asyncProperty(damaged(text), async (typed) => {
      const folder = await readAs(file, typed);
      if (folder.faults.length === 0) publication.parse(folder.publication);
    }),
  );
});

test("a damaged staff list gives faults or people", async () => {
  await fc.assert(
    fc.asyncProperty(damaged(example("staff.csv")), async (typed) => {
      const { faults, people } = await readStaffList(Buffer.from(typed), "staff.csv");
      expect(faults.length + people.length).toBeGreaterThan(0);
    }),
  );
});

test.each([
  ["a workbook", () => writeWorkbook(Papa.parse<string[]>(example("staff.csv").trim()).data).toBuffer()],
  ["UTF-8", () => Buffer.from(example("staff.csv"))],
  ["UTF-16", () => Buffer.from(`\uFEFF${example("staff.csv")}`, "utf16le")],
])("a staff list in %s with damaged bytes gives faults or people", async (_, save) => {
  await fc.assert(
    fc.asyncProperty(damagedBytes(await save()), async (bytes) => {
      const { faults, people } = await readStaffList(bytes, "staff");
      expect(faults.length + people.length).toBeGreaterThan(0);
    }),
  );
});

test.each([
  ["pdf", samplePdf],
  ["video", sampleVideo],
] as const)("a damaged %s gives a fault, or a lesson that the server will take", async (type, sample) => {
  await fc.assert(
    fc.asyncProperty(damagedBytes(await sample()), async (file) => {
      const { faults, lessons } = await readData({ courses: { c: { lessons: [{ key: "a", type, file }] } } });
      expect(faults.length + lessons.length).toBe(1);
    }),
    { numRuns: 50 },
  );
});

test.each([
  ["nests without end", `title: ${"[".repeat(20_000)}${"]".repeat(20_000)}`],
  ["holds itself", "title: T\nmodules: &all\n  - title: M\n    lessons: *all"],
  [
    "multiplies by aliases",
    ["a0: &a0 [x]", ...Array.from({ length: 30 }, (_, n) => `a${n + 1}: &a${n + 1} [*a${n}, *a${n}]`)].join("\n"),
  ],
])("a course.yaml that %s is refused", async (_, text) => {
  expect((await readAs("courses/c/course.yaml", text)).faults).not.toEqual([]);
});

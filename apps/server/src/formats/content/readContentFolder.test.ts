import { symlink } from "node:fs/promises";
import { join } from "node:path";
import { publication } from "@companion/core/contracts/publishing";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { contentFiles, inFolder, type TestContent } from "../../testing/contentFolder";
import { samplePdf, samplePicture, sampleScorm, sampleVideo, zipOf } from "../../testing/samples";
import { describeFinding } from "../findings";
import { readContentFolder, type ReadOptions } from "./readContentFolder";

const published = { courses: [], certificates: [], paths: [], instructors: ["dana@example.com"] };

async function read(files: Parameters<typeof inFolder>[0], options: Partial<ReadOptions> = {}) {
  const folder = await inFolder(files, (path) => readContentFolder(path, { published, ...options }));
  if (folder.faults.length === 0) expect(publication.parse(folder.publication)).toEqual(folder.publication);
  const lessons: any[] = folder.publication.courses[0]?.modules.flatMap((module) => module.lessons) ?? [];
  return { ...folder, lessons, faults: folder.faults.map(describeFinding), notes: folder.notes.map(describeFinding) };
}

const readData = (content: TestContent, options?: Partial<ReadOptions>) => read(contentFiles(content), options);

/** The first lesson is on line 5. */
const courseWith = (...lessons: string[]) => ({
  "courses/c/course.yaml": `title: C\nmodules:\n  - title: M\n    lessons:\n${lessons.map((l) => `      - ${l}\n`).join("")}`,
});
const quizWith = (...questions: string[]) =>
  courseWith(
    `key: q\n        title: Q\n        type: quiz\n        questions:\n${questions.map((q) => `          - ${q}`).join("\n")}`,
  );

describe("what is read", () => {
  test("text stays as typed", async () => {
    const { lessons } = await read(
      quizWith("{ type: single, prompt: 1e3, options: [No, 1.10, 007, null, ~], correct: [007] }"),
    );
    expect(lessons[0].quiz.questions[0]).toMatchObject({
      prompt: "1e3",
      options: ["No", "1.10", "007", "null", "~"],
      correct: ["007"],
    });
  });

  test("a quiz takes its defaults, also for fields left blank or null", async () => {
    const { lessons } = await read(
      courseWith(
        "{ key: q, title: Q, type: quiz, timeLimitSec: null, after: , questions: [{ type: essay, prompt: Why }] }",
      ),
    );
    expect(lessons[0].quiz.settings).toMatchObject({
      passPercent: 80,
      maxAttempts: 3,
      timeLimitSec: null,
      shuffle: true,
    });
    expect(lessons[0].quiz.questions[0].points).toBe(1);
  });

  test("lengths and page counts come from the files, and a file used twice is sent once", async () => {
    const lessons = [
      { key: "v", type: "video", file: sampleVideo(200) },
      { key: "p", type: "pdf", file: samplePdf(7) },
      { key: "d", type: "document", file: samplePdf(7) },
    ] as const;
    const folder = await readData({ courses: { c: { lessons: [...lessons] } } });
    expect(folder.lessons).toMatchObject([{ durationSec: 200 }, { pageCount: 7 }, { pageCount: 7 }]);
    expect(folder.files).toHaveLength(2);
  });

  test("a cover is resized for cards", async () => {
    const course = {
      cover: "big.png",
      files: { "big.png": samplePicture(4000, 2000) },
      lessons: [{ key: "q", type: "quiz" as const }],
    };
    const [cover]: any[] = (await readData({ courses: { c: course } })).files;
    expect(await sharp(cover.bytes).metadata()).toMatchObject({ width: 800, height: 400, format: "webp" });
  });

  test("dates are read in the entry's time zone, and a day is due at its end", async () => {
    const folder = await readData({
      courses: { c: { timezone: "Europe/Paris", lessons: [{ key: "a", type: "assignment", dueAt: "31 March 2027" }] } },
      sessions: [
        {
          key: "s",
          mode: "in_person",
          timezone: "Asia/Tokyo",
          startAt: "2027-03-01 09:00",
          endAt: "2027-03-01T02:00Z",
          capacity: 5,
        },
      ],
    });
    expect(folder.lessons[0].assignment.dueAt).toBe("2027-03-31T21:59:59.000Z");
    expect(folder.publication.sessions).toMatchObject([
      { startAt: "2027-03-01T00:00:00.000Z", endAt: "2027-03-01T02:00:00.000Z" },
    ]);
  });

  test("keywords may be spelt as people say them", async () => {
    const question = "{ type: True/False, prompt: Why, correct: Yes }";
    const choice =
      "{ type: Single, prompt: Which, options: [type, b], correct: b, optionFeedback: { type: Not This } }";
    const { lessons } = await read({
      ...courseWith(
        `{ key: q, title: Q, type: Quiz, showAnswers: When finished, questions: [${question}, ${choice}] }`,
        "{ key: s, title: S, type: SCORM 1.2, file: s.zip }",
      ),
      "courses/c/s.zip": sampleScorm(),
    });
    expect(lessons).toMatchObject([
      {
        quiz: {
          settings: { showAnswers: "when_finished" },
          questions: [{ type: "true_false", correct: true }, { optionFeedback: { type: "Not This" } }],
        },
      },
      { type: "scorm12" },
    ]);
  });

  test("anchors and merges may be used", async () => {
    const repeats = Array.from({ length: 150 }, (_, index) => `{ <<: *work, key: k${index} }`);
    const { lessons } = await read(courseWith("&work { key: a, title: A, type: assignment, brief: Go }", ...repeats));
    expect(lessons.at(-1)).toMatchObject({ key: "k149", assignment: { brief: "Go" } });
  });

  test("a file saved by Notepad reads the same", async () => {
    const text = courseWith("{ key: a, title: Sécurité, type: assignment, brief: Élève }")["courses/c/course.yaml"];
    const { lessons } = await read({
      "courses/c/Course.yml": Buffer.from(`\uFEFF${text.replaceAll("\n", "\r\n")}`, "utf16le"),
    });
    expect(lessons).toMatchObject([{ title: "Sécurité", assignment: { brief: "Élève" } }]);
  });
});

describe("what is refused", () => {
  test("every fault is listed at once, with its file and line", async () => {
    const { faults } = await read({
      ...courseWith(
        "{ key: a, title: A, type: video, file: gone.mp4 }",
        "{ key: a, title: B, type: slides }",
        "{ key: c, type: quiz, passPercnt: 50, maxAttempts: two, questions: [{ type: single, prompt: Who?, options: [x, y], correct: [z] }] }",
        "{ key: d, title: Stop, drop, type: assignment, brief: Go, after: nothing }",
      ),
      "paths.yaml": "- key: p\n  title: P\n  courses:\n    - c\n    - missing\n",
    });
    expect(faults).toEqual([
      expect.stringMatching(/^courses\/c\/course.yaml:5: gone.mp4: There is no such file/),
      'courses/c/course.yaml:6: An earlier lesson already has the key "a".',
      expect.stringMatching(/:6: type: Expected one of video, .*assignment, not "slides"/),
      'courses/c/course.yaml:7: "title" is missing.',
      expect.stringMatching(/:7: maxAttempts: Expected a number, not "two"/),
      expect.stringMatching(/:7: Unknown field "passPercnt". The fields here are .*passPercent/),
      expect.stringMatching(/:7: Question "Who\?": .*not among the options/),
      expect.stringMatching(/:8: after: This course has no lesson "nothing"/),
      expect.stringMatching(/:8: "drop" is not a field.*comma needs quotes/),
      expect.stringMatching(/^paths.yaml:5: There is no course "missing"/),
    ]);
  });

  test.each([
    ["title: Fire: the basics\n", /:1: This is not valid YAML.*in quotes/],
    ["title: A\ntitle: B\n", /:2: "title" is given twice/],
    ["title: A\nmodules:\n\t- title: M\n", /:3: This is not valid YAML.*[Tt]ab/],
    ["title: *bold*\n", /:1: Put "\*bold\*" in quotes/],
    ["title: !urgent\n", /:1: .*starts with !/],
    ["", /:1: Expected a set of fields/],
    ["title: A\nmodules: [{ title: Empty }]\n", /:2: A course needs at least one lesson/],
  ])("%j", async (text, fault) => {
    expect((await read({ "courses/c/course.yaml": text })).faults).toEqual([expect.stringMatching(fault)]);
  });

  test("text cut short by # is pointed out", async () => {
    const { notes } = await read(
      courseWith("key: a\n        title: Rule #1\n        type: assignment # fine\n        brief: Go"),
    );
    expect(notes).toEqual([expect.stringMatching(/:6: "#1" after "Rule" is read as a comment/)]);
  });

  test("a page that needs files beside it is pointed out", async () => {
    const page = '<a href="#top"></a><a href="https://example.com/a.pdf"></a><img src="pictures/exit.png">';
    const { notes } = await read({
      ...courseWith("{ key: a, title: A, type: interactive, file: a.html }"),
      "courses/c/a.html": page,
    });
    expect(notes).toEqual([expect.stringContaining(":5: a.html: The page names pictures/exit.png")]);
  });

  test("a prerequisite cycle", async () => {
    const lessons = [
      { key: "a", after: "c" },
      { key: "b", after: "a" },
      { key: "c", after: "b" },
      { key: "d", after: "d" },
    ];
    const { faults } = await readData({
      courses: { c: { lessons: lessons.map((lesson) => ({ ...lesson, type: "quiz" })) } },
    });
    expect(faults).toEqual([
      expect.stringContaining("a waits for c, which waits for b, which waits for a"),
      expect.stringContaining("d waits for d"),
    ]);
  });

  test("paths that lock each other, unless the published one is replaced", async () => {
    const before = {
      published: {
        ...published,
        courses: ["x", "y", "z"].map((key) => ({ key, lessonTypes: {} })),
        paths: [{ key: "old", courses: ["x", "y", "z"] }],
      },
    };
    const { faults } = await readData({ paths: [{ key: "new", courses: ["z", "x"] }] }, before);
    expect(faults).toEqual([expect.stringMatching(/^paths.yaml:3: The paths old and new lock each other/)]);
    expect((await readData({ paths: [{ key: "old", courses: ["z", "x"] }] }, before)).faults).toEqual([]);
  });

  test("a published key in another letter case, which would cost learners their progress", async () => {
    const before = { published: { ...published, courses: [{ key: "c", lessonTypes: { check: "quiz" } }] } };
    const { faults } = await readData({ courses: { c: { lessons: [{ key: "Check", type: "quiz" }] } } }, before);
    expect(faults).toEqual([expect.stringContaining('"Check" was published as "check"')]);
  });

  test("an unknown instructor or certificate", async () => {
    const course = {
      instructors: ["DANA@example.com", "eve@example.com"],
      certificate: "gold",
      lessons: [{ key: "q", type: "quiz" as const }],
    };
    expect((await readData({ courses: { c: course } })).faults).toEqual([
      expect.stringMatching(/:4: eve@example.com is not an instructor/),
      expect.stringMatching(/:5: There is no certificate "gold"/),
    ]);
  });

  test.each([
    ["document", zipOf({ "word/document.xml": "<w/>" }), "Export it as PDF"],
    ["pdf", Buffer.from("%PDF-1.7\nnothing"), "The PDF is damaged"],
    ["video", samplePdf(), "cannot be read as a video"],
    ["video", sampleVideo(200).subarray(0, 9_000), "cut short"],
    ["interactive", Buffer.alloc(0), "The file is empty"],
    ["scorm12", zipOf({ "index.html": "" }), "no imsmanifest.xml"],
    ["scorm12", sampleScorm("2004"), "type scorm2004"],
  ] as const)("a %s lesson with the wrong file", async (type, file, cause) => {
    const { faults } = await readData({ courses: { c: { lessons: [{ key: "l", type, file }] } } });
    expect(faults).toEqual([expect.stringContaining(cause)]);
  });

  test("a file outside the folder, by its path or by a link", async () => {
    const course = courseWith(
      "{ key: a, title: A, type: pdf, file: ../../../secret.pdf }",
      "{ key: b, title: B, type: pdf, file: link.pdf }",
    );
    const files = { "secret.pdf": samplePdf(), "content/courses/c/course.yaml": course["courses/c/course.yaml"] };
    const { faults } = await inFolder(files, async (folder) => {
      await symlink(join(folder, "secret.pdf"), join(folder, "content/courses/c/link.pdf"));
      return readContentFolder(join(folder, "content"), { published });
    });
    expect(faults.map(describeFinding)).toEqual(
      [5, 6].map((line) => expect.stringMatching(`:${line}: .*outside the content folder`)),
    );
  });

  test("a bank with a question that cannot be kept, unless told to skip it", async () => {
    const files = { "bank.gift": "The sky is blue.{T}\n\nWhat is pi?{#3.14:0.01}\n" };
    const content = {
      courses: { c: { files, lessons: [{ key: "q", type: "quiz" as const, questions: "bank.gift" }] } },
    };
    expect((await readData(content)).faults).toEqual([
      expect.stringMatching(/^courses\/c\/bank.gift:3: .*--skip-unsupported/),
    ]);
    const skipping = await readData(content, { skipUnsupported: true });
    expect(skipping).toMatchObject({ faults: [], notes: [expect.stringContaining("bank.gift:3: Left out")] });
    expect(skipping.lessons[0].quiz.questions).toHaveLength(1);
  });

  test("more lessons or questions than the limit", async () => {
    const lessons = Array.from({ length: 2_001 }, (_, index) => ({ key: `l${index}`, type: "assignment" as const }));
    const questions = Array.from({ length: 501 }, (_, index) => ({ type: "essay", prompt: `Q${index}` }));
    const { faults } = await readData({
      courses: { a: { lessons }, b: { lessons: [{ key: "q", type: "quiz", questions }] } },
    });
    expect(faults).toEqual([expect.stringContaining("the limit is 2000"), expect.stringContaining("the limit is 500")]);
  });

  test("a date that could be read two ways, or that has no zone", async () => {
    const session = { mode: "in_person", capacity: 5, endAt: "2027-05-01T10:00Z" };
    const sessions = [
      { key: "a", startAt: "03/04/2027 09:00 UTC" },
      { key: "b", startAt: "2027-04-03 09:00" },
      { key: "c", startAt: "2027-06-01T09:00Z" },
    ];
    expect((await readData({ sessions: sessions.map((each) => ({ ...session, ...each })) })).faults).toEqual([
      expect.stringContaining("day first or month first"),
      expect.stringContaining("names no time zone"),
      expect.stringContaining("must end after it starts"),
    ]);
  });

  test("a folder with nothing in it, and a course folder with no course.yaml", async () => {
    expect((await read({ "readme.txt": "" })).faults).toEqual([expect.stringContaining("nothing to publish")]);
    expect((await read({ "courses/c/intro.pdf": "" })).faults).toEqual(["courses/c: The folder has no course.yaml."]);
  });
});

import { symlink } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { inFolder } from "../../testing/contentFolder";
import { courseWith, published, read, readData } from "../../testing/readContent";
import { samplePdf, sampleScorm, sampleVideo, zipOf } from "../../testing/samples";
import { describeFinding } from "../findings";
import { readContentFolder } from "./readContentFolder";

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

  test.each([
    ["[1,000]", ["1,000 could be one item or two"]],
    ["[1,500]", ["1,500 could be one item or two"]],
    ["[1,2,3]", []],
    ["[100,200,300]", []],
    ["[3,5 kg, 4 kg]", ["3,5 kg could be one item or two"]],
    ["[“Stop, drop”, Roll]", ["Use straight quotes"]],
    ['["1,000", 1000, 2, “Roll”,Drop]', []],
  ])("the answers %s are not split where the author may not mean it", async (answers, causes) => {
    const questions = `[{ type: short_answer, prompt: How much?, correct: ${answers} }]`;
    const { faults } = await read(courseWith(`{ key: a, title: A, type: quiz, questions: ${questions} }`));
    expect(faults).toEqual(causes.map((cause) => expect.stringContaining(cause)));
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

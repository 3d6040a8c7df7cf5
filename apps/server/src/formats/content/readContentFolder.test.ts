import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { courseWith, quizWith, read, readData } from "../../testing/readContent";
import { samplePdf, samplePicture, sampleScorm, sampleVideo } from "../../testing/samples";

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

test("a stated length or page count gives way to the file's, with a note if they differ", async () => {
  const { lessons, notes } = await readData({
    courses: {
      c: {
        lessons: [
          { key: "a", type: "video", durationSec: 300 },
          { key: "b", type: "pdf", pageCount: 9 },
          { key: "c", type: "document", pageCount: 3 },
        ],
      },
    },
  });
  expect(lessons).toMatchObject([{ durationSec: 4 }, { pageCount: 3 }, { pageCount: 3 }]);
  expect(notes).toEqual([expect.stringContaining("4, is used, not 300"), expect.stringContaining("3, is used, not 9")]);
});

test("a virtual session may be published before its link is known", async () => {
  const when = { startAt: "2027-05-01T09:00Z", endAt: "2027-05-01T10:00Z" };
  expect(await readData({ sessions: [{ key: "s", mode: "virtual", capacity: 5, ...when }] })).toMatchObject({
    publication: { sessions: [{ meetingUrl: null }] },
    faults: [],
    notes: [expect.stringContaining("no meetingUrl")],
  });
});

test("YAML that is not Unicode has its letters shown, and a pasted code fence is named", async () => {
  const { notes } = await read({ "certificates.yaml": Buffer.from("- key: a\n  title: Diplôme", "latin1") });
  expect(notes).toEqual([expect.stringMatching(/^certificates.yaml:2: The file is not UTF-8.*gives ô\./)]);
  const { faults } = await read({ "certificates.yaml": "```yaml\n- key: a\n  title: A\n```" });
  expect(faults).toEqual([expect.stringContaining("Remove the lines that start with ```")]);
});

import { describe, expect, test } from "vitest";
import { answersTo, essay, learnerWithQuiz, publishQuizCourse, single } from "../../testing/quizzes";
import { samplePicture } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

const pairs = (...rights: string[]) => rights.map((right, row) => ({ left: `Row ${row + 1}`, right }));

describe("before submit", () => {
  const everyType = (key: string, other: string) => [
    single("One", {
      options: ["Foam", "Sand"],
      correct: [key],
      image: "SECRET.png",
      name: "SECRET name",
      feedback: "SECRET feedback",
      optionFeedback: { [key]: "SECRET praise" },
      optionImages: { Foam: "SECRET.png" },
    }),
    { type: "multiple", prompt: "Many", options: ["Foam", "Sand"], correct: [key], feedback: "SECRET" },
    { type: "true_false", prompt: "Truth", correct: key === "Foam", feedback: "SECRET" },
    { type: "matching", prompt: "Pairs", pairs: pairs(key, other), feedback: "SECRET" },
    { type: "short_answer", prompt: "Word", correct: [`SECRET ${key}`] },
    { ...essay("Why?"), feedback: "SECRET model answer" },
  ];
  const files = { "SECRET.png": samplePicture() };

  test("no byte of any reply holds the key or the feedback", async () => {
    const { ana, course } = await learnerWithQuiz(
      server,
      { questions: everyType("Foam", "Sand"), showAnswers: "always" },
      { files },
    );
    const attempt = await ana.start();
    const { imageUrls } = await ana.intro();
    const paths = [
      "/catalog",
      "/enrollments",
      "/notifications",
      "/grading",
      `/courses/${course.id}`,
      `/lessons/${attempt.lessonId}`,
      `/quizzes/${ana.quizId}`,
      `/attempts/${attempt.id}`,
      `/attempts/${attempt.id}/practice`,
      ...imageUrls,
    ];
    const replies = [
      await ana.person.send("POST", `/quizzes/${ana.quizId}/attempts`),
      await ana.save(attempt, 1, { One: "Foam", Truth: true }),
      await ana.save(attempt, 2, { Word: "x".repeat(501) }),
      await ana.person.send("POST", `/attempts/${attempt.id}/practice`, answersTo(attempt, { One: "Foam" })[0]),
      ...(await Promise.all(paths.map((path) => ana.person.send("GET", path)))),
    ];
    expect(replies.at(-1)!.headers.get("content-type")).toMatch(/^image\//);
    const sent = replies.map(({ headers, text }) => JSON.stringify([...headers]) + text).join();
    expect(sent).not.toMatch(/SECRET|correct|feedback|"pairs"|matchPairs|outcome/);
    expect(JSON.stringify(await ana.submit(attempt))).toContain("SECRET model answer");
  });

  test("the questions, ids and addresses included, are the same whichever answers are right", async () => {
    const settings = { shuffle: false, showAnswers: "never" };
    const { ana, company } = await learnerWithQuiz(
      server,
      { ...settings, questions: everyType("Foam", "Sand") },
      { files },
    );
    const asked = async () => {
      const attempt = await ana.start();
      await ana.submit(attempt);
      for (const question of attempt.questions)
        if ("right" in question) question.right.sort((a, b) => a.id.localeCompare(b.id));
      return attempt.questions;
    };
    const first = await asked();
    await publishQuizCourse(company, { ...settings, questions: everyType("Sand", "Foam") }, { files });
    expect(await asked()).toEqual(first);
  });

  test("order tells nothing: the key, though written first, turns up in every place", async () => {
    const questions = Array.from({ length: 100 }, (_, index) => [
      single(`One ${index}`),
      { type: "matching", prompt: `Pairs ${index}`, pairs: pairs("Right", "Wrong", "Other") },
    ]).flat();
    const { ana } = await learnerWithQuiz(server, { questions });
    const places = (await ana.start()).questions.map(
      ({ type, options, right }: any) => `${type} ${(options ?? right).findIndex(({ text }: any) => text === "Right")}`,
    );
    expect(new Set(places).size).toBe(6);
  });
});

describe("the result", () => {
  const fire = {
    type: "multiple",
    prompt: "Fire",
    points: 3,
    review: "intro",
    feedback: "Think of the triangle.",
    options: ["Heat", "Fuel", "Oxygen", "Water"],
    correct: ["Heat", "Fuel", "Oxygen"],
    optionFeedback: { Water: "It puts fires out.", Oxygen: "Not picked, so not shown." },
  };
  const questions = [
    fire,
    { type: "matching", prompt: "Pairs", pairs: pairs("Foam", "Sand") },
    single("One"),
    essay("Why?"),
  ];
  const said = { Fire: ["Heat", "Fuel", "Water"], Pairs: ["Foam", null], One: "Right" };
  const learnerWith = (showAnswers: string) => {
    const quiz = { key: "check", type: "quiz", questions, shuffle: false, showAnswers };
    return learnerWithQuiz(server, {}, { lessons: [{ key: "intro", title: "Why it matters", type: "pdf" }, quiz] });
  };

  test("always gives points, outcome and feedback, but holds back all that tells the key", async () => {
    const { ana, course } = await learnerWith("when_passed");
    const result = await ana.take(said);
    expect(result.questions[0]).toMatchObject({
      outcome: "partial",
      earned: 1,
      feedback: "Think of the triangle.",
      rightAnswer: null,
      working: null,
      review: { lessonId: course.lessons.intro, title: "Why it matters" },
      answer: [{ text: "Heat", feedback: null }, { text: "Fuel" }, { text: "Water", feedback: "It puts fires out." }],
    });
    expect(JSON.stringify(result)).not.toMatch(/Oxygen|Sand|Not picked|"mark":"/);
    expect(result.practiceCount).toBe(0);
    expect((await ana.person.send("GET", `/attempts/${result.id}/practice`)).body.code).toBe("answers_hidden");
  });

  test("shows right answers as text, with marks and the sum behind partial credit", async () => {
    const result = await (await learnerWith("always")).ana.take(said);
    expect(result.questions).toMatchObject([
      {
        answer: [{ mark: "right" }, { mark: "right" }, { mark: "wrong" }],
        rightAnswer: [{ text: "Heat" }, { text: "Fuel" }, { text: "Oxygen" }],
        working: "2 right − 1 wrong, of 3",
      },
      {
        answer: [
          { label: "Row 1", text: "Foam", mark: "right" },
          { label: "Row 2", text: "", mark: "wrong" },
        ],
        rightAnswer: [{ text: "Foam" }, { label: "Row 2", text: "Sand" }],
        working: "1 of 2 pairs right",
      },
      { outcome: "correct" },
      { outcome: "unanswered", rightAnswer: null },
    ]);
    expect(JSON.stringify(result)).not.toContain('"correct":');
  });

  test("leads to practice of what was missed, which uses no attempt and changes no score", async () => {
    const { ana } = await learnerWith("always");
    const result = await ana.take(said);
    const path = `/attempts/${result.id}/practice`;
    const practice = await ana.person.get(path);
    expect(practice.questions).toMatchObject([{ prompt: "Fire" }, { prompt: "Pairs" }]);
    expect(result.practiceCount).toBe(2);

    const [answer] = answersTo(practice, { Fire: fire.correct });
    expect(await ana.person.post(path, answer)).toMatchObject({ outcome: "correct", earned: 3 });
    expect((await ana.person.send("POST", path, { ...answer, value: "x" })).status).toBe(400);
    expect((await ana.person.send("POST", path, { questionId: result.questions[2]!.id, value: "" })).status).toBe(400);
    expect(await ana.show(result)).toEqual(result);
  });

  test("is no crib: it hides the right answers again while a later attempt is open", async () => {
    const { ana } = await learnerWith("always");
    const result = await ana.take(said);
    await ana.start();
    expect(await ana.show(result)).toMatchObject({ rightAnswers: "after_open_attempt", practiceCount: 0 });
    expect(JSON.stringify(await ana.show(result))).not.toContain("Oxygen");
    expect((await ana.person.send("GET", `/attempts/${result.id}/practice`)).status).toBe(403);
  });
});

test.each([
  ["when_passed", [false, false], true],
  ["when_finished", [false, true], true],
  ["always", [true, true], true],
  ["never", [false, false], false],
])("with showAnswers: %s, two fails show the answers %j and a pass %s", async (showAnswers, afterFails, afterPass) => {
  const quiz = { questions: [single("One")], maxAttempts: 2, showAnswers };
  const shows = async (taker: { take(said: object): Promise<any> }, One: string) =>
    (await taker.take({ One })).questions[0].rightAnswer !== null;
  const { ana } = await learnerWithQuiz(server, quiz);
  expect([await shows(ana, "Wrong"), await shows(ana, "Wrong")]).toEqual(afterFails);
  expect(await shows((await learnerWithQuiz(server, quiz)).ana, "Right")).toBe(afterPass);
});

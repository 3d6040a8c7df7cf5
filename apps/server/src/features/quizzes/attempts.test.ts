import { describe, expect, test } from "vitest";
import { signIn } from "../../testing/company";
import {
  answersTo,
  essay,
  learnerWithQuiz,
  publishQuizCourse,
  quizTaker,
  QuizTaker,
  single,
} from "../../testing/quizzes";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const two = { questions: [single("One"), single("Two")] };
const allRight = { One: "Right", Two: "Right" };
const twenty = <Result>(call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: 20 }, (_, index) => call(index)));

test("the intro gives the quiz's figures, and the defaults where the author gave none", async () => {
  const { ana } = await learnerWithQuiz(server, {
    questions: [single("One", { points: 0.1 }), single("Two", { points: 0.2 })],
  });
  expect(await ana.intro()).toMatchObject({
    title: "Knowledge check",
    questionCount: 2,
    total: 0.3,
    timeLimitSec: null,
    passPercent: 80,
    shuffle: true,
    maxAttempts: 3,
    attemptsUsed: 0,
    attemptsLeft: 3,
    bestPercent: null,
    attempts: [],
  });
});

test("a pass completes the lesson and unlocks the next, and a fail does neither", async () => {
  const lessons = [
    { key: "check", type: "quiz", ...two },
    { key: "next", type: "quiz", after: "check" },
  ];
  const { ana, course } = await learnerWithQuiz(server, {}, { lessons });
  const next = (await ana.person.get(`/courses/${course.id}`)).modules[0].lessons[1].quizId;
  const startNext = async () => (await ana.person.send("POST", `/quizzes/${next}/attempts`)).body;

  const attempt = await ana.start();
  expect(await ana.card()).toMatchObject({ status: "in_progress", percent: 0 });
  expect(await ana.submit(attempt, { One: "Right" })).toMatchObject({ percent: 50, passed: false, pointsShort: 0.6 });
  expect(await startNext()).toMatchObject({ code: "locked" });
  expect((await ana.person.send("GET", `/quizzes/${next}`)).status).toBe(403);

  expect(await ana.take(allRight)).toMatchObject({ passed: true, previousPercent: 50, pointsShort: null });
  expect(await ana.card()).toMatchObject({ percent: 50 });
  expect(await startNext()).toMatchObject({ status: "in_progress" });
});

test("an attempt counts from its start, and resumes on another phone as it was", async () => {
  const questions = ["One", "Two", "Three", "Four", "Five"].map((prompt) => single(prompt));
  const { ana } = await learnerWithQuiz(server, { questions, maxAttempts: 1, timeLimitSec: 600, draw: 4 });
  const attempt = await ana.start();
  const { id, prompt } = attempt.questions[0]!;
  await ana.save(attempt, 1, { [prompt]: "Wrong" }, { flagged: [id] });

  const otherPhone = new QuizTaker(await signIn(server, ana.person.email), ana.quizId);
  expect(await otherPhone.intro()).toMatchObject({ attemptsUsed: 1, attemptsLeft: 0, openAttemptId: attempt.id });
  const resumed = { ...attempt, answers: answersTo(attempt, { [prompt]: "Wrong" }), flagged: [id] };
  expect(await otherPhone.start()).toEqual({ ...resumed, serverTime: expect.any(String) });
  expect(await otherPhone.show(attempt)).toEqual({ ...resumed, serverTime: expect.any(String) });
  expect(await otherPhone.submit(attempt)).toMatchObject({
    total: 4,
    questions: attempt.questions.map(({ id }) => ({ id })),
  });
});

test("at the limit a start is refused, and the learner is told whom to ask", async () => {
  const company = await server.company();
  const dana = await company.addPerson({ name: "Dana", role: "instructor" });
  const republish = (maxAttempts: number) =>
    publishQuizCourse(company, { ...two, maxAttempts }, { instructors: [dana.email] });
  const ana = await quizTaker(await company.addPerson(), (await republish(2)).id);
  const startAgain = () => ana.person.send("POST", `/quizzes/${ana.quizId}/attempts`);

  expect(await ana.take()).toMatchObject({ attemptsLeft: 1, contacts: [] });
  expect(await ana.take()).toMatchObject({ attemptsLeft: 0, contacts: [{ name: "Dana", email: dana.email }] });
  expect(await startAgain()).toMatchObject({
    status: 409,
    body: { code: "no_attempts_left", message: "No attempts left" },
  });
  expect(await ana.card()).toMatchObject({ standing: "out_of_attempts" });

  await republish(3);
  expect(await ana.card()).toMatchObject({ standing: null });
  await republish(1);
  expect(await ana.card()).toMatchObject({ standing: "out_of_attempts" });
  expect((await startAgain()).status).toBe(409);
});

test("twenty racing starts make one attempt, and twenty racing submits one result", async () => {
  const { ana, company } = await learnerWithQuiz(server, { questions: [single("One"), essay("Why?")] });
  const starts = await twenty(() => ana.start());
  expect(new Set(starts.map(({ id, questions }) => JSON.stringify([id, questions]))).size).toBe(1);

  const results = await twenty((index) =>
    ana.submit(starts[0]!, { One: index % 2 ? "Right" : "Wrong", "Why?": `${index}` }),
  );
  expect(new Set(results.map((result) => JSON.stringify({ ...result, lateAnswers: null }))).size).toBe(1);
  // Each brought another essay, so all but the first are told that theirs did not count.
  expect(results.filter(({ lateAnswers }) => !lateAnswers)).toHaveLength(1);
  expect(await ana.intro()).toMatchObject({ attemptsUsed: 1 });
  expect(await (await company.addPerson({ role: "instructor" })).get("/grading")).toMatchObject({ waitingCount: 1 });
});

describe("saving", () => {
  test("racing saves all arrive, and a delayed one overwrites nothing newer", async () => {
    const prompts = Array.from({ length: 20 }, (_, index) => `Q${index}`);
    const { ana } = await learnerWithQuiz(server, { questions: prompts.map((prompt) => single(prompt)) });
    const attempt = await ana.start();
    await twenty((index) => ana.save(attempt, 10 + index, { [`Q${index}`]: "Right" }));
    expect((await ana.save(attempt, 9, { Q0: "Wrong" })).status).toBe(200);
    expect(await ana.person.post(`/attempts/${attempt.id}/submit`)).toMatchObject({ percent: 100 });
  });

  test("an answer can be taken back, and nothing changes after submit", async () => {
    const { ana } = await learnerWithQuiz(server, two);
    const attempt = await ana.start();
    await ana.save(attempt, 1, allRight);
    await ana.save(attempt, 2, {}, { answers: [{ questionId: attempt.questions[0]!.id, value: "" }] });
    const result = await ana.submit(attempt);
    expect(result.questions.map(({ outcome }) => outcome)).toEqual(["unanswered", "correct"]);
    expect(await ana.save(attempt, 3, allRight)).toMatchObject({ status: 409, body: { code: "attempt_closed" } });
    expect(await ana.submit(attempt, allRight)).toEqual({ ...result, lateAnswers: true });
  });

  test("a faulty answer gets a 400 that says why, and leaves the saved answers alone", async () => {
    const pairs = ["A", "B"].map((left) => ({ left, right: left.toLowerCase() }));
    const questions = [
      single("One"),
      single("Many", { type: "multiple" }),
      { type: "matching", prompt: "Pairs", pairs },
      { type: "short_answer", prompt: "Word", correct: "word" },
      essay("Why?"),
    ];
    const { ana } = await learnerWithQuiz(server, { questions, shuffle: false });
    const attempt = await ana.start();
    const atTheLimit = { One: "Right", Word: "😀".repeat(500), "Why?": "x".repeat(20_000) };
    expect((await ana.save(attempt, 1, atTheLimit)).status).toBe(200);

    const [one, many, matching, word, why] = attempt.questions as any[];
    const faults: [string, unknown, string][] = [
      ["nonsense", "x", "questionId: “nonsense” is not the id of a question"],
      [one.id, many.options[0].id, "is not the id of one of this question's options"],
      [one.id, [one.options[0].id], "Expected one option id"],
      [one.id, true, "Expected text or a list of ids"],
      [many.id, many.options[0].id, "Expected a list of option ids"],
      [many.id, ["nonsense"], "“nonsense” is not the id"],
      [many.id, Array(51).fill(many.options[0].id), "The limit is 50 picks"],
      [matching.id, [matching.right[0].id], "Expected a list of 2 ids"],
      [matching.id, [matching.left[0].id, ""], "is not the id"],
      [word.id, ["word"], "Expected text"],
      [word.id, "x".repeat(501), "The limit is 500 characters"],
      [why.id, "x".repeat(20_001), "The limit is 20,000 characters"],
    ];
    for (const [questionId, value, reason] of faults) {
      const answers = [...answersTo(attempt, { One: "Wrong" }), { questionId, value }];
      const refusal = { status: 400, body: { message: expect.stringMatching(`^answers\\.1\\..*${reason}`) } };
      expect(await ana.save(attempt, 2, {}, { answers })).toMatchObject(refusal);
      expect(await ana.person.send("POST", `/attempts/${attempt.id}/submit`, { answers })).toMatchObject(refusal);
    }
    expect((await ana.save(attempt, 2, {}, { flagged: ["nonsense"] })).body.message).toMatch(/^flagged: /);
    expect(await ana.show(attempt)).toMatchObject({ status: "in_progress", answers: answersTo(attempt, atTheLimit) });
  });
});

describe("the best attempt", () => {
  test("counts, and a later, worse one takes nothing away", async () => {
    const { ana, course } = await learnerWithQuiz(server, { ...two, passPercent: 50, showAnswers: "never" });
    await ana.take({ One: "Right" });
    expect(await ana.take(allRight)).toMatchObject({ counts: true, bestPercent: 100 });
    expect(await ana.take()).toMatchObject({ passed: false, quizPassed: true, bestPercent: 100, contacts: [] });
    const [lesson] = (await ana.person.get(`/courses/${course.id}`)).modules[0].lessons;
    expect(lesson).toMatchObject({ status: "completed", bestPercent: 100, standing: null });
  });

  test("is not raised by a retake after a pass that showed the answers", async () => {
    const { ana } = await learnerWithQuiz(server, { ...two, passPercent: 50 });
    await ana.take({ One: "Right" });
    expect(await ana.intro()).toMatchObject({ retakeCounts: false });
    expect(await ana.take(allRight)).toMatchObject({ percent: 100, counts: false, bestPercent: 50 });
  });
});

test("republishing changes neither a result nor an open attempt", async () => {
  const { ana, company } = await learnerWithQuiz(server, two);
  const result = await ana.take({ One: "Right" });
  const open = await ana.start();
  await publishQuizCourse(company, { questions: [single("One", { correct: ["Wrong"] })], passPercent: 0 });

  expect(await ana.show(result)).toMatchObject({ percent: 50, passed: false, questions: result.questions });
  expect(await ana.submit(open, { One: "Right" })).toMatchObject({ total: 2, percent: 50, passed: false });
  expect(await ana.take({ One: "Wrong" })).toMatchObject({ total: 1, percent: 100 });
});

test("an attempt is its learner's alone, and a quiz is for those on its course", async () => {
  const { ana, company, course } = await learnerWithQuiz(server, two);
  const { id } = await ana.start();
  const classmate = (await quizTaker(await company.addPerson(), course.id)).person;
  const calls = [
    ["GET", `/attempts/${id}`],
    ["PUT", `/attempts/${id}/answers`, { deviceId: "phone", revision: 1, answers: [] }],
    ["POST", `/attempts/${id}/submit`],
    ["GET", `/attempts/${id}/practice`],
  ] as const;
  for (const [method, path, body] of calls) expect((await classmate.send(method, path, body)).status).toBe(404);
  for (const outsider of [await company.addPerson(), await (await server.company()).addPerson()]) {
    expect((await outsider.send("GET", `/quizzes/${ana.quizId}`)).status).toBe(404);
    expect((await outsider.send("POST", `/quizzes/${ana.quizId}/attempts`)).status).toBe(404);
  }
});

test("answers submitted after another phone's submit are reported, but a save that its submit overtook is not", async () => {
  const { ana } = await learnerWithQuiz(server, { questions: [single("One"), single("Two")] });
  const attempt = await ana.start();
  await ana.submit(attempt, { One: "Right" });
  expect(await ana.save(attempt, 1, { One: "Wrong" })).toMatchObject({ status: 409 });
  expect(await ana.submit(attempt, { One: "Right" })).toMatchObject({ percent: 50, lateAnswers: false });
  expect(await ana.submit(attempt, { Two: "Right" })).toMatchObject({ percent: 50, lateAnswers: true });
});

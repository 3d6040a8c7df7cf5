import { expect, test } from "vitest";
import { learnerWithQuiz, single } from "../../testing/quizzes";
import { resultsToldTo } from "../../testing/records";
import { startTestServer } from "../../testing/testServer";
import { expireAttempts } from "./expireAttempts";

const server = await startTestServer();
const SECOND = 1000;

async function halfAnswered() {
  const world = await learnerWithQuiz(server, {
    questions: [single("One"), single("Two")],
    timeLimitSec: 600,
    passPercent: 50,
  });
  const attempt = await world.ana.start();
  await world.ana.save(attempt, 1, { One: "Right" });
  return { ...world, attempt };
}

test("the server sets the deadline by its own clock", async () => {
  server.travel(3600 * SECOND);
  const { attempt } = await halfAnswered();
  expect(Date.parse(attempt.deadlineAt!) - Date.parse(attempt.serverTime)).toBe(600 * SECOND);
  expect(Date.parse(attempt.serverTime)).toBeGreaterThan(Date.now() + 3500 * SECOND);
});

test("answers up to 30 seconds late count", async () => {
  const { ana, attempt } = await halfAnswered();
  server.travel(620 * SECOND);
  await server.sweep(expireAttempts.name);
  expect(await ana.submit(attempt, { Two: "Right" })).toMatchObject({
    percent: 100,
    timedOut: true,
    lateAnswers: false,
    submittedAt: attempt.deadlineAt,
  });
});

test("an expired attempt is scored from its saved answers with no app running, and the learner is told once", async () => {
  const { ana, attempt } = await halfAnswered();
  server.travel(631 * SECOND);
  await server.sweep(expireAttempts.name);
  expect(await ana.card()).toMatchObject({ status: "completed", completedAt: attempt.deadlineAt });

  await server.sweep(expireAttempts.name);
  expect(await ana.submit(attempt, { One: "Right" })).toMatchObject({
    percent: 50,
    timedOut: true,
    lateAnswers: false,
  });
  expect(await resultsToldTo(ana.person)).toMatchObject([
    { title: "Time ran out: Knowledge check", body: "You scored 50% and passed.", deepLink: `/attempts/${attempt.id}` },
  ]);
});

test("answers submitted too late do not count, and the result says so", async () => {
  const { ana, attempt } = await halfAnswered();
  server.travel(631 * SECOND);
  expect(await ana.submit(attempt, { Two: "Right" })).toMatchObject({ percent: 50, lateAnswers: true });
});

test("answers saved too late are refused, and the result says so", async () => {
  const { ana, attempt } = await halfAnswered();
  server.travel(631 * SECOND);
  expect(await ana.save(attempt, 2, { Two: "Right" })).toMatchObject({ status: 409, body: { code: "attempt_closed" } });
  expect(await ana.show(attempt)).toMatchObject({ status: "graded", percent: 50, lateAnswers: true });
});

test("a delayed save that was overtaken, by the submit at the deadline or by a newer save, is no late answer", async () => {
  const [submitted, expired] = [await halfAnswered(), await halfAnswered()];
  async function afterDelayedSave({ ana, attempt }: typeof expired) {
    expect((await ana.save(attempt, 2, { Two: "Wrong" })).status).toBe(409);
    return ana.show(attempt);
  }
  await expired.ana.save(expired.attempt, 3, { Two: "Right" });
  server.travel(601 * SECOND);
  await submitted.ana.submit(submitted.attempt, { Two: "Right" });

  expect(await afterDelayedSave(submitted)).toMatchObject({ percent: 100, timedOut: true, lateAnswers: false });
  server.travel(30 * SECOND);
  expect(await afterDelayedSave(expired)).toMatchObject({ percent: 100, timedOut: true, lateAnswers: false });
});

test("an expired attempt is not resumed, even before the sweep has come by", async () => {
  const { ana } = await halfAnswered();
  server.travel(631 * SECOND);
  expect(await ana.start()).toMatchObject({ number: 2, answers: [] });
  expect((await ana.intro()).attempts).toMatchObject([{ status: "graded", percent: 50 }, { status: "in_progress" }]);
});

test("extra time moves an open attempt's deadline and lengthens later ones, once", async () => {
  const { ana, attempt, company } = await halfAnswered();
  const request = { course: "safety", quiz: "check", email: ana.person.email, minutes: 5 };
  expect(await company.admin.post("/quizzes/extra-time", request)).toMatchObject({ changed: true });
  expect(await company.admin.post("/quizzes/extra-time", request)).toMatchObject({ changed: false });

  server.travel(800 * SECOND);
  const { deadlineAt } = (await ana.save(attempt, 2, { Two: "Right" })).body;
  expect(Date.parse(deadlineAt) - Date.parse(attempt.startedAt)).toBe(900 * SECOND);
  expect(await ana.submit(attempt)).toMatchObject({ percent: 100, timedOut: false });
  expect(await ana.intro()).toMatchObject({ timeLimitSec: 900, extraTimeSec: 300 });
  const next = await ana.start();
  expect(Date.parse(next.deadlineAt!) - Date.parse(next.startedAt)).toBe(900 * SECOND);
});

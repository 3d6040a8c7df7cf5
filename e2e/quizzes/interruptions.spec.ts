import { PASSWORD, type Company, type Person } from "@companion/server/testing/company";
import { samplePdf } from "@companion/server/testing/samples";
import type { App } from "../support/App";
import { expect, test } from "../support/test";
import { answerField, assignQuiz, expectSaved, flag, heading, option, pick, questions } from "./takingQuizzes";

const timer = (app: App) => app.page.getByRole("timer");
const optionOrder = (app: App) =>
  app.page.getByRole("checkbox").evaluateAll((options) => options.map((each) => each.ariaLabel));

async function startShortAnswer(app: App, company: Company, learner: Person) {
  const { intro } = await assignQuiz(company, learner, { questions: [questions.shortAnswer] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(answerField(app)).toBeVisible();
  return intro;
}

async function expectSavedButNotSubmitted(app: App) {
  await expectSaved(app);
  await expect(app.text("The quiz is not submitted yet")).toBeVisible();
  await expect(app.text("Connection needed")).toBeHidden();
}

test("an attempt resumes after a kill, on another phone and after a 401", async ({ app, newApp, company, learner }) => {
  const quiz = { shuffle: true, maxAttempts: 1, timeLimitSec: 1200, questions: [questions.multiple] };
  const { intro } = await assignQuiz(company, learner, quiz);
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Heat");
  await flag(app).click();
  await expectSaved(app);
  const order = await optionOrder(app);

  async function expectAsLeft(phone: App) {
    await expect(option(phone, "Heat")).toBeChecked();
    await expect(flag(phone)).toBeChecked();
    await expect(timer(phone)).toContainText(/(19|20):\d\d/);
    expect(await optionOrder(phone)).toEqual(order);
  }

  await app.cutOffServer();
  await app.page.reload();
  await expectAsLeft(app);
  await app.goOnline();

  const other = await newApp();
  await other.page.clock.setFixedTime(Date.now() + 3 * 3_600_000);
  await other.signIn(learner, intro);
  await other.tap("Resume attempt");
  await expectAsLeft(other);
  await other.page.close();

  app.expectErrors(/status of 401|WebSocket/);
  await app.goOffline();
  await pick(app, "Fuel");
  await learner.post("/auth/logout");
  await app.goOnline();
  await expect(app.text("Session expired")).toBeVisible();
  await app.typeSignIn(learner.email, PASSWORD);
  await expect(app.button("Sign in")).toBeHidden();
  await app.open(intro);
  await app.tap("Resume attempt");
  await expectAsLeft(app);
  await expect(option(app, "Fuel")).toBeChecked();
  await expectSaved(app);
});

test("a dropped connection loses nothing, and leaving asks first", async ({ app, company, learner }) => {
  const intro = await startShortAnswer(app, company, learner);
  await app.goOffline();
  await answerField(app).fill("Assembly point");
  await expect(app.text("Connection needed")).toBeVisible();
  await app.tap("Submit");
  await expect(app.text("The quiz is not submitted yet")).toBeVisible();

  await app.tap("Close");
  await app.tap("Stay");
  await app.goOnline();
  await expectSavedButNotSubmitted(app);
  const { openAttemptId } = await learner.get(intro);
  expect((await learner.get(`/attempts/${openAttemptId}`)).answers).toMatchObject([{ value: "Assembly point" }]);

  await app.tap("Close");
  await app.tap("Leave");
  await app.tap("Resume attempt");
  await app.tap("Submit");
  await expect(heading(app, "Passed")).toBeVisible();
});

test("a save that gets through ends a failed submit's call for a connection", async ({ app, company, learner }) => {
  await startShortAnswer(app, company, learner);
  await app.cutOffServer();
  await answerField(app).fill("Assembly point");
  await app.tap("Submit");
  await expect(app.text(/^Connection needed$/)).toBeVisible();

  app.reachServer();
  await expectSavedButNotSubmitted(app);
  await app.tap("Submit");
  await expect(heading(app, "Passed")).toBeVisible();
});

test("answers left unsent when another phone submits are reported", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [questions.single] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(option(app, "Reception")).toBeVisible();
  await app.goOffline();
  await pick(app, "The fire service");
  const { openAttemptId } = await learner.get(intro);
  await learner.post(`/attempts/${openAttemptId}/submit`, {});

  app.expectErrors(/status of 409/);
  await app.goOnline();
  await expect(app.text("Some answers arrived after the attempt had ended")).toBeVisible();
  await expect(app.text("0 of 1 point")).toBeVisible();
});

test("at zero the quiz submits itself, with what is being typed", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, {
    timeLimitSec: 6,
    questions: [questions.shortAnswer, questions.single],
  });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await answerField(app).fill("muster point");

  await expect(app.text("Time ran out")).toBeVisible({ timeout: 20_000 });
  await expect(app.text("1 of 2 points")).toBeVisible();
});

test("a quiz that pending progress unlocks can be started at once", async ({ app, company, learner }) => {
  const lessons = [
    { key: "intro", title: "Why it matters", type: "pdf" as const, file: samplePdf(1) },
    { key: "check", title: "Knowledge check", type: "quiz" as const, after: "intro", questions: [questions.single] },
  ];
  const { courseId } = await assignQuiz(company, learner, {}, { lessons });
  app.expectErrors(/status of (403|503)/);
  let isQuizAskedFor = false;
  app.page.on("request", (request) => (isQuizAskedFor ||= request.url().includes("/quizzes/")));
  await app.page.route("**/progress", (route) => (isQuizAskedFor ? route.fallback() : route.fulfill({ status: 503 })));
  await app.signIn(learner, `/courses/${courseId}`);
  await app.tap(/^Why it matters,/);
  await app.tap("Next lesson: Knowledge check");

  await app.tap("Start");
  await expect(option(app, "Reception")).toBeVisible();
});

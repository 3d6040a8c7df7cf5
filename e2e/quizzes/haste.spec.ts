import { expect, test } from "../support/test";
import { assignQuiz, heading, pick, questions } from "./takingQuizzes";

const { single, trueFalse } = questions;

test("a double tap neither submits, nor uses an attempt, nor skips feedback", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { showAnswers: "always", questions: [single, trueFalse] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Reception");
  await app.tap("Next");
  await pick(app, "True");
  await app.tap("Back");

  await app.doubleTap(app.button("Next"), app.button("Submit"));
  await app.doubleTap(app.button("Submit"), app.button("Try again (2 left)"));
  await app.tap("Practise what I missed");
  expect(await learner.get(intro)).toMatchObject({ attemptsUsed: 1 });

  await pick(app, "The fire service");
  await app.doubleTap(app.button("Check"), app.button("Next"));
  await expect(app.text("1 / 1")).toBeVisible();
});

test("a double tap neither closes the dialog that it opened, nor picks what lay under it", async ({
  app,
  company,
  learner,
}) => {
  const options = [..."ABCDEFGH"].map((letter) => `Exit ${letter}`);
  const { intro } = await assignQuiz(company, learner, {
    questions: [{ ...trueFalse, type: "single", options, correct: ["Exit A"] }],
  });
  await app.signIn(learner, intro);
  await app.tap("Start");

  await app.doubleTap(app.button("Submit"), heading(app, "Submit now?"));
  await app.doubleTap(app.button("Keep going"), app.page.locator("body:not(:has([role=dialog]))"));
  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);

  await app.tap("Submit");
  await expect(heading(app, "Submit now?")).toBeVisible();
  await app.page.mouse.click(195, 100);
  await expect(heading(app, "Submit now?")).toBeHidden();
});

test("a submit calls off the save that it overtakes", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [single] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await app.holdNext("**/answers");
  await Promise.all([app.page.waitForRequest("**/answers"), pick(app, "The fire service")]);

  const [calledOff] = await Promise.all([
    app.page.waitForEvent("requestfailed", { timeout: 15_000 }),
    app.tap("Submit"),
  ]);
  expect(calledOff.url()).toMatch(/answers$/);
  await expect(heading(app, "Passed")).toBeVisible();
});

test("someone who leaves during a slow start is told, and not pulled back", async ({ app, company, learner }) => {
  const { courseId } = await assignQuiz(company, learner, { questions: [single] });
  await app.signIn(learner, `/courses/${courseId}`);
  await app.tap(/^Knowledge check,/);
  const release = await app.holdNext("**/attempts");
  await Promise.all([app.page.waitForRequest("**/attempts"), app.tap("Start")]);
  await app.tap("Back");
  release();

  await expect(app.text("Your attempt has started.")).toBeVisible();
  await expect(app.page).toHaveURL(new RegExp(`/courses/${courseId}$`));
});

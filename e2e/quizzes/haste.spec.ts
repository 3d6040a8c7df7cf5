import type { App } from "../support/App";
import { expect, test } from "../support/test";
import { assignQuiz, heading, pick, questions } from "./takingQuizzes";

const { single, trueFalse } = questions;

/** Two taps on one spot. The page makes the second as `next` is drawn there, so no delay of the test's can save it. */
async function doubleTap(app: App, name: string, next: string) {
  await app.button(name).click({ trial: true });
  await app.button(name).evaluate(async (first, label) => {
    const { right, top } = first.getBoundingClientRect();
    const tap = () =>
      document.elementFromPoint(right - 20, top + 20)!.dispatchEvent(new MouseEvent("click", { bubbles: true }));
    await new Promise<void>((resolve) => {
      new MutationObserver((_, watcher) => {
        if (!document.querySelector(`[aria-label="${label}"]`)) return;
        watcher.disconnect();
        tap();
        resolve();
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
      tap();
    });
  }, next);
  // It comes to take presses only if it has not been pressed away.
  await app.button(next).click({ trial: true });
}

test("a double tap neither submits, nor uses an attempt, nor skips feedback", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { showAnswers: "always", questions: [single, trueFalse] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Reception");
  await app.tap("Next");
  await pick(app, "True");
  await app.tap("Back");

  await doubleTap(app, "Next", "Submit");
  await expect(heading(app, "2 of 2")).toBeVisible();
  await doubleTap(app, "Submit", "Try again (2 left)");
  expect(await learner.get(intro)).toMatchObject({ attemptsUsed: 1 });

  await app.tap("Practise what I missed");
  await pick(app, "The fire service");
  await doubleTap(app, "Check", "Next");
  await expect(app.text("1 / 1")).toBeVisible();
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

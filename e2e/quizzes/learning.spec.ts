import type { Locator } from "@playwright/test";
import type { App } from "../support/App";
import { expect, test } from "../support/test";
import { answerField, assignQuiz, flag, heading, option, pick, questions } from "./takingQuizzes";

async function tabTo({ page }: App, control: Locator, key?: string) {
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < 25 && !(await control.evaluate((node) => node === document.activeElement)); tabs++) {
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

test("all six types can be answered by keyboard alone", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: Object.values(questions) });
  const press = (name: string | RegExp) => tabTo(app, app.button(name), "Enter");
  const choose = (name: string) => tabTo(app, option(app, name), "Space");
  async function write(text: string) {
    await tabTo(app, answerField(app));
    await app.page.keyboard.type(text);
  }

  await app.signIn(learner, intro);
  await press("Start");
  await tabTo(app, flag(app), "Space");
  await choose("The fire service");
  await press("Next");
  for (const name of ["Heat", "Fuel", "Oxygen"]) await choose(name);
  await press("Next");
  await choose("False");
  await press("Next");
  await press(/^Paper:/);
  await choose("Water");
  await press("Next");
  await write("assembly point");
  await press("Next");
  await write("By the stairs.");
  await press("Submit");
  await expect(heading(app, "1 partly answered · 1 flagged")).toBeVisible();
  await app.expectAccessible();
  await press("Question 4, partly answered");
  await press(/^Cooking oil:/);
  await choose("Wet chemical");
  await press("All questions");
  await press("Submit quiz");
  await expect(app.page.getByRole("dialog", { name: "Submit now?" }).locator(":focus")).toBeVisible();
  await press("Submit anyway");

  await expect(app.text("8 of 12 points so far")).toBeVisible();
  await app.expectAccessible();
});

test("a result explains itself, keeps the key until a pass, and leads to practice and the next lesson", async ({
  app,
  company,
  learner,
}) => {
  const { intro } = await assignQuiz(company, learner, {
    passPercent: 70,
    questions: [questions.single, questions.multiple],
  });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Reception");
  await app.tap("Next");
  await pick(app, "Heat", "Fuel");
  await app.tap("Submit");

  await expect(app.text("0.8 points short of the 70% pass mark.")).toBeVisible();
  await expect(app.text("Reception would only have to call them for you.")).toBeVisible();
  await expect(app.text("Right answers show once you pass.")).toBeVisible();
  await expect(app.text("The fire service")).toHaveCount(0);
  await expect(app.button("Practise what I missed")).toHaveCount(0);

  await app.tap("Try again (2 left)");
  await pick(app, "The fire service");
  await app.tap("Next");
  await pick(app, "Heat", "Fuel");
  await app.tap("Submit");
  await expect(app.text("Up from 50%")).toBeVisible();
  await pick(app, "Missed, 1");
  await expect(app.text("2 right − 0 wrong, of 3")).toBeVisible();
  await expect(app.text("Oxygen")).toBeVisible();
  await expect(heading(app, /Who do you call/)).toBeHidden();

  await app.tap("Practise what I missed");
  await pick(app, "Heat", "Fuel", "Oxygen");
  await app.tap("Check");
  await expect(app.page.locator("div:focus")).toContainText("3 / 3");
  await app.tap("Finish");
  await expect(heading(app, "1 of 1 right")).toBeVisible();
  await app.tap("Done");
  expect(await learner.get(intro)).toMatchObject({ attemptsUsed: 2, bestPercent: 75 });

  await app.tap("Next lesson: The exit plan");
  await expect(heading(app, "The exit plan")).toBeVisible();
});

test("practice asks before it drops an answer that has not been checked", async ({ app, company, learner }) => {
  const quiz = { passPercent: 50, questions: [questions.single, questions.shortAnswer] };
  const { intro } = await assignQuiz(company, learner, quiz);
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "The fire service");
  await app.tap("Next");
  await answerField(app).fill("car park");
  await app.tap("Submit");
  await app.tap("Practise what I missed");
  await answerField(app).fill("muster point");

  await app.tap("Close");
  await expect(heading(app, "Discard your answer?")).toBeVisible();
  await app.tap("Stay");
  await expect(answerField(app)).toHaveValue("muster point");
  await app.tap("Close");
  await app.tap("Discard");

  await app.tap("Practise what I missed");
  await answerField(app).fill("muster point");
  await app.tap("Check");
  await expect(app.text("1 / 1")).toBeVisible();
  await app.tap("Close");
  await expect(heading(app, "Passed")).toBeVisible();
});

test("a turned page starts at its top, with nothing of the last one", async ({ app, company, learner }) => {
  const options = Array.from({ length: 20 }, (_, at) => `Exit ${at + 1}`);
  const long = (prompt: string) => ({ type: "single", prompt, options, correct: "Exit 1" });
  const typed = (prompt: string) => ({ ...questions.shortAnswer, prompt });
  const quiz = { questions: [long("By day?"), long("By night?"), typed("Where?"), typed("And then?")] };
  const { intro } = await assignQuiz(company, learner, quiz);
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Exit 20");
  await app.tap("Next");
  await expect(heading(app, "By night?")).toBeInViewport();
  await expect(app.page.locator(":focus")).toHaveText("By night?");
  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);

  await app.tap("Next");
  await answerField(app).pressSequentially("car park");
  await app.tap("Next");
  await answerField(app).press("ControlOrMeta+z");
  await expect(answerField(app)).toHaveValue("");
});

test("the overview of a long quiz opens at the current question", async ({ app, company, learner }) => {
  const options = ["Heat", "Fuel", "Both A and B"];
  const many = Array.from({ length: 150 }, (_, at) => ({ type: "single", prompt: `Q${at}`, options, correct: "Heat" }));
  const { intro } = await assignQuiz(company, learner, { shuffle: true, questions: many });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(app.page.getByRole("radio")).toHaveText(["A. Heat", "B. Fuel", "C. Both A and B"]);
  await app.tap("All questions");
  await pick(app, "101–125");
  await app.tap("Question 120, unanswered");
  await pick(app, "A. Heat");
  await app.tap("All questions");
  await expect(app.text("1 answered · 149 unanswered")).toBeVisible();
  await expect(app.button("Question 120, answered, current")).toBeInViewport({ ratio: 1 });
  await expect(option(app, "101–125")).toBeInViewport({ ratio: 1 });

  await app.tap("Submit quiz");
  await pick(app, "127–150");
  await app.tap("Question 150, unanswered");
  await expect(heading(app, "150 of 150")).toBeVisible();
});

import { setAssignment, upload } from "@companion/server/testing/assignments";
import { samplePicture } from "@companion/server/testing/samples";
import {
  answerField,
  assignQuiz,
  expectSaved,
  flag,
  heading,
  match,
  option,
  pick,
  questions,
} from "../quizzes/takingQuizzes";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

const { single, multiple, trueFalse, matching, shortAnswer, essay } = questions;
const ESSAY =
  "Out of the office, left past the kitchen and down the east stairs. If smoke blocks them, the west stairs by the lifts.";

for (const width of [390, 320]) {
  scene.describe(`${width} wide`, () => {
    scene.use({ viewport: { width, height: width === 320 ? 568 : 844 } });
    scene.slow();

    scene("taking a quiz", async ({ app, company, learner, shoot: shootAs }) => {
      const shoot = (name: string) => shootAs(`${width}-${name}`);
      const pictured = { ...trueFalse, image: "lift.png" };
      const quiz = {
        timeLimitSec: 600,
        passPercent: 70,
        questions: [single, multiple, pictured, matching, shortAnswer],
      };
      const { intro } = await assignQuiz(company, learner, quiz, { files: { "lift.png": samplePicture() } });
      await app.signIn(learner, intro);
      await expect(app.button("Start")).toBeVisible();
      await shoot("01-intro");

      await app.tap("Start");
      await pick(app, "Reception");
      await flag(app).click();
      await expectSaved(app);
      await shoot("02-single");
      await app.tap("Next");
      await pick(app, "Heat", "Fuel");
      await shoot("03-multiple");
      await app.tap("Next");
      await shoot("04-true-false");
      await app.tap("Next");
      await match(app, { Paper: "Water" });
      await shoot("05-matching");
      await app.tap(/^Paper:/);
      await shoot("06-matching-choice");
      await pick(app, "Water");
      await app.tap("Next");
      await app.goOffline();
      await answerField(app).fill("car park");
      await shoot("07-short-answer-offline");
      await app.goOnline();
      await app.tap("All questions");
      await shoot("08-overview");
      await app.tap("Submit quiz");
      await shoot("09-submit-check");
      await app.tap("Submit anyway");
      await expect(heading(app, "Not passed")).toBeVisible();
      await shoot("10-not-passed");
      await app.tap("Close");
      await expect(app.button("Start attempt 2")).toBeVisible();
      await shoot("11-intro-after-attempt");

      await app.tap("Start attempt 2");
      for (const picks of [["The fire service"], ["Heat", "Fuel", "Oxygen", "Smoke"], ["False"]]) {
        await pick(app, ...picks);
        await app.tap("Next");
      }
      await match(app, { Paper: "Water", "Cooking oil": "Sand" });
      await app.tap("Next");
      await answerField(app).fill("Assembly point");
      await app.tap("Submit");
      await expect(app.button(/^Next lesson/)).toBeVisible();
      await shoot("12-passed");
      await pick(app, "Missed, 2");
      await app.text("2 / 3").evaluate((node) => node.scrollIntoView());
      await shoot("13-right-answers");

      await app.tap("Practise what I missed");
      await pick(app, "Heat", "Fuel", "Oxygen");
      await shoot("14-practice");
      await app.tap("Check");
      await expect(app.button("Next")).toBeVisible();
      await shoot("15-practice-marked");
      await app.tap("Next");
      await app.tap("Show the answer");
      await app.tap("Finish");
      await shoot("16-practice-over");
    });

    scene("an essay and its grading", async ({ app, company, learner, shoot: shootAs }) => {
      const shoot = (name: string) => shootAs(`${width}-${name}`);
      const dana = await company.addPerson({ name: "Dana Reyes", role: "instructor" });
      const quiz = { maxAttempts: 1, timeLimitSec: 280, questions: [essay, multiple] };
      const { intro } = await assignQuiz(company, learner, quiz, { instructors: [dana.email] });
      await app.signIn(learner, intro);
      await app.tap("Start");
      await answerField(app).fill(ESSAY);
      await shoot("17-essay");
      await app.tap("Next");
      await pick(app, "Heat", "Fuel", "Oxygen");
      await app.tap("Submit");
      await expect(heading(app, "Awaiting grading")).toBeVisible();
      await shoot("18-awaiting-grading");

      await app.signIn(dana, "/grading");
      await expect(app.button(/Ana Silva/)).toBeVisible();
      await shoot("19-queue");
      await app.tap(/Ana Silva/);
      await app.page.getByLabel("Score out of 4").fill("2");
      await app.page.getByLabel("Feedback").fill("Never head for the lifts.");
      await shoot("20-grade");
      await app.tap("Save and next");
      await expect(app.text("Nothing to grade")).toBeVisible();
      await app.tap("Grade saved");
      await shoot("21-queue-empty");

      await app.signIn(learner, intro);
      await app.tap("Start");
      await expect(app.text("No attempts left")).toBeVisible();
      await shoot("22-no-attempts-left");
      await app.tap(/^Attempt 1/);
      await expect(heading(app, "Not passed")).toBeVisible();
      await shoot("23-graded");
    });
  });
}

scene(
  "large text, pictures as options, many questions and time running out",
  async ({ app, company, learner, shoot }) => {
    scene.slow();
    const files = { "red.png": samplePicture(90, 90, "#cf2718"), "green.png": samplePicture(160, 90, "#0b7f58") };
    const signs = {
      type: "single",
      prompt: "Which sign marks the way out?",
      options: ["The square one", "The wide one"],
      correct: ["The wide one"],
      optionImages: { "The square one": "red.png", "The wide one": "green.png" },
    };
    const more = Array.from({ length: 99 }, (_, index) => ({ ...trueFalse, prompt: `Statement ${index + 1}` }));
    const quiz = { timeLimitSec: 30, showAnswers: "always", questions: [signs, ...more] };
    const { intro } = await assignQuiz(company, learner, quiz, { files });
    await enlargeText(app.page);
    await app.signIn(learner, intro);
    await expect(app.button("Start")).toBeVisible();
    await shoot("large-1-intro");
    await app.tap("Start");
    await pick(app, "The square one");
    await shoot("large-2-picture-options");
    await app.tap("All questions");
    await shoot("large-3-overview");
    await app.goOffline();
    await expect(heading(app, "Time is up")).toBeVisible({ timeout: 40_000 });
    await shoot("large-4-time-is-up");
    await app.goOnline();
    await expect(app.text("Time ran out")).toBeVisible();
    await shoot("large-5-timed-out");
    await app.text("You chose").evaluate((node) => node.scrollIntoView());
    await shoot("large-6-right-answer");
  },
);

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  scene(`a long quiz, ${viewport.width} wide`, async ({ app, company, learner, shoot }) => {
    const many = Array.from({ length: 110 }, (_, index) => ({ ...trueFalse, prompt: `Statement ${index + 1}` }));
    const { intro } = await assignQuiz(company, learner, { questions: many });
    await app.page.setViewportSize(viewport);
    await app.signIn(learner, intro);
    await app.tap("Start");
    await app.tap("All questions");
    await pick(app, "76–100");
    await app.tap("Question 88, unanswered");
    await pick(app, "True");
    await flag(app).click();
    await app.tap("All questions");
    await expect(option(app, "76–100")).toBeInViewport({ ratio: 1 });
    await shoot(`${viewport.width}-24-long-overview`);
    await app.tap("Submit quiz");
    await shoot(`${viewport.width}-25-long-submit-check`);
  });
}

scene("grading an assignment", async ({ app, company, learner, shoot }) => {
  const dana = await company.addPerson({ name: "Dana Reyes", role: "instructor" });
  const path = await setAssignment(company, learner, { brief: "Draw your way out.", maxScore: 20 });
  const names = ["Exit plan for the second floor, east wing (final).pdf", "stairwell.jpg"];
  await learner.put(`${path}/submission`, { files: await Promise.all(names.map((name) => upload(learner, name))) });
  await learner.post(`${path}/submit`);

  await app.signIn(dana, "/grading");
  await app.tap(/Ana Silva/);
  await app.page.getByLabel("Score out of 20").fill("25");
  await app.tap("Save and next");
  await expect(app.page.getByRole("alert")).toBeVisible();
  await shoot("grade-assignment");

  await app.open("/grading");
  await app.page.getByRole("radio", { name: "Graded" }).click();
  await expect(app.text("Nothing graded yet")).toBeVisible();
  await shoot("graded-empty");
  const [{ id }] = (await dana.get("/grading")).items;
  await dana.post(`/grading/${id}/grade`, { score: 17.5, feedback: "A clear route." });
  await app.open("/grading");
  await app.page.getByRole("radio", { name: "Graded" }).click();
  await expect(app.button(/Ana Silva/)).toBeVisible();
  await shoot("graded");
});

scene("full marks", async ({ app, company, learner, shoot }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [single] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "The fire service");
  await app.tap("Submit");
  await expect(heading(app, "Passed")).toBeVisible();
  await shoot("full-marks");
  const { attempts } = await learner.get(intro);
  await app.open(`/attempts/${attempts[0].id}/practice`);
  await expect(app.text(/^Nothing to practi/)).toBeVisible();
  await shoot("practice-empty");
});

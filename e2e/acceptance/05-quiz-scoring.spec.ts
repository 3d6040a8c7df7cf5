import { answerField, assignQuiz, heading, match, pick, questions } from "../quizzes/takingQuizzes";
import { expect, test } from "../support/test";

test("Quiz scoring: the auto score shows at once, and an instructor's grade makes it final", async ({
  app,
  newApp,
  company,
  learner,
}) => {
  const { intro } = await assignQuiz(company, learner, {
    questions: [questions.single, questions.matching, questions.essay],
  });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "The fire service");
  await app.tap("Next");
  await match(app, { Paper: "Water", "Cooking oil": "Wet chemical" });
  await app.tap("Next");
  await answerField(app).fill("Down the east stairs.");
  await app.tap("Submit");

  await expect(heading(app, "Awaiting grading")).toBeVisible();
  await expect(app.text("3 of 7 points so far")).toBeVisible();
  await expect(app.text("between 42% and 100%")).toBeVisible();
  await expect(app.text("Call first, then tell reception.")).toBeVisible();

  const grader = await newApp();
  await grader.signIn(await company.addPerson({ name: "Dana Reyes", role: "instructor" }), "/grading");
  await grader.tap(/Ana Silva/);
  await expect(grader.text("Describe your way out.")).toBeVisible();
  await expect(grader.text("Down the east stairs.")).toBeVisible();
  await grader.page.getByLabel("Score out of 4").fill("5");
  await grader.tap("Save and next");
  await expect(grader.text("Give a score from 0 to 4")).toBeVisible();
  await grader.page.getByLabel("Score out of 4").fill("3,5");
  await grader.page.getByLabel("Feedback").fill("Name the west exit too.");
  await grader.tap("Save and next");
  await expect(grader.text("Nothing to grade")).toBeVisible();

  await expect(heading(app, "Passed")).toBeVisible();
  await expect(app.text("6.5 of 7 points")).toBeVisible();
  await expect(app.text("Name the west exit too.")).toBeAttached();
  await expect(app.button("Next lesson: The exit plan")).toBeVisible();
});

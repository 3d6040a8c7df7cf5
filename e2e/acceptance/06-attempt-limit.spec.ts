import { assignQuiz, heading, pick, questions } from "../quizzes/takingQuizzes";
import { expect, test } from "../support/test";

test("Attempt limit: with both attempts used, Start is refused with No attempts left", async ({
  app,
  company,
  learner,
}) => {
  const { email } = await company.addPerson({ name: "Dana Reyes", role: "instructor" });
  const { intro } = await assignQuiz(
    company,
    learner,
    { maxAttempts: 2, questions: [questions.single] },
    { instructors: [email] },
  );
  await app.signIn(learner, intro);
  for (const start of ["Start", "Try again (1 left)"]) {
    await app.tap(start);
    await pick(app, "Reception");
    await app.tap("Submit");
    await expect(heading(app, "Not passed")).toBeVisible();
  }
  await expect(app.text(`ask Dana Reyes (${email})`)).toBeVisible();
  await app.tap("Close");

  await expect(app.text("2 attempts used")).toBeVisible();
  await app.tap("Start");
  await expect(app.page.getByRole("alert")).toContainText("No attempts left");
  await expect(learner.post(`${intro}/attempts`)).rejects.toThrow("No attempts left");
  expect((await learner.get(intro)).attemptsUsed).toBe(2);
});

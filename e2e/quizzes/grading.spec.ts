import { expect, test } from "../support/test";
import { assignQuiz, questions } from "./takingQuizzes";

test("a refused score is brought into view, in the little room that a keyboard leaves", async ({
  app,
  company,
  learner,
}) => {
  const { intro } = await assignQuiz(company, learner, { questions: [questions.essay] });
  const attempt = await learner.post(`${intro}/attempts`);
  const answers = [{ questionId: attempt.questions[0].id, value: "Down the east stairs. ".repeat(100) }];
  await learner.post(`/attempts/${attempt.id}/submit`, { answers });
  const dana = await company.addPerson({ name: "Dana Reyes", role: "instructor" });

  await app.page.setViewportSize({ width: 320, height: 320 });
  await app.signIn(dana, "/grading");
  await app.tap(/Ana Silva/);
  await app.page.getByLabel("Feedback").fill("Name both exits.");
  await app.tap("Save and next");
  await expect(app.page.getByLabel("Score out of 4")).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

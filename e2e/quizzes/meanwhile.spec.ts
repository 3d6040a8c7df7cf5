import type { Person } from "@companion/server/testing/company";
import { expect, test } from "../support/test";
import { assignQuiz, heading, option, pick, questions } from "./takingQuizzes";

const { single, trueFalse } = questions;
const theQuiz = { course: "fire", quiz: "check" };

/** Hands in the open attempt, or a new one, from another device. */
async function submitElsewhere(learner: Person, intro: string): Promise<string> {
  const { id } = await learner.post(`${intro}/attempts`);
  await learner.post(`/attempts/${id}/submit`, {});
  return id;
}

test("an open result and its practice follow a regrade and an extra attempt", async ({ app, company, learner }) => {
  const quiz = { maxAttempts: 1, showAnswers: "always" };
  const { intro } = await assignQuiz(company, learner, { ...quiz, questions: [single, trueFalse] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await pick(app, "Reception");
  await app.tap("Next");
  await pick(app, "True");
  await app.tap("Submit");
  await app.tap("Practise what I missed");
  await expect(option(app, "Reception")).toBeVisible();

  await assignQuiz(company, learner, { ...quiz, questions: [{ ...single, correct: ["Reception"] }, trueFalse] });
  await company.admin.post("/quizzes/regrade", theQuiz);
  await expect(app.text(/^1 of 1$/)).toBeVisible();
  await app.tap("Close");
  await expect(app.text("1 of 2 points")).toBeVisible();

  await company.admin.post("/quizzes/extra-attempt", { ...theQuiz, email: learner.email });
  await expect(app.button("Try again (1 left)")).toBeVisible();
});

test("Resume shows the result of an attempt that has ended, and starts no other", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [single] });
  const first = await submitElsewhere(learner, intro);
  const { id: second } = await learner.post(`${intro}/attempts`);
  await app.signIn(learner, `/attempts/${first}`);
  await expect(app.button("Resume attempt")).toBeVisible();
  await submitElsewhere(learner, intro);

  await app.tap("Resume attempt");
  await expect(app.button("Try again (1 left)")).toBeVisible();
  await expect(app.page).toHaveURL(new RegExp(`/attempts/${second}$`));
});

test("a course that is withdrawn in mid-attempt says so, and offers no way on", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [single] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(option(app, "Reception")).toBeVisible();
  app.expectErrors(/status of 404/);
  await company.admin.post("/unassign", { courses: ["fire"], emails: [learner.email] });

  await pick(app, "Reception");
  await expect(heading(app, "Not available")).toBeVisible();
  await app.tap("Close");
  await expect(heading(app, "Not available")).toBeVisible();
  await expect(app.button(/^(Resume|Start)/)).toBeHidden();
});

test("an attempt that ends under an alert's screen leaves that screen open", async ({ app, company, learner }) => {
  const { courseId, intro } = await assignQuiz(company, learner, { questions: [single] });
  const teacher = await company.addPerson({ role: "instructor" });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(option(app, "Reception")).toBeVisible();
  await teacher.post(`/courses/${courseId}/announcements`, { title: "Drill at noon", body: "Meet in the yard." });
  await app.tap("Drill at noon");
  await expect(app.page).toHaveURL(/\/app\/announcements\//);

  await submitElsewhere(learner, intro);
  await app.goOnline();
  await expect(app.page.getByText("Not passed", { exact: true })).toBeAttached();
  await app.tap("Back");
  await expect(heading(app, /Who do you call/)).toBeVisible();
});

test("an attempt that ends takes back its question about leaving", async ({ app, company, learner }) => {
  const { intro } = await assignQuiz(company, learner, { questions: [single] });
  await app.signIn(learner, intro);
  await app.tap("Start");
  await expect(option(app, "Reception")).toBeVisible();
  await app.tap("Close");
  await expect(heading(app, "Leave the quiz?")).toBeVisible();

  await submitElsewhere(learner, intro);
  await app.goOnline();
  await expect(heading(app, "Leave the quiz?")).toBeHidden();
  await expect(heading(app, "Not passed")).toBeVisible();
});

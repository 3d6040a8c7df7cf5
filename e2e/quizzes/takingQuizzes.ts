import type { Company, Person } from "@companion/server/testing/company";
import type { TestCourse } from "@companion/server/testing/contentFolder";
import { publishCourse } from "@companion/server/testing/publishContent";
import type { App } from "../support/App";
import { expect } from "../support/test";

/** One of each type, worth 12 points in all. */
export const questions = {
  single: {
    type: "single",
    prompt: "Who do you call first?",
    options: ["Reception", "The fire service", "Your manager"],
    correct: ["The fire service"],
    feedback: "Call first, then tell reception.",
    optionFeedback: { Reception: "Reception would only have to call them for you." },
  },
  multiple: {
    type: "multiple",
    prompt: "What does a fire need to keep burning?",
    points: 3,
    options: ["Heat", "Nitrogen", "Fuel", "Oxygen", "Smoke"],
    correct: ["Heat", "Fuel", "Oxygen"],
    feedback: "Think of the three sides of the fire triangle: take one away and it goes out.",
    review: "intro",
  },
  trueFalse: { type: "true_false", prompt: "The lift is the quickest safe way out.", correct: false },
  matching: {
    type: "matching",
    prompt: "Which extinguisher is for which fire?",
    points: 2,
    pairs: [
      { left: "Paper", right: "Water" },
      { left: "Cooking oil", right: "Wet chemical" },
    ],
    distractors: ["Sand"],
  },
  shortAnswer: {
    type: "short_answer",
    prompt: "Where do you go once outside?",
    correct: ["assembly point", "muster point"],
  },
  essay: { type: "essay", prompt: "Describe your way out.\nName both exits.", points: 4 },
};

/** A course whose quiz, in the order written, unlocks its last lesson. The learner is assigned to it. */
export async function assignQuiz(company: Company, learner: Person, quiz: object, course: TestCourse = {}) {
  const { id: courseId } = await publishCourse(company, "fire", {
    title: "Fire safety",
    lessons: [
      { key: "intro", title: "Why it matters", type: "pdf" },
      { key: "check", title: "Knowledge check", type: "quiz", shuffle: false, ...quiz },
      { key: "plan", title: "The exit plan", type: "pdf", after: "check" },
    ],
    ...course,
  });
  await company.admin.post("/assign", { courses: ["fire"], emails: [learner.email] });
  const { modules } = await learner.get(`/courses/${courseId}`);
  const quizId: string = modules[0].lessons[1].quizId;
  return { courseId, quizId, intro: `/quizzes/${quizId}` };
}

export const option = (app: App, name: string) =>
  app.page.getByRole("radio", { name, exact: true }).or(app.page.getByRole("checkbox", { name, exact: true }));

export const answerField = (app: App) => app.page.getByRole("textbox", { name: "Your answer" });
export const heading = (app: App, name: string | RegExp) => app.page.getByRole("heading", { name, exact: true });
export const flag = (app: App) => app.page.getByRole("switch", { name: "Flag for review" });
export const expectSaved = (app: App) => expect(app.text(/^Saved$/)).toBeVisible();

export async function pick(app: App, ...names: string[]) {
  for (const name of names) await option(app, name).click();
}

export async function match(app: App, pairs: Record<string, string>) {
  for (const [left, right] of Object.entries(pairs)) {
    await app.tap(new RegExp(`^${left}:`));
    await pick(app, right);
  }
}

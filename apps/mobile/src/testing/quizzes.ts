import type * as Publishing from "../../../server/src/testing/publishContent";
import { host } from "./host";
import { newCompany } from "./server";

const { publishCourse } = host.serverHelper<typeof Publishing>("publishContent");

export const questions = {
  single: {
    type: "single",
    prompt: "Who do you call?",
    options: ["Reception", "The fire service"],
    correct: ["The fire service"],
  },
  shortAnswer: { type: "short_answer", prompt: "Where do you gather?", correct: ["the yard"] },
  essay: { type: "essay", prompt: "Describe your way out.", points: 4 },
};

/** A new company whose learner, Ana, is assigned one quiz with its questions in the order written. */
export async function assignQuiz(quiz: object, files = {}) {
  const company = await newCompany();
  const ana = await company.addPerson();
  const { id } = await publishCourse(company, "fire", {
    files,
    lessons: [{ key: "check", type: "quiz", shuffle: false, ...quiz }],
  });
  await company.admin.post("/assign", { courses: ["fire"], emails: [ana.email] });
  const { modules } = await ana.get(`/courses/${id}`);
  return { company, ana, intro: `/quizzes/${modules[0].lessons[0].quizId}` };
}

import { screen } from "@testing-library/react-native";
import { restartApp, setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { assignQuiz, questions } from "@/testing/quizzes";

async function essaysToGrade(...texts: string[]) {
  const { company, ana, intro } = await assignQuiz({
    questions: texts.map((_, at) => ({ ...questions.essay, prompt: `Essay ${at}` })),
  });
  const attempt = await ana.post(`${intro}/attempts`);
  const answers = texts.map((value, at) => ({ questionId: attempt.questions[at].id, value }));
  await ana.post(`/attempts/${attempt.id}/submit`, { answers });
  const dana = await company.addPerson({ name: "Dana Reyes", role: "instructor" });
  const { items } = await dana.get("/grading");
  await startAppAs(dana, `/grading/${items[0].id}`);
  return { company, firstId: items[0].id, result: () => ana.get(`/attempts/${attempt.id}`) };
}

test("Save and next works through the queue, and a failed save loses nothing", async () => {
  const { result } = await essaysToGrade("East stairs.", "West stairs.");
  await typeInto("Score out of 4", "4");
  setOnline(false);
  await tap("Save and next");
  await screen.findByText(/Can’t reach the server/);
  setOnline(true);
  await tap("Save and next");

  await screen.findByText("Grade saved");
  await typeInto("Score out of 4", "2.5");
  await tap("Save and next");
  await screen.findByText("Nothing to grade");
  expect(await result()).toMatchObject({ status: "graded", scoreFinal: 6.5 });
});

test("the second of two graders is told so, and may then correct the grade", async () => {
  const { company, firstId, result } = await essaysToGrade("East stairs.");
  await typeInto("Score out of 4", "3");
  const lee = await company.addPerson({ name: "Lee Park", role: "instructor" });
  await lee.post(`/grading/${firstId}/grade`, { score: 1 });
  await tap("Save and next");

  await screen.findByText("Graded by Lee Park");
  expect((await result()).scoreFinal).toBe(1);
  await tap("Correct the grade");
  await screen.findByText("Grade saved");
  expect((await result()).scoreFinal).toBe(3);
});

test("a grade half typed outlives a restart, and leaving it asks first", async () => {
  const { firstId } = await essaysToGrade("East stairs.");
  await typeInto("Feedback", "Name both exits.");
  await restartApp(`/grading/${firstId}`);
  await screen.findByLabelText("Feedback");
  await tap("Back");
  await tap("Keep writing");
  expect(screen.getByLabelText("Feedback")).toHaveDisplayValue("Name both exits.");
});

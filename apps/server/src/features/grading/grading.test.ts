import { expect, test } from "vitest";
import { lessonsIn } from "../../testing/learning";
import { essay, publishQuizCourse, quizTaker, single } from "../../testing/quizzes";
import { auditedIn, resultsToldTo } from "../../testing/records";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

async function classWithEssays(prompts = ["Why?"]) {
  const company = await server.company();
  const dana = await company.addPerson({ name: "Dana", role: "instructor" });
  const eli = await company.addPerson({ name: "Eli", role: "instructor" });
  const quiz = { questions: [single("One", { points: 6 }), ...prompts.map((prompt) => essay(prompt, 4))] };
  const course = await publishQuizCourse(company, quiz);
  const ana = await quizTaker(await company.addPerson(), course.id);
  const result = await ana.take({ One: "Right", ...Object.fromEntries(prompts.map((prompt) => [prompt, "Because."])) });
  const { items } = await dana.get("/grading");
  return { company, course, quiz, dana, eli, ana, result, items, gradePath: `/grading/${items[0].id}/grade` };
}

test("an essay holds back the verdict, and its grade gives the final score and completes the lesson", async () => {
  const { dana, ana, result, items, gradePath } = await classWithEssays();
  expect(result).toMatchObject({ status: "awaiting_grading", scoreAuto: 6, scoreFinal: null, passed: null });
  expect(result.highestPossible).toEqual({ score: 10, percent: 100 });
  expect(await ana.card()).toMatchObject({ standing: "awaiting_grading", status: "in_progress" });
  expect(await dana.get(`/grading/${items[0].id}`)).toMatchObject({
    kind: "essay",
    learnerName: "Ana Silva",
    prompt: "Why?",
    text: "Because.",
    maxScore: 4,
    score: null,
  });

  server.travel(86_400_000);
  expect(await dana.post(gradePath, { score: 2, feedback: "Say more." })).toMatchObject({ nextId: null });
  const graded = await ana.show(result);
  expect(graded).toMatchObject({ status: "graded", scoreAuto: 6, scoreFinal: 8, percent: 80, passed: true });
  expect(graded.questions).toContainEqual(
    expect.objectContaining({ outcome: "partial", earned: 2, grader: { name: "Dana", comment: "Say more." } }),
  );
  expect(await ana.card()).toMatchObject({ status: "completed", completedAt: result.submittedAt, standing: null });
  expect(await resultsToldTo(ana.person)).toMatchObject([{ body: "You scored 80% and passed." }]);
});

test("two essays of one attempt, graded at once, both count", async () => {
  const { dana, eli, ana, result, items } = await classWithEssays(["Why?", "How?"]);
  await Promise.all([dana, eli].map((grader, n) => grader.post(`/grading/${items[n].id}/grade`, { score: 3.5 })));
  expect((await ana.intro()).attempts).toMatchObject([{ status: "graded", percent: 92 }]);
  expect(await ana.show(result)).toMatchObject({ scoreFinal: 13 });
  expect(await resultsToldTo(ana.person)).toHaveLength(1);
});

test("of two who grade the same answer the second is told so, but a repeat is no conflict", async () => {
  const { dana, eli, gradePath } = await classWithEssays();
  const replies = await Promise.all([dana, eli].map((grader) => grader.send("POST", gradePath, { score: 1 })));
  const [first, name] = replies[0]!.status === 200 ? [dana, "Dana"] : [eli, "Eli"];
  expect(replies.filter(({ status }) => status === 409)).toMatchObject([
    { body: { code: "already_graded", message: `${name} has already graded this: 1 of 4.` } },
  ]);
  expect((await first.send("POST", gradePath, { score: 1 })).status).toBe(200);
});

test("a grade lies within 0 and the question's points", async () => {
  const { dana, gradePath } = await classWithEssays();
  for (const score of [-0.5, 4.01]) {
    expect((await dana.send("POST", gradePath, { score })).body.message).toBe("score: Give a score from 0 to 4");
  }
  expect((await dana.send("PUT", gradePath, { score: 1 })).body.code).toBe("not_graded");
  expect(await dana.post(gradePath, { score: 0 })).toMatchObject({ item: { score: 0 } });
  expect(await dana.get("/grading")).toMatchObject({ items: [], waitingCount: 0 });
});

test("a corrected grade changes the result but withdraws no completion, and both grades are audited", async () => {
  const { company, dana, eli, ana, result, gradePath } = await classWithEssays();
  await dana.post(gradePath, { score: 4 });
  await eli.put(gradePath, { score: 1, feedback: "Copied." });

  expect(await ana.show(result)).toMatchObject({ percent: 70, passed: false });
  expect(await ana.card()).toMatchObject({ status: "completed" });
  expect(await dana.get("/grading?status=graded")).toMatchObject({ items: [{ score: 1 }] });
  expect((await resultsToldTo(ana.person))[0]).toMatchObject({ title: "Grade corrected: Knowledge check" });
  expect(await auditedIn(server, company, /^essay/)).toMatchObject([
    { action: "essay.grade", actorId: dana.id },
    { action: "essay.correct", actorId: eli.id, details: { before: { score: 4 }, after: { score: 1 } } },
  ]);
});

test("a lesson that stays completed after a corrected grade is never shown as out of attempts", async () => {
  const { company, course, quiz, dana, ana, gradePath } = await classWithEssays();
  await dana.post(gradePath, { score: 4 });
  await dana.put(gradePath, { score: 0 });
  await publishQuizCourse(company, { ...quiz, maxAttempts: 1 });
  expect(await lessonsIn(ana.person, course)).toMatchObject([{ status: "completed", standing: null }]);
});

test("instructors grade their own courses and those that name nobody, and never their own work", async () => {
  const { company, course, quiz, dana, eli, ana, items, gradePath } = await classWithEssays();
  await (await quizTaker(dana, course.id)).take({ "Why?": "I teach this." });
  expect((await dana.get("/grading")).items).toEqual(items);
  const queue = (await eli.get("/grading")).items;
  expect(queue).toMatchObject([{ learnerName: "Ana Silva" }, { learnerName: "Dana" }]);
  expect((await dana.send("POST", `/grading/${queue[1].id}/grade`, { score: 4 })).status).toBe(404);

  await publishQuizCourse(company, quiz, { instructors: [dana.email] });
  expect(await eli.get("/grading")).toMatchObject({ items: [], waitingCount: 0 });
  expect((await ana.person.send("GET", "/grading")).status).toBe(403);
  const otherCompanys = await (await server.company()).addPerson({ role: "instructor" });
  for (const outsider of [eli, ana.person, otherCompanys]) {
    expect((await outsider.send("GET", `/grading/${items[0].id}`)).status).toBe(404);
    expect((await outsider.send("POST", gradePath, { score: 4 })).status).toBe(404);
  }
});

test("a long queue comes in pages, and each grade names the next item", async () => {
  const { dana, items, gradePath } = await classWithEssays(Array.from({ length: 60 }, (_, n) => `Essay ${n}`));
  const { nextCursor, waitingCount } = await dana.get("/grading");
  const rest = await dana.get(`/grading?cursor=${nextCursor}`);
  expect([waitingCount, rest.nextCursor]).toEqual([60, null]);
  expect(new Set([...items, ...rest.items].map(({ id }) => id)).size).toBe(60);
  expect(await dana.post(gradePath, { score: 1 })).toMatchObject({ nextId: items[1].id });
  expect((await dana.send("GET", "/grading?cursor=nonsense")).status).toBe(400);
});

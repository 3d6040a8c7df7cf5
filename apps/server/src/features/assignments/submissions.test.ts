import { DAY_MS } from "@companion/core/time/zones";
import { expect, test } from "vitest";
import { setAssignment, upload } from "../../testing/assignments";
import { auditedIn, resultsToldTo } from "../../testing/records";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const inDays = (days: number) => new Date(server.platform.now().getTime() + days * DAY_MS).toISOString();

async function setUp(fields: object = {}, course: object = {}) {
  const company = await server.company();
  const [ana, dana] = [await company.addPerson(), await company.addPerson({ name: "Dana", role: "instructor" })];
  const path = await setAssignment(company, ana, { dueAt: inDays(2), maxScore: 20, ...fields }, course);
  const card = async () => (await ana.get("/enrollments")).items[0];
  return { company, ana, dana, path, card, file: await upload(ana, "plan.txt") };
}

test("work goes from draft to submitted to graded, and only its grade completes the lesson", async () => {
  const { company, ana, dana, path, card, file } = await setUp();
  expect(await ana.get(path)).toMatchObject({ title: "Draw your exit plan", maxScore: 20, submission: null });
  expect((await ana.put(`${path}/submission`, { files: [file] })).submission).toMatchObject({
    status: "draft",
    files: [file],
  });
  expect((await dana.get("/grading")).items).toEqual([]);

  const { submission } = await ana.post(`${path}/submit`);
  expect(submission).toMatchObject({ status: "submitted", grade: null });
  expect(await card()).toMatchObject({ status: "in_progress", standing: "awaiting_grading" });
  expect((await ana.send("PUT", `${path}/submission`, { files: [] })).body.code).toBe("already_submitted");

  const [{ id }] = (await dana.get("/grading")).items;
  expect(await dana.get(`/grading/${id}`)).toMatchObject({
    kind: "assignment",
    prompt: "Send us your work.",
    files: [file],
  });
  await dana.post(`/grading/${id}/grade`, { score: 17.5, feedback: "Mark the stairs." });
  expect((await ana.get(path)).submission).toMatchObject({
    status: "graded",
    grade: 17.5,
    feedback: "Mark the stairs.",
    gradedBy: dana.id,
    graderName: "Dana",
  });
  expect(await card()).toMatchObject({ status: "completed", completedAt: submission.submittedAt });
  expect(await resultsToldTo(ana)).toMatchObject([{ body: "You scored 17.5 of 20.", deepLink: path }]);
  expect(await auditedIn(server, company, /^assignment\./)).toMatchObject([{ action: "assignment.grade" }]);
  expect((await ana.send("POST", `${path}/withdraw`)).body.code).toBe("cannot_withdraw");
});

test("racing submits queue the work once", async () => {
  const { ana, dana, path, file } = await setUp();
  await Promise.all(Array.from({ length: 10 }, () => ana.post(`${path}/submit`, { files: [file] })));
  expect(await dana.get("/grading")).toMatchObject({ waitingCount: 1 });
});

test("withdrawn work leaves the queue, and a grader who had it open cannot grade what replaces it", async () => {
  const { ana, dana, path, card, file } = await setUp();
  await ana.post(`${path}/submit`, { files: [file] });
  const [{ id }] = (await dana.get("/grading")).items;

  expect((await ana.post(`${path}/withdraw`)).submission).toMatchObject({ status: "withdrawn", files: [file] });
  expect(await dana.get("/grading")).toMatchObject({ items: [] });
  expect(await card()).toMatchObject({ standing: null });

  await ana.post(`${path}/submit`, { files: [await upload(ana, "better.txt")] });
  expect((await dana.send("POST", `/grading/${id}/grade`, { score: 1 })).status).toBe(404);
  server.travel(3 * DAY_MS);
  expect((await ana.send("POST", `${path}/withdraw`)).body.message).toBe(
    "Work cannot be withdrawn after the due date.",
  );
});

test("when a withdrawal races a grade, exactly one of them happens", async () => {
  const { ana, dana, path, file } = await setUp();
  await ana.post(`${path}/submit`, { files: [file] });
  const [{ id }] = (await dana.get("/grading")).items;
  const [graded, withdrawn] = await Promise.all([
    dana.send("POST", `/grading/${id}/grade`, { score: 1 }),
    ana.send("POST", `${path}/withdraw`),
  ]);
  const { status } = (await ana.get(path)).submission;
  expect([graded.status, withdrawn.status]).toEqual(status === "graded" ? [200, 409] : [404, 200]);
});

test("after the due date by the server's clock, work is refused and its status stays", async () => {
  const { ana, path, file } = await setUp({ allowLate: false });
  server.travel(3 * DAY_MS);
  const submit = () => ana.send("POST", `${path}/submit`, { files: [file] });
  expect(await submit()).toMatchObject({ status: 409, body: { code: "past_due" } });
  expect((await ana.get(path)).submission).toBeNull();

  const { submission } = await ana.put(`${path}/submission`, { files: [file] });
  expect((await submit()).status).toBe(409);
  expect((await ana.get(path)).submission).toEqual(submission);
});

test("where late work is allowed, it is marked late for the learner and the grader", async () => {
  const { ana, dana, path, file } = await setUp({ allowLate: true, dueAt: inDays(-1) });
  expect((await ana.post(`${path}/submit`, { files: [file] })).submission.status).toBe("late");
  expect((await dana.get("/grading")).items).toMatchObject([{ late: true }]);
});

test("one file too many, none at all, or someone else's is refused, and the draft stays as it was", async () => {
  const { ana, dana, path, file } = await setUp({ maxFiles: 2 });
  expect((await ana.send("POST", `${path}/submit`)).body.code).toBe("no_files");
  const { submission } = await ana.put(`${path}/submission`, { files: [file] });

  const three = [file, await upload(ana, "b.txt"), await upload(ana, "c.txt")];
  const notHers = [await upload(dana, "answers.txt")];
  for (const [method, action] of [
    ["PUT", "submission"],
    ["POST", "submit"],
  ] as const) {
    const refusal = async (files: object[]) => (await ana.send(method, `${path}/${action}`, { files })).body.message;
    expect(await refusal(three)).toBe("This assignment takes at most 2 files.");
    expect(await refusal(notHers)).toMatch(/^files: /);
  }
  expect((await ana.get(path)).submission).toEqual(submission);
});

test("a locked assignment can be neither read nor handed in, and another's does not exist", async () => {
  const lessons = [
    { key: "intro", type: "pdf" },
    { key: "plan", type: "assignment", after: "intro" },
  ];
  const { ana, dana, path, file } = await setUp({}, { lessons });
  expect((await ana.send("GET", path)).body.code).toBe("locked");
  expect((await ana.send("POST", `${path}/submit`, { files: [file] })).body.code).toBe("locked");
  expect((await dana.send("GET", path)).status).toBe(404);
});

test("the deadlines are the work not handed in that is due within a week, or overdue and still accepted", async () => {
  const due = (key: string, days: number, allowLate = false) => ({
    key,
    type: "assignment",
    dueAt: inDays(days),
    allowLate,
  });
  const lessons = [due("far", 8), due("missed", -1), due("soon", 6), due("overdue", -2, true), due("done", 1)];
  const { ana, path, file } = await setUp({}, { lessons });
  await ana.post(`${path}/submit`, { files: [file] });
  expect((await ana.get("/assignments")).items).toMatchObject([
    { title: "overdue", courseTitle: "Fire safety" },
    { title: "soon" },
  ]);
});

import { expect, test } from "vitest";
import type { Person } from "../../testing/company";
import type { TestLesson } from "../../testing/contentFolder";
import { assignedCourse, cardIn } from "../../testing/learning";
import { publishCourse } from "../../testing/publishContent";
import { sampleScorm } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const company = await server.company();
const lessons: TestLesson[] = [
  { key: "old", type: "scorm12" },
  { key: "new", type: "scorm2004" },
  { key: "parts", type: "scorm12", file: sampleScorm("1.2", 2) },
  { key: "locked", type: "scorm12", after: "old" },
];
const course = await publishCourse(company, "drills", { selfEnroll: true, lessons });
const status = (value: string) => ({ "cmi.core.lesson_status": value });
let seq = 0;

async function enrolledLearner() {
  const learner = await company.addPerson();
  await learner.post("/enrollments", { courseId: course.id });
  return learner;
}

const commit = (learner: Person, lesson: string, cmi: object, more: object = {}) =>
  learner.send("POST", `/scorm/${course.lessons[lesson]}/commit`, { deviceId: "a", clientSeq: ++seq, cmi, ...more });
const enrollmentOf = async (learner: Person) => (await learner.get("/enrollments")).items[0];

test("a commit starts the course, and a passing one raises its percent for good", async () => {
  const learner = await enrolledLearner();
  await commit(learner, "old", status("incomplete"));
  expect(await enrollmentOf(learner)).toMatchObject({ status: "in_progress", percent: 0 });

  const cmi = { ...status("passed"), "cmi.core.score.raw": "85", "cmi.core.total_time": "00:02:30" };
  expect((await commit(learner, "old", cmi)).body).toMatchObject({
    version: "1.2",
    lessonStatus: "passed",
    scoreRaw: 85,
    totalTimeSec: 150,
    cmi,
  });
  expect((await commit(learner, "old", status("failed"))).body).toMatchObject({
    lessonStatus: "failed",
    completed: true,
  });
  expect((await enrollmentOf(learner)).percent).toBe(25);
});

test("SCORM 2004 resumes from the very characters that it saved, for that learner alone", async () => {
  const learner = await enrolledLearner();
  const cmi = { "cmi.suspend_data": "a\u0000b\ud800 é 😀", "cmi.location": "7", "cmi.success_status": "passed" };
  await commit(learner, "new", cmi);
  const path = `/scorm/${course.lessons.new}`;
  expect((await learner.get(path)).items).toMatchObject([{ partId: "part-1", cmi, successStatus: "passed" }]);
  expect((await enrollmentOf(learner)).percent).toBe(25);
  expect((await (await enrolledLearner()).get(path)).items).toEqual([]);
});

test("a late commit overwrites nothing, yet its completion counts", async () => {
  const learner = await enrolledLearner();
  await commit(learner, "old", status("incomplete"), { clientSeq: 9 });
  expect((await commit(learner, "old", status("completed"), { clientSeq: 8 })).body.lessonStatus).toBe("incomplete");
  const yesterday = { deviceId: "b", occurredAt: new Date(Date.now() - 86_400_000).toISOString() };
  expect((await commit(learner, "old", status("failed"), yesterday)).body.lessonStatus).toBe("incomplete");
  expect((await enrollmentOf(learner)).percent).toBe(25);
});

test("a completion is dated by the server, whatever the phone's clock says", async () => {
  const learner = await enrolledLearner();
  const single = await assignedCourse(company, [learner], "single", { lessons: [{ key: "only", type: "scorm12" }] });
  const before = server.platform.now().toISOString();
  const backdated = { deviceId: "a", clientSeq: 1, occurredAt: "2020-01-01T00:00:00Z", cmi: status("completed") };
  await learner.post(`/scorm/${single.lessons.only}/commit`, backdated);
  expect(Date.parse((await cardIn(learner, single))!.completedAt!)).toBeGreaterThanOrEqual(Date.parse(before));
});

test("a package completes when all its parts do, even at the same moment", async () => {
  const [slow, quick] = [await enrolledLearner(), await enrolledLearner()];
  await commit(slow, "parts", status("completed"), { partId: "part-2" });
  expect((await enrollmentOf(slow)).percent).toBe(0);
  await Promise.all(["part-1", "part-2"].map((partId) => commit(quick, "parts", status("completed"), { partId })));
  expect((await enrollmentOf(quick)).percent).toBe(25);
});

test("each refusal names its cause, and saves nothing", async () => {
  const learner = await enrolledLearner();
  const long = (length: number) => ({ ...status("passed"), "cmi.suspend_data": "x".repeat(length) });
  const replies = [
    await commit(learner, "old", long(4_097)),
    await commit(learner, "new", long(64_001)),
    await commit(learner, "parts", status("passed")),
    await commit(learner, "parts", status("passed"), { partId: "part-3" }),
    await commit(learner, "old", status("passed"), { deviceId: "a\u0000" }),
    await commit(learner, "locked", status("passed")),
    await commit(await company.addPerson(), "old", status("passed")),
  ];
  expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    "400 cmi_too_long",
    "400 cmi_too_long",
    "400 invalid_request",
    "404 not_found",
    "400 invalid_request",
    "403 locked",
    "404 not_found",
  ]);
  expect(replies[0]!.body.message).toBe("cmi.suspend_data holds at most 4,096 characters in SCORM 1.2.");
  expect(await enrollmentOf(learner)).toMatchObject({ status: "not_started" });
});

import { addDays, dayIn } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { assignedCourse, cardIn, finish, lessonsIn, linkedPages, save, saveOf } from "../../testing/learning";
import { openSocket } from "../../testing/liveSocket";
import { samplePdf, sampleVideo } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";
import { recordOutcome, type LessonOutcome } from "./recordOutcome";
import { lessonDays } from "./tables";

const server = await startTestServer();
const company = await server.company();
const ago = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

async function learnerOfEveryType(timezone?: string) {
  const ana = await company.addPerson({ timezone });
  const course = await assignedCourse(company, [ana], "every-type", {
    lessons: [
      { key: "video", type: "video", file: sampleVideo(200) },
      { key: "pdf", type: "pdf", file: samplePdf(8) },
      { key: "document", type: "document" },
      { key: "page", type: "interactive", url: "https://pages.example/locked", after: "pdf" },
      { key: "scorm", type: "scorm12" },
      { key: "quiz", type: "quiz" },
      { key: "work", type: "assignment" },
    ],
  });
  const record = (key: string, outcome: Partial<LessonOutcome>) =>
    server.platform.transaction((tx) =>
      recordOutcome(tx, { userId: ana.id, lessonId: course.lessons[key]!, now: new Date(), ...outcome }),
    );
  return { ana, course, ids: course.lessons, record };
}

test("opening a lesson makes the course in progress at 0%, and Resume leads back to the spot", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  expect(await cardIn(ana, course)).toMatchObject({ status: "not_started", nextLesson: { id: ids.video } });
  await save(ana, ids.pdf, { lastPage: 3 });
  expect(await cardIn(ana, course)).toMatchObject({
    status: "in_progress",
    percent: 0,
    lastLessonId: ids.pdf,
    nextLesson: { id: ids.pdf, lastPage: 3 },
  });
});

test("a video completes on the union of what two devices played, not by dragging", async () => {
  const { ana, ids } = await learnerOfEveryType();
  const dragged = await save(ana, ids.video, { lastPositionSec: 200, status: "completed", watched: [[0, 100]] });
  expect(dragged.status).toBe("in_progress");
  const watched = await save(ana, ids.video, { deviceId: "tablet", watched: [[90, 180]] });
  expect(watched).toMatchObject({ status: "completed", watched: [[0, 180]] });
});

test("the last page completes a PDF or a document, and the list and the outline agree", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  await save(ana, ids.pdf, { lastPage: 8 });
  await save(ana, ids.document, { lastPage: 3 });
  const card = await cardIn(ana, course);
  expect(card).toMatchObject({ percent: 28, completedLessons: 2, totalLessons: 7 });
  expect((await ana.get(`/courses/${course.id}`)).enrollment).toEqual(card);
});

test("a save cannot complete a quiz, an assignment or a SCORM lesson", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  await finish(ana, ids.quiz, ids.work, ids.scorm);
  expect(await cardIn(ana, course)).toMatchObject({ status: "in_progress", completedLessons: 0 });
});

test("a locked lesson names its prerequisite, hides its address and refuses saves until that is done", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  expect((await lessonsIn(ana, course))[3]).toMatchObject({ lockedReason: "Finish “pdf” first", contentUrl: null });
  expect(await ana.send("PUT", "/progress", saveOf(ids.page))).toMatchObject({ status: 403, body: { code: "locked" } });
  expect(await ana.get(`/lessons/${ids.page}`)).toEqual({ courseId: course.id });

  await save(ana, ids.pdf, { lastPage: 8 });
  expect((await lessonsIn(ana, course))[3]?.contentUrl).toBe("https://pages.example/locked");
  expect((await save(ana, ids.page, { status: "completed" })).status).toBe("completed");
});

test("a rewind moves the resume point, and a delayed older save only adds what was watched", async () => {
  const { ana, ids } = await learnerOfEveryType();
  await save(ana, ids.video, { clientSeq: 9, lastPositionSec: 150, watched: [[140, 150]] });
  const merged = await save(ana, ids.video, { clientSeq: 8, lastPositionSec: 190, watched: [[0, 20]] });
  expect(merged).toMatchObject({ clientSeq: 9, lastPositionSec: 150, furthestPositionSec: 190 });
  expect(merged.watched.flat()).toEqual([0, 20, 140, 150]);
});

test("a second phone is not taken for a stale one, and a clock in the future gains nothing", async () => {
  const { ana, ids } = await learnerOfEveryType();
  const from = async (deviceId: string, clientSeq: number, occurredAt: string, lastPage: number) =>
    (await save(ana, ids.pdf, { deviceId, clientSeq, occurredAt, lastPage })).lastPage;
  expect(await from("old", 500, ago(30), 5)).toBe(5);
  expect(await from("new", 1, ago(10), 2)).toBe(2);
  expect(await from("old", 501, ago(20), 6)).toBe(2);
  expect(await from("fast", 1, ago(-600), 3)).toBe(3);
  expect(await from("new", 2, ago(0), 4)).toBe(4);
});

test("replaying a save changes nothing", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  for (const occurredAt of [undefined, ago(5), ago(-600)]) {
    const first = saveOf(ids.pdf, { occurredAt, lastPage: 2, timeSpentSec: 40 });
    const reply = await ana.put("/progress", first);
    await save(ana, ids.video, { lastPositionSec: 10 });
    const card = await cardIn(ana, course);
    expect(await ana.put("/progress", first)).toEqual(reply);
    expect(await cardIn(ana, course)).toEqual(card);
  }
});

test("time is summed over devices and capped for each of the learner's own days", async () => {
  const timezone = "Pacific/Kiritimati";
  const { ana, ids } = await learnerOfEveryType(timezone);
  const today = dayIn(Date.now(), timezone);
  const earlier = addDays(today, -3);
  const total = async (deviceId: string, timeSpentSec: number, day?: string, occurredAt?: string) =>
    (await save(ana, ids.video, { deviceId, timeSpentSec, day, occurredAt })).timeSpentSec;

  expect(await total("phone", 100)).toBe(100);
  expect(await total("phone", 60, today)).toBe(100);
  expect(await total("tablet", 250)).toBe(350);
  expect(await total("phone", 9_000, addDays(today, 40))).toBe(400);
  expect(await total("phone", 30, undefined, `${addDays(earlier, -1)}T12:00:00Z`)).toBe(430);
  const days = await server.platform.db.select().from(lessonDays).where(eq(lessonDays.userId, ana.id));
  expect(Object.fromEntries(days.map(({ day, seconds }) => [day, seconds]))).toEqual({ [today]: 400, [earlier]: 30 });
});

test("time goes to the day of the zone that the learner has just moved to", async () => {
  const { ana, ids } = await learnerOfEveryType("Pacific/Kiritimati");
  // These two zones are 25 hours apart, so they never share a date.
  await ana.patch("/me", { timezone: "Pacific/Pago_Pago" });
  await save(ana, ids.video, { timeSpentSec: 10 });
  const days = await server.platform.db.select().from(lessonDays).where(eq(lessonDays.userId, ana.id));
  expect(days).toMatchObject([{ day: dayIn(Date.now(), "Pacific/Pago_Pago"), seconds: 10 }]);
});

test("saves that race lose nothing", async () => {
  const ana = await company.addPerson();
  const course = await assignedCourse(company, [ana], "many", { lessons: linkedPages(..."abcdefghijkl") });
  await Promise.all(Object.values(course.lessons).map((lessonId) => finish(ana, lessonId)));
  expect(await cardIn(ana, course)).toMatchObject({ status: "completed", percent: 100, completedLessons: 12 });
});

test("an outcome shows on the card, and nothing undoes its completion", async () => {
  const { ana, course, record } = await learnerOfEveryType();
  await record("quiz", { bestPercent: 40, standing: "out_of_attempts" });
  expect(await cardIn(ana, course)).toMatchObject({ status: "in_progress", standing: "out_of_attempts" });
  await record("quiz", { bestPercent: 90, completedAt: ago(5) });
  await record("quiz", { completedAt: null, standing: "awaiting_grading" });
  expect(await cardIn(ana, course)).toMatchObject({ standing: null, completedLessons: 1 });
  expect((await lessonsIn(ana, course))[5]).toMatchObject({ status: "completed", bestPercent: 90 });
});

test("completing a lesson tells the learner's open apps", async () => {
  const { ana, ids } = await learnerOfEveryType();
  const socket = await openSocket(ana);
  await save(ana, ids.pdf, { lastPage: 8 });
  await expect.poll(() => socket.received).toContainEqual({ type: "courses_changed" });
});

test("someone else's lesson is not found, and a malformed save names its field", async () => {
  const { ana, course, ids } = await learnerOfEveryType();
  for (const other of [await company.addPerson(), await (await server.company()).addPerson()]) {
    expect((await other.send("PUT", "/progress", saveOf(ids.pdf))).status).toBe(404);
    expect((await other.send("GET", `/courses/${course.id}`)).status).toBe(404);
  }
  const faults = [{ watched: [[9, 3]] }, { lastPositionSec: -1 }, { day: "2027-02-30" }, { timeSpentSec: 1e300 }];
  for (const fault of faults) {
    const { status, body } = await ana.send("PUT", "/progress", { ...saveOf(ids.video), ...fault });
    expect([status, body.message]).toEqual([400, expect.stringContaining(Object.keys(fault)[0]!)]);
  }
});

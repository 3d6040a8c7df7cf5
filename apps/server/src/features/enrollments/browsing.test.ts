import { limits } from "@companion/core/limits";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { assignedCourse, cardIn, cardsOf, finish, linkedPages, saveOf } from "../../testing/learning";
import { publishCourse } from "../../testing/publishContent";
import { samplePicture } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const company = await server.company();
const open = await publishCourse(company, "open", {
  selfEnroll: true,
  estimatedMinutes: 45,
  cover: "cover.png",
  files: { "cover.png": samplePicture() },
  lessons: linkedPages("a", "b"),
});
const closed = await publishCourse(company, "closed", { lessons: linkedPages("a") });

test("the catalog lists what is open to all, and enrolling any number of times makes one enrollment at 0%", async () => {
  const ana = await company.addPerson();
  expect((await ana.get("/catalog")).items).toMatchObject([{ id: open.id, enrolled: false, totalLessons: 2 }]);
  expect(await ana.get(`/courses/${open.id}`)).toMatchObject({ enrollment: null, lockedReason: expect.any(String) });

  const replies = await Promise.all([1, 2, 3, 4].map(() => ana.post("/enrollments", { courseId: open.id })));
  expect(replies[0]).toMatchObject({ source: "self", status: "not_started", percent: 0, minutesLeft: 45 });
  expect(await cardsOf(ana)).toEqual([replies[3]]);
  expect((await ana.get("/catalog")).items).toMatchObject([{ enrolled: true }]);
});

test("nobody enrolls in a course that is closed, or another company's", async () => {
  const [ana, stranger] = [await company.addPerson(), await (await server.company()).addPerson()];
  expect((await ana.send("POST", "/enrollments", { courseId: closed.id })).status).toBe(404);
  expect((await stranger.send("POST", "/enrollments", { courseId: open.id })).status).toBe(404);
  expect((await stranger.send("GET", `/courses/${open.id}`)).status).toBe(404);
  expect((await stranger.get("/catalog")).items).toEqual([]);
});

test("the list keeps its ETag, cover included, until something on a card changes", async () => {
  const ana = await company.addPerson();
  const { id, course } = await ana.post("/enrollments", { courseId: open.id });
  const etag = (await ana.send("GET", "/enrollments")).headers.get("etag")!;
  const again = (tag: string) => ana.send("GET", "/enrollments", undefined, { "if-none-match": tag });

  server.travel(3_600_000);
  expect(await again(etag)).toMatchObject({ status: 304, text: "" });
  expect((await again(`W/${etag}`)).status).toBe(304);
  expect((await server.anyone.send("GET", course.coverUrl)).status).toBe(200);
  await ana.put(`/enrollments/${id}/star`, { starred: true });
  expect(await again(etag)).toMatchObject({ status: 200, body: { items: [{ starred: true }] } });
});

test("a card shows its course as last published, whatever characters that holds", async () => {
  const ana = await company.addPerson();
  const lessons = linkedPages("a");
  const published = await assignedCourse(company, [ana], "renamed", { title: "Before", lessons });
  expect((await cardIn(ana, published))?.course).toMatchObject({ title: "Before", selfEnroll: false });

  const details = {
    title: 'The "C:\\" drive, 安全 🔥',
    summary: "One.\nTwo},{",
    selfEnroll: true,
    estimatedMinutes: 7,
  };
  await publishCourse(company, "renamed", { ...details, lessons: [{ ...lessons[0], title: details.title }] });
  expect(await cardIn(ana, published)).toMatchObject({ course: details, nextLesson: { title: details.title } });
});

test("leaving takes a course out of the list, and enrolling again brings the progress back", async () => {
  const ana = await company.addPerson();
  const { id } = await ana.post("/enrollments", { courseId: open.id });
  await finish(ana, open.lessons.a);
  await ana.delete(`/enrollments/${id}`);
  await ana.delete(`/enrollments/${id}`);
  expect(await cardsOf(ana)).toEqual([]);
  expect((await ana.send("PUT", "/progress", saveOf(open.lessons.b))).status).toBe(404);

  expect(await ana.post("/enrollments", { courseId: open.id })).toMatchObject({
    id,
    status: "in_progress",
    percent: 50,
  });
});

test("an assigned course cannot be left, and nobody stars or leaves another's", async () => {
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  const { id } = (await cardIn(ana, await assignedCourse(company, [ana], "closed", { lessons: linkedPages("a") })))!;
  expect(await ana.send("DELETE", `/enrollments/${id}`)).toMatchObject({ status: 403, body: { code: "assigned" } });
  expect((await ben.send("DELETE", `/enrollments/${id}`)).status).toBe(404);
  expect((await ben.send("PUT", `/enrollments/${id}/star`, { starred: true })).status).toBe(404);
});

test("the list is whole at a learner's limit, and one more enrollment is refused", async () => {
  const company = await server.company();
  const ana = await company.addPerson();
  const { id: courseId } = await publishCourse(company, "one-more", { selfEnroll: true, lessons: linkedPages("a") });
  await server.platform.db.execute(sql`
    with made as (
      insert into courses (tenant_id, key, title, outline_id)
      select ${company.id}, n, n, gen_random_uuid()
      from generate_series(1, ${limits.enrollmentsOfLearner}::int) n returning id)
    insert into enrollments (user_id, course_id, source) select ${ana.id}, id, 'self' from made`);

  const refusal = { status: 409, body: { message: expect.stringContaining("limit of 5000") } };
  expect(await ana.send("POST", "/enrollments", { courseId })).toMatchObject(refusal);
  expect(await company.admin.send("POST", "/assign", { courses: ["one-more"], emails: [ana.email] })).toMatchObject(
    refusal,
  );

  const cards = await cardsOf(ana);
  expect(cards).toHaveLength(limits.enrollmentsOfLearner);
  await ana.delete(`/enrollments/${cards[0]?.id}`);
  expect(await ana.post("/enrollments", { courseId })).toMatchObject({ courseId });
});

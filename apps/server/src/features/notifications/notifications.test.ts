import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import type { Person } from "../../testing/company";
import { assignedCourse, finish } from "../../testing/learning";
import { publishCourse } from "../../testing/publishContent";
import { hoursAhead } from "../../testing/sampleSession";
import { startTestServer } from "../../testing/testServer";
import { assignments, submissions } from "../assignments/tables";
import { notify, PEOPLE_PER_BATCH } from "./notify";
import { broadcasts, notifications } from "./tables";

const server = await startTestServer();
const { db } = server.platform;
const plan = { key: "plan", type: "pdf" } as const;
const listed = async (person: Person, kind: string) =>
  (await person.get("/notifications")).items.filter((item: any) => item.kind === kind);

test("the list pages newest first, and the count follows what is read", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  await server.platform.transaction(async (tx) => {
    for (let n = 1; n <= 52; n++) {
      await notify(tx, [ana.id, ben.id], { kind: "reply", title: String(n), body: "", deepLink: "/" });
    }
  });
  const first = await ana.get("/notifications");
  const second = await ana.get(`/notifications?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ title }) => +title)).toEqual(
    Array.from({ length: 52 }, (_, n) => 52 - n),
  );

  const read = `/notifications/${first.items[0].id}/read`;
  expect((await ben.send("POST", read)).status).toBe(404);
  expect(await ana.post(read)).toEqual({ unreadCount: 51 });
  expect(await ana.post("/notifications/read-all")).toEqual({ unreadCount: 0 });
  expect((await ben.get("/notifications")).unreadCount).toBe(52);
});

test("each kind of alert is on until it is turned off", async () => {
  const ana = await (await server.company()).addPerson();
  await ana.patch("/notifications/preferences", { reply: false, deadline: false });
  await ana.patch("/notifications/preferences", { reply: false, deadline: true });
  expect(await ana.get("/notifications/preferences")).toEqual({
    new_content: true,
    deadline: true,
    quiz_result: true,
    reply: false,
    announcement: true,
  });
});

test("an announcement reaches everyone on the course once, over several batches, and nobody else", async () => {
  const company = await server.company();
  const dana = await company.addPerson({ role: "instructor", name: "Dana Cole" });
  const [ana, ben] = [await company.addPerson({ groups: ["All"] }), await company.addPerson()];
  const other = await company.addPerson({ role: "instructor" });
  const people = Array.from({ length: PEOPLE_PER_BATCH * 2 }, (_, n) => ({
    name: "Staff",
    email: `${n}@${company.key}.example`,
    groups: ["All"],
  }));
  await company.admin.post("/people", { people });
  const course = await publishCourse(company, "safety", { instructors: [dana.email], lessons: [plan] });
  await company.admin.post("/assign", { courses: ["safety"], groups: ["All"] });

  const [path, message] = [
    `/courses/${course.id}/announcements`,
    { id: randomUUID(), title: "Drill", body: "At ten." },
  ];
  for (const sender of [ana, other]) expect((await sender.send("POST", path, message)).status).toBe(404);
  expect((await dana.send("POST", path, { ...message, body: "x".repeat(5_001) })).body.message).toContain("5,000");
  await Promise.all([dana.post(path, message), dana.post(path, message)]);
  await server.sweep("broadcasts");

  const deepLink = `/announcements/${message.id}`;
  expect(await db.$count(notifications, eq(notifications.deepLink, deepLink))).toBe(people.length + 1);
  expect(await db.$count(broadcasts)).toBe(0);
  expect(await listed(ana, "announcement")).toMatchObject([{ title: "Drill", body: "safety: At ten.", deepLink }]);
  expect(await ana.get(deepLink)).toMatchObject({ ...message, authorName: "Dana Cole" });
  expect((await ben.send("GET", deepLink)).status).toBe(404);
  expect((await dana.get("/teaching/courses")).items).toEqual([{ id: course.id, title: "safety" }]);
});

test("a new lesson is news to those on the course", async () => {
  const company = await server.company();
  const ana = await company.addPerson();
  const { id } = await publishCourse(company, "safety", { selfEnroll: true, lessons: [plan] });
  await ana.post("/enrollments", { courseId: id });
  await publishCourse(company, "safety", { selfEnroll: true, lessons: [plan, { ...plan, key: "exits" }] });
  expect(await listed(ana, "new_content")).toMatchObject([{ deepLink: `/courses/${id}` }]);
});

test("unfinished work earns one reminder, on entering its last day, in the learner's own time", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson({ timezone: "Asia/Tokyo" }), await company.addPerson()];
  const dueAt = hoursAhead(30);
  const reading = await publishCourse(company, "reading", { lessons: [plan] });
  const essay = await publishCourse(company, "essay", { lessons: [{ key: "work", type: "assignment", dueAt }] });
  const emails = [ana.email, ben.email];
  await company.admin.post("/assign", { courses: ["reading"], emails, due: { at: dueAt } });
  await company.admin.post("/assign", { courses: ["essay"], emails });

  await ben.put("/progress", { lessonId: reading.lessons.plan, deviceId: "phone", clientSeq: 1, status: "completed" });
  const [work] = await db.select().from(assignments).where(eq(assignments.lessonId, essay.lessons.work!));
  await db.insert(submissions).values({ assignmentId: work!.id, userId: ben.id, status: "submitted" });

  await server.sweep("deadline reminders");
  expect(await listed(ana, "deadline")).toEqual([]);
  server.travel(7 * 3_600_000);
  await server.sweep("deadline reminders");
  await server.sweep("deadline reminders");

  const reminders = await listed(ana, "deadline");
  expect(reminders.map(({ deepLink }: any) => deepLink).sort()).toEqual([
    `/assignments/${work!.id}`,
    `/courses/${reading.id}`,
  ]);
  expect(reminders[0].body).toContain(new Date(Date.parse(dueAt) + 9 * 3_600_000).toISOString().slice(11, 16));
  expect(await listed(ben, "deadline")).toEqual([]);
});

test("an assignment added to a completed course is neither on Home nor reminded of", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  const { lessons } = await assignedCourse(company, [ana, ben], "reading", { lessons: [plan] });
  await finish(ana, lessons.plan);
  const dueAt = hoursAhead(3, server.platform.now().getTime());
  await publishCourse(company, "reading", { lessons: [plan, { key: "work", type: "assignment", dueAt }] });

  await server.sweep("deadline reminders");
  const owed = async (person: Person) => [(await person.get("/assignments")).items, await listed(person, "deadline")];
  expect(await owed(ana)).toEqual([[], []]);
  expect(await owed(ben)).toMatchObject([[{ title: "work" }], [{ title: "work is due soon" }]]);
});

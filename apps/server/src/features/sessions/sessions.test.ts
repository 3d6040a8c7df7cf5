import { expect, test } from "vitest";
import type { Person } from "../../testing/company";
import { openSocket } from "../../testing/liveSocket";
import { publishContent } from "../../testing/publishContent";
import { hoursAhead, sampleSession } from "../../testing/sampleSession";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const courses = { safety: { selfEnroll: true, lessons: [{ key: "plan", type: "pdf" as const }] } };

async function workshop(fields: object = {}, headcount = 3) {
  const company = await server.company();
  const people = await Promise.all(Array.from({ length: headcount }, () => company.addPerson()));
  const session = sampleSession({ capacity: 1, ...fields }, server.platform.now().getTime());
  const republish = (change: object = {}) => publishContent(company, { sessions: [{ ...session, ...change }] });
  await republish();
  const path = `/sessions/${(await people[0]!.get("/sessions")).items[0].id}`;
  const enroll = async (...queue: Person[]) => {
    for (const person of queue) await person.post(`${path}/enrollment`);
  };
  const standing = () =>
    Promise.all(people.map(async (person) => person.get(path).then((seen) => seen.waitlistPlace ?? seen.myStatus)));
  return { company, people: people as [Person, Person, Person], path, republish, enroll, standing };
}

test("a cancellation promotes whoever has waited longest and tells them, live and in their list", async () => {
  const { people, path, enroll, standing } = await workshop({ title: "Fire drill" });
  const [ana, ben, cy] = people;
  await enroll(ana, ben, cy, ben, ana);
  expect(await standing()).toEqual(["enrolled", 1, 2]);

  const { hears } = await openSocket(ben);
  expect(await ana.delete(`${path}/enrollment`)).toMatchObject({ status: "cancelled" });
  await ana.delete(`${path}/enrollment`);
  const notification = { kind: "announcement", title: "You have a seat in Fire drill", deepLink: path };
  await hears({ type: "session_promoted", sessionId: path.split("/")[2] }, { notification }, { unreadCount: 1 });
  expect((await ben.get("/notifications")).items).toMatchObject([notification]);

  expect(await ana.post(`${path}/enrollment`)).toMatchObject({ status: "waitlisted", waitlistPlace: 2 });
  await cy.delete(`${path}/enrollment`);
  expect(await standing()).toEqual([1, "enrolled", "cancelled"]);
  expect((await ana.get(path)).enrolledCount).toBe(1);
});

test("50 learners racing for 10 seats get exactly 10, and a rush of cancellations keeps the order", async () => {
  const { people, path, standing } = await workshop({ capacity: 10 }, 50);
  await Promise.all([...people, ...people].map((person) => person.post(`${path}/enrollment`)));
  const before = await standing();
  expect(before.filter((place) => place === "enrolled")).toHaveLength(10);
  expect(new Set(before.filter(Number.isInteger)).size).toBe(40);

  await Promise.all(people.filter((_, n) => before[n] === "enrolled").map((one) => one.delete(`${path}/enrollment`)));
  expect(await standing()).toEqual(
    before.map((place) => (place === "enrolled" ? "cancelled" : place <= 10 ? "enrolled" : place - 10)),
  );
  expect((await people[0].get(path)).enrolledCount).toBe(10);
});

test("raising the capacity promotes from the waitlist, and lowering it unseats nobody", async () => {
  const { people, path, republish, enroll, standing } = await workshop();
  await enroll(...people);
  expect((await republish()).report.sessions).toMatchObject([{ outcome: "unchanged" }]);
  await republish({ capacity: 2 });
  expect(await standing()).toEqual(["enrolled", "enrolled", 1]);
  await republish({ capacity: 1 });
  await people[0].delete(`${path}/enrollment`);
  expect(await standing()).toEqual(["cancelled", "enrolled", 1]);
});

test("people who leave give up their seat and their place in line, and do not get them back", async () => {
  const { company, people, path, enroll } = await workshop({}, 4);
  await enroll(...people);
  const [seated, first, second, third] = people as Person[];
  const setStanding = (to: string, ...whose: Person[]) =>
    company.admin.put("/people/standing", { standing: to, emails: whose.map(({ email }) => email) });

  await setStanding("deactivated", seated!, first!);
  expect(await second!.get(path)).toMatchObject({ myStatus: "enrolled", enrolledCount: 1 });
  expect((await second!.get("/notifications")).items).toMatchObject([{ deepLink: path }]);
  expect((await third!.get(path)).waitlistPlace).toBe(1);

  await setStanding("active", seated!, first!);
  await setStanding("removed", second!);
  expect(await third!.get(path)).toMatchObject({ myStatus: "enrolled", enrolledCount: 1 });
});

test("those who booked hear of a new time or place", async () => {
  const { people, republish, enroll } = await workshop();
  await enroll(people[0], people[1]);
  await republish({ title: "Drill" });
  await republish({ title: "Drill", venueName: "The yard" });
  const heard = await Promise.all(people.map((person) => person.get("/notifications")));
  expect(heard.map(({ items }) => items.map(({ title }: any) => title))).toEqual([
    ["Drill has changed"],
    ["Drill has changed"],
    [],
  ]);
});

test("only someone with a seat gets the meeting link", async () => {
  const { people, path, enroll } = await workshop({ mode: "virtual" });
  await enroll(people[0], people[1]);
  const seesLink = async (person: Person) =>
    JSON.stringify([await person.get(path), await person.get("/sessions")]).includes("meet.example.com");
  expect(await Promise.all(people.map(seesLink))).toEqual([true, false, false]);
});

test("overlapping sessions warn, and are allowed", async () => {
  const company = await server.company();
  const ana = await company.addPerson();
  const now = Date.now();
  const span = (key: string, from: number, to: number) =>
    sampleSession({ key, title: key, startAt: hoursAhead(from, now), endAt: hoursAhead(to, now) });
  await publishContent(company, { sessions: [span("a", 50, 52), span("b", 51, 53), span("c", 52, 54)] });
  const paths = (await ana.get("/sessions")).items.map(({ id }: any) => `/sessions/${id}`);
  await ana.post(`${paths[0]}/enrollment`);
  const overlaps = await Promise.all(paths.map(async (path: string) => (await ana.get(path)).overlaps));
  expect(overlaps).toMatchObject([[], [{ title: "a" }], []]);
  expect((await ana.post(`${paths[1]}/enrollment`)).status).toBe("enrolled");
});

test("a course's session is for those on the course, and no session is for another tenant", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  const published = await publishContent(company, { courses, sessions: [sampleSession({ course: "safety" })] });
  await ana.post("/enrollments", { courseId: published.courses.safety!.id });
  const [{ id, courseTitle }] = (await ana.get("/sessions")).items;
  expect(courseTitle).toBe("safety");
  for (const stranger of [ben, await (await server.company()).addPerson({ role: "instructor" })]) {
    expect((await stranger.get("/sessions")).items).toEqual([]);
    expect((await stranger.send("POST", `/sessions/${id}/enrollment`)).status).toBe(404);
    expect((await stranger.send("GET", `/sessions/${id}/roster`)).status).toBe(404);
  }
});

test("the session's instructor alone reads the roster and marks attendance", async () => {
  const { company, people, path, republish, enroll, standing } = await workshop();
  const [dana, other] = [
    await company.addPerson({ role: "instructor" }),
    await company.addPerson({ role: "instructor" }),
  ];
  await enroll(people[0], people[1]);
  expect((await other.get("/teaching/sessions")).items).toHaveLength(1);
  await republish({ instructors: [dana.email] });
  expect((await other.get("/teaching/sessions")).items).toEqual([]);

  const mark = async (by: Person, { id }: Person, status: string) =>
    (await by.send("PUT", `${path}/roster/${id}`, { status })).status;
  expect([await mark(other, people[0], "attended"), await mark(people[0], people[0], "attended")]).toEqual([404, 404]);
  expect([await mark(dana, people[0], "no_show"), await mark(dana, people[1], "attended")]).toEqual([200, 404]);
  expect((await dana.get(`${path}/roster`)).items).toMatchObject([
    { userId: people[0].id, status: "no_show" },
    { userId: people[1].id, status: "waitlisted" },
  ]);
  expect(await standing()).toEqual(["no_show", 1, null]);
});

test("nobody cancels after the start, or enrolls after the end", async () => {
  const { people, path, enroll, standing } = await workshop();
  await enroll(people[0]);
  server.travel(48.5 * 3_600_000);
  expect((await people[0].send("DELETE", `${path}/enrollment`)).body.code).toBe("session_started");
  server.travel(3_600_000);
  expect((await people[1].send("POST", `${path}/enrollment`)).body.code).toBe("session_ended");
  expect(await standing()).toEqual(["enrolled", null, null]);
  expect((await people[0].get("/sessions")).items).toEqual([]);
});

test("someone who leaves after a session has started stays on its roster", async () => {
  const { company, people, path, enroll } = await workshop();
  await enroll(people[0]);
  server.travel(48.5 * 3_600_000);
  await company.admin.put("/people/standing", { standing: "deactivated", emails: [people[0].email] });
  const dana = await company.addPerson({ role: "instructor" });
  expect((await dana.get(`${path}/roster`)).items).toMatchObject([{ userId: people[0].id, status: "enrolled" }]);
});

import { addDays, DAY_MS, dayIn, endOfDay } from "@companion/core/time/zones";
import { expect, test } from "vitest";
import { signIn, type Person } from "../../testing/company";
import { cardIn, cardsOf, finish, linkedPages } from "../../testing/learning";
import { openSocket } from "../../testing/liveSocket";
import { publishCourse } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const today = () => dayIn(server.platform.now(), "UTC");
const endOf = (day: string) => endOfDay(day, "UTC").toISOString();

async function setUp() {
  const company = await server.company();
  const course = await publishCourse(company, "fire", { selfEnroll: true, lessons: linkedPages("a", "b") });
  const ana = await company.addPerson({ groups: ["Warehouse"] });
  const warehouse = { courses: ["fire"], groups: ["Warehouse"] };
  const assign = (request: object = {}) => company.admin.post("/assign", { ...warehouse, ...request });
  const dueOf = async (person: Person) => (await cardIn(person, course))?.dueAt;
  return { company, course, ana, warehouse, assign, dueOf };
}

test("a due day ends at 23:59:59 by each learner's own clock, on either side of a clock change", async () => {
  const { company, assign, dueOf } = await setUp();
  const london = await company.addPerson({ groups: ["Warehouse"], timezone: "Europe/London" });
  const tokyo = await company.addPerson({ groups: ["Warehouse"], timezone: "Asia/Tokyo" });
  await assign({ due: { day: "2027-03-27" } });
  expect([await dueOf(london), await dueOf(tokyo)]).toEqual(["2027-03-27T23:59:59.000Z", "2027-03-27T14:59:59.000Z"]);
  await assign({ due: { day: "2027-03-28" } });
  expect(await dueOf(london)).toBe("2027-03-28T22:59:59.000Z");
});

test("assigning keeps the one enrollment and its progress, and dates it only while unfinished", async () => {
  const { course, ana, assign, dueOf } = await setUp();
  const { id } = await ana.post("/enrollments", { courseId: course.id });
  await finish(ana, course.lessons.a);
  expect(await assign({ due: { day: "2040-01-01" } })).toEqual({ changed: true, people: 1, added: 0, updated: 1 });
  await assign();
  expect(await cardsOf(ana)).toMatchObject([{ id, source: "assigned", percent: 50, dueAt: endOf("2040-01-01") }]);

  await finish(ana, course.lessons.b);
  await assign({ due: { day: "2041-01-01" } });
  expect(await dueOf(ana)).toBe(endOf("2040-01-01"));
});

test("repeating an assignment changes nothing, even days later", async () => {
  const { ana, assign, dueOf } = await setUp();
  await assign({ due: { inDays: 30 } });
  const due = endOf(addDays(today(), 30));
  server.travel(3 * DAY_MS);
  expect(await assign({ due: { inDays: 30 } })).toMatchObject({ changed: false });
  expect(await dueOf(ana)).toBe(due);
});

test("someone who joins a group later gets as many days as its first members had", async () => {
  const { company, assign, dueOf } = await setUp();
  const due = { day: addDays(today(), 14) };
  await assign({ due });
  server.travel(10 * DAY_MS);
  const ben = await company.addPerson({ groups: ["Warehouse"] });
  expect(await assign({ due })).toMatchObject({ changed: false });
  expect(await dueOf(ben)).toBe(endOf(addDays(today(), 14)));
});

test("joining a second group never puts off a due date", async () => {
  const { company, ana, assign, dueOf } = await setUp();
  await company.addPerson({ groups: ["Office"] });
  await assign({ due: { inDays: 5 } });
  await assign({ groups: ["Office"], due: { inDays: 60 } });
  await company.addPerson({ email: ana.email, groups: ["Warehouse", "Office"] });
  expect(await dueOf(await signIn(server, ana.email))).toBe(endOf(addDays(today(), 5)));
});

test("a new assignment reaches an open app", async () => {
  const { ana, assign } = await setUp();
  const socket = await openSocket(ana);
  await assign();
  await socket.hears({ type: "courses_changed" });
});

test("unassigning withdraws the unfinished, keeps their records, and stops for those who join later", async () => {
  const { company, course, ana, warehouse, assign } = await setUp();
  const done = await company.addPerson({ groups: ["Warehouse"] });
  const both = await company.addPerson({ groups: ["Warehouse", "Office"] });
  await assign({ groups: ["Warehouse", "Office"] });
  await finish(ana, course.lessons.a);
  await finish(done, course.lessons.a, course.lessons.b);

  expect(await company.admin.post("/unassign", warehouse)).toEqual({ changed: true, people: 3, withdrawn: 1, kept: 1 });
  expect(await company.admin.post("/unassign", warehouse)).toMatchObject({ changed: false });
  const later = await company.addPerson({ groups: ["Warehouse"] });
  const lists = await Promise.all([ana, done, both, later].map(cardsOf));
  expect(lists.map((cards) => cards.length)).toEqual([0, 1, 1, 0]);

  await assign();
  expect(await cardIn(ana, course)).toMatchObject({ status: "in_progress", percent: 50 });
});

test("the command previews, names what it cannot find or read, and keeps nothing of a refused request", async () => {
  const { company, ana } = await setUp();
  const run = (command: string, ...args: string[]) =>
    server.cli(command, "--tenant", company.key, "--course", "fire", ...args);
  const [preview, unknown, ambiguous, nobody] = await Promise.all([
    run("assign", "--group", "warehouse", "--dry-run", "--json"),
    run("assign", "--email", ana.email, "--email", "nobody@example.com"),
    run("assign", "--group", "Warehouse", "--due", "03/04/2027"),
    run("assign"),
  ]);
  expect(JSON.parse(preview.stdout)).toMatchObject({ added: 1, dryRun: true });
  expect(unknown).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no person "nobody@example.com"') });
  expect(ambiguous).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("day first or month first") });
  expect(nobody).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("at least one group or email") });
  const lastYear = await run("assign", "--email", ana.email, "--due", "2026-01-31", "--dry-run");
  expect(lastYear.stderr).toContain("2026-01-31 has passed");
  expect(await cardsOf(ana)).toEqual([]);

  await run("assign", "--email", ana.email.toUpperCase(), "--due-in", "2w");
  expect(await cardsOf(ana)).toMatchObject([{ dueAt: endOf(addDays(today(), 14)) }]);
  expect((await run("unassign", "--email", ana.email)).stdout).toContain("Withdrawn: 1.");
});

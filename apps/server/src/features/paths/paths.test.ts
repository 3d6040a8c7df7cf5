import { learningPath } from "@companion/core/contracts/paths";
import { expect, test } from "vitest";
import { cardIn, cardsOf, finish, lessonsIn, linkedPages, save, saveOf } from "../../testing/learning";
import { publishContent } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

/** Courses w, x, y and z of one lesson each, and paths through them such as "xy". */
async function setUp(...routes: string[]) {
  const company = await server.company();
  const ana = await company.addPerson({ groups: ["New"] });
  const content = Object.fromEntries([..."wxyz"].map((key) => [key, { selfEnroll: true, lessons: linkedPages("a") }]));
  const paths = routes.map((key) => ({ key, courses: [...key] }));
  const { courses } = await publishContent(company, { courses: content, paths });
  const ask = (action: string, what: object) => company.admin.post(`/${action}`, { emails: [ana.email], ...what });
  const lockOf = async (key: string) => (await cardIn(ana, courses[key]))?.lockedReason;
  const lessonOf = (key: string) => courses[key]!.lessons.a;
  const titles = async () => (await cardsOf(ana)).map(({ course }) => course.title).sort();
  return { company, ana, courses, ask, lockOf, lessonOf, titles };
}

test("assigning a path enrolls in all its courses, and each opens when the one before is completed", async () => {
  const { ana, courses, ask, lockOf, lessonOf } = await setUp("xyz");
  await ask("assign", { paths: ["xyz"], due: { day: "2040-01-01" } });
  expect(await cardIn(ana, courses.y)).toMatchObject({ source: "path", inPath: true, lockedBy: [{ title: "x" }] });
  expect(await lessonsIn(ana, courses.y)).toMatchObject([{ lockedReason: "Finish “x” first" }]);
  expect(await ana.send("PUT", "/progress", saveOf(lessonOf("y")))).toMatchObject({ body: { code: "locked" } });

  await finish(ana, lessonOf("x"));
  expect([await lockOf("y"), await lockOf("z")]).toEqual([null, "Finish “y” first"]);
  const [path] = (await ana.get("/paths")).items;
  expect(path).toEqual(learningPath.parse(path));
  expect(path).toMatchObject({ completedSteps: 1, dueAt: "2040-01-01T23:59:59.000Z" });
  expect(path.steps).toMatchObject([..."xyz"].map((title) => ({ course: { title } })));
  expect(await ana.get(`/paths/${path.id}`)).toEqual(path);
});

test("a course in several paths needs its predecessor in each", async () => {
  const { ana, ask, lockOf, lessonOf } = await setUp("xz", "yz", "wxz");
  await ask("assign", { paths: ["xz", "yz", "wxz"] });
  expect(await lockOf("z")).toBe("Finish “x” and “y” first");
  await finish(ana, lessonOf("y"));
  expect(await lockOf("z")).toBe("Finish “x” first");
});

test("only a path that the learner is on locks anything, and never a course already begun", async () => {
  const { company, ana, ask, lockOf, lessonOf } = await setUp("xy");
  await ask("assign", { courses: ["x", "y"] });
  expect([await lockOf("y"), (await ana.get("/paths")).items]).toEqual([null, []]);
  await save(ana, lessonOf("y"));
  await ask("assign", { paths: ["xy"] });
  expect(await lockOf("y")).toBeNull();

  const [{ id }] = (await ana.get("/paths")).items;
  expect((await (await company.addPerson()).send("GET", `/paths/${id}`)).status).toBe(404);
});

test("a course that a path needs cannot be left or unassigned, and goes when the path does", async () => {
  const { ana, courses, ask, lockOf, titles } = await setUp("xyz");
  const { id } = await ana.post("/enrollments", { courseId: courses.x!.id });
  await ask("assign", { paths: ["xyz"], courses: ["y", "z"] });
  expect((await ana.send("DELETE", `/enrollments/${id}`)).status).toBe(403);
  expect(await ask("unassign", { courses: ["y"] })).toMatchObject({ withdrawn: 0, kept: 1 });

  expect(await ask("unassign", { paths: ["xyz"] })).toMatchObject({ withdrawn: 2, kept: 1 });
  expect([await titles(), await lockOf("z")]).toEqual([["z"], null]);
});

test("republishing a path moves those who are on it, and a new member of its group joins it", async () => {
  const { company, ask, lockOf, titles } = await setUp("xy");
  await ask("assign", { paths: ["xy"], groups: ["New"] });
  await publishContent(company, { paths: [{ key: "xy", courses: ["w", "x"] }] });
  expect([await titles(), await lockOf("x")]).toEqual([["w", "x"], "Finish “w” first"]);

  const ben = await company.addPerson({ groups: ["New"] });
  expect((await ben.get("/paths")).items).toMatchObject([{ steps: [{ lockedReason: null }, { inPath: true }] }]);
});

import { DAY_MS } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { signIn, type Person } from "../../testing/company";
import { assignedCourse, lessonsIn, linkedPages, saveOf } from "../../testing/learning";
import { routesIn } from "../../testing/openApi";
import { startTestServer } from "../../testing/testServer";
import { users } from "./tables";

const server = await startTestServer();
const company = await server.company();

/** With a well-formed call to each route that checks the sign-in in its own read. */
async function learnerWhoHasRead() {
  const ana = await company.addPerson();
  const course = await assignedCourse(company, [ana], "safety", {
    lessons: [...linkedPages("a"), { key: "b", type: "quiz" }],
  });
  const { quizId } = (await lessonsIn(ana, course))[1];
  const attempt = await ana.post(`/quizzes/${quizId}/attempts`);
  const calls: [string, string, object?][] = [
    ["GET", "/enrollments"],
    ["GET", `/courses/${course.id}`],
    ["PUT", "/progress", saveOf(course.lessons.a, { status: "completed" })],
    ["GET", `/quizzes/${quizId}`],
    ["POST", `/quizzes/${quizId}/attempts`],
    ["GET", `/attempts/${attempt.id}`],
    ["PUT", `/attempts/${attempt.id}/answers`, { deviceId: "phone", revision: 1, answers: [] }],
    ["POST", `/attempts/${attempt.id}/submit`],
    ["GET", `/attempts/${attempt.id}/practice`],
  ];
  return { ana, course, calls };
}

const endings: Record<string, (ana: Person) => unknown> = {
  "signing out": (ana) => ana.post("/auth/logout"),
  "a deactivation by another server": (ana) =>
    server.platform.db.update(users).set({ standing: "deactivated" }).where(eq(users.id, ana.id)),
  "thirty days unused": () => server.travel(31 * DAY_MS),
};

test.each(Object.keys(endings))("the busiest routes are refused straight after %s", async (ending) => {
  const { ana, calls } = await learnerWhoHasRead();
  const phones = [];
  while (phones.length < calls.length) phones.push(await signIn(server, ana.email));
  for (const phone of phones) await phone.get("/enrollments");
  for (const phone of phones) await endings[ending](phone);
  for (const [index, call] of calls.entries()) {
    expect([call, await phones[index].send(...call)]).toMatchObject([
      call,
      { status: 401, body: { code: "session_expired" } },
    ]);
  }
});

test("no route takes a token that was good a moment ago", async () => {
  const { ana, course } = await learnerWhoHasRead();
  const routes = (await routesIn(server.anyone)).filter(({ audience }) => audience === "signed in");
  expect(routes.length).toBeGreaterThan(40);
  for (const { name } of routes) {
    const [method, path] = name.replace(/\{[^}]+\}/g, course.id).split(" ");
    const again = await signIn(server, ana.email);
    await again.post("/auth/logout");
    expect([name, (await again.send(method, path)).status]).toEqual([name, 401]);
  }
});

test("someone who only ever opens the list stays signed in", async () => {
  const { ana } = await learnerWhoHasRead();
  for (const days of [20, 20, 20]) {
    server.travel(days * DAY_MS);
    expect((await ana.get("/enrollments")).items).toHaveLength(1);
  }
});

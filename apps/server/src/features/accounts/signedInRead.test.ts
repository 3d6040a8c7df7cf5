import { DAY_MS } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { signIn, type Person } from "../../testing/company";
import { assignedCourse, linkedPages } from "../../testing/learning";
import { routesIn } from "../../testing/openApi";
import { startTestServer } from "../../testing/testServer";
import { users } from "./tables";

const server = await startTestServer();
const company = await server.company();

async function learnerWhoHasRead() {
  const ana = await company.addPerson();
  const course = await assignedCourse(company, [ana], "safety", { lessons: linkedPages("a") });
  const paths = ["/enrollments", `/courses/${course.id}`];
  for (const path of paths) await ana.get(path);
  return { ana, course, paths };
}

const endings: Record<string, (ana: Person) => unknown> = {
  "signing out": (ana) => ana.post("/auth/logout"),
  "a deactivation by another server": (ana) =>
    server.platform.db.update(users).set({ standing: "deactivated" }).where(eq(users.id, ana.id)),
  "thirty days unused": () => server.travel(31 * DAY_MS),
};

test.each(Object.keys(endings))("the list and a course are refused straight after %s", async (ending) => {
  for (const index of [0, 1]) {
    const { ana, paths } = await learnerWhoHasRead();
    await endings[ending](ana);
    expect(await ana.send("GET", paths[index])).toMatchObject({ status: 401, body: { code: "session_expired" } });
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

import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, expect, test, vi } from "vitest";
import { runCli } from "./testing/cli";
import { PASSWORD } from "./testing/company";
import { openSocket } from "./testing/liveSocket";
import { newPostgresDatabase } from "./testing/postgres";
import { publishCourse } from "./testing/publishContent";
import { spawnServer } from "./testing/spawnServer";

const server = await spawnServer({
  LOG_LEVEL: "info",
  TRUST_PROXY: "127.0.0.1",
  DATABASE_URL: await newPostgresDatabase(),
});
afterAll(server.dispose);
const company = await server.company();
const ana = await company.addPerson();

test("with no SMTP_URL the server says where mail goes", () => {
  expect(server.output()).toContain(`mail is written to files in ${server.dataDir}`);
});

test("a bad setting stops the start, by name and with no stack", async () => {
  expect(await runCli(["serve"], { PORT: "eighty" })).toMatchObject({
    exitCode: 1,
    stderr: "PORT: Expected a port number\n",
  });
});

test("logs are JSON that names the real client, and hold no token, password or signed address", async () => {
  const course = await publishCourse(company, "fire", { selfEnroll: true, lessons: [{ key: "plan", type: "pdf" }] });
  await ana.post("/enrollments", { courseId: course.id });
  const { modules } = await ana.get(`/courses/${course.id}`);
  const signed = new URL((await ana.get(`/files/${modules[0].lessons[0].contentKey}`)).url, server.url);
  await (await fetch(signed)).arrayBuffer();
  await openSocket(ana);
  await ana.send("GET", `/nowhere?token=${ana.token}`);
  await ana.send("GET", "/me", undefined, { "x-forwarded-for": "203.0.113.7" });

  await vi.waitFor(() => expect(server.output()).toContain("203.0.113.7"), 10_000);
  const line = server
    .output()
    .split("\n")
    .find((logged) => logged.includes("203.0.113.7"));
  expect(JSON.parse(line!)).toMatchObject({ method: "GET", route: "/me", status: 200, user: ana.id });
  for (const secret of [ana.token!, PASSWORD, server.adminKey, signed.pathname.split("/")[2]!]) {
    expect(server.output()).not.toContain(secret);
  }
});

test("a request under way at shutdown is finished and kept", async () => {
  const headers = { authorization: `Bearer ${ana.token}`, "content-type": "application/json", expect: "100-continue" };
  const slow = request(`${server.url}/me`, { method: "PATCH", headers, agent: false });
  await once(slow, "continue");
  const stopped = server.stop();
  await vi.waitFor(() => expect(server.output()).toContain("Stopping"), 10_000);
  slow.end(JSON.stringify({ displayName: "Ana Costa" }));
  const [reply] = await once(slow, "response");
  expect(await json(reply)).toMatchObject({ displayName: "Ana Costa" });
  await stopped;

  await server.start();
  expect((await ana.get("/me")).displayName).toBe("Ana Costa");
});

import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { startTestServer } from "../../testing/testServer";
import { spreadsheetCsv } from "../csv";
import { rowsOf } from "../database/database";

const server = await startTestServer({ RATE_LIMIT: "40", LOG_LEVEL: "silent" });
const company = await server.company();
const ana = await company.addPerson();
const asJson = { "content-type": "application/json" };

test("a malformed request gets a 400 that names the field", async () => {
  expect(await server.anyone.send("POST", "/auth/login", { email: "ana@example.com", password: 7 })).toMatchObject({
    status: 400,
    body: { code: "invalid_request", message: expect.stringMatching(/^password: /) },
  });
  expect((await server.anyone.send("POST", "/auth/login")).body.message).toMatch(/^body: /);
});

test("an empty body that calls itself JSON is no body", async () => {
  const ben = await company.addPerson();
  expect((await ben.send("POST", "/auth/logout", Buffer.alloc(0), asJson)).status).toBe(200);
});

test("broken JSON, a broken address and an unknown one all get our error shape", async () => {
  const replies = [
    await server.anyone.send("POST", "/auth/login", Buffer.from("{oops"), asJson),
    await server.anyone.send("GET", "/courses/%E0%A4%A"),
    await server.anyone.send("GET", "/nowhere"),
  ];
  expect(replies.map(({ status, body }) => [status, Object.keys(body)])).toEqual([
    [400, ["code", "message"]],
    [400, ["code", "message"]],
    [404, ["code", "message"]],
  ]);
});

test.each(["Ana\u0000", "Ana\ud83d"])(
  "text that the database cannot hold is a 400, not a 500: %j",
  async (displayName) => {
    expect(await ana.send("PATCH", "/me", { displayName })).toMatchObject({
      status: 400,
      body: { message: "displayName: Holds a character that is not text" },
    });
  },
);

test("JSON past 2 MB is refused, naming the limit", async () => {
  expect(await ana.send("PATCH", "/me", { displayName: "x".repeat(2 * 1024 * 1024) })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("2 MB") },
  });
});

test("one person's requests are limited, and nobody else's", async () => {
  const eager = await company.addPerson();
  for (let count = 0; count < 40; count++) await eager.get("/me");
  const refused = await eager.send("GET", "/me");
  expect(refused).toMatchObject({ status: 429, body: { message: expect.stringContaining("40 a minute") } });
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await ana.send("GET", "/me")).status).toBe(200);
});

test("a failed statement shows neither SQL nor a stack", async () => {
  await server.platform.db.execute(sql`alter table sign_ins rename to away`);
  const reply = await ana.send("GET", "/me");
  await server.platform.db.execute(sql`alter table away rename to sign_ins`);
  expect([reply.status, reply.body]).toEqual([
    500,
    { code: "internal", message: "Something went wrong on the server. Try again." },
  ]);
});

test("replies carry security headers, and no shared cache may keep them", async () => {
  expect(Object.fromEntries((await ana.send("GET", "/me")).headers)).toMatchObject({
    "cache-control": "private, no-cache",
    "content-security-policy": expect.stringContaining("default-src 'none'"),
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
  });
});

test("the app is never served on the packages' host name", async () => {
  const reply = await fetch(`${server.platform.settings.contentUrl}/app/courses`, { redirect: "manual" });
  expect(reply.headers.get("location")).toBe(`${server.url}/app/courses`);
});

test("the OpenAPI document is made from the contracts", async () => {
  const { paths } = await server.anyone.get("/openapi.json");
  expect(paths["/auth/login"].post.requestBody.content["application/json"].schema.required).toEqual([
    "email",
    "password",
  ]);
  expect(paths["/me"].get.security).toEqual([{ token: [] }]);
});

test("events leave only after a commit", async () => {
  const heard: unknown[] = [];
  server.platform.events.subscribe((event) => heard.push(event.userIds));
  const emitting = (userId: string, fail: boolean) =>
    server.platform.transaction(async (tx) => {
      tx.emit({ userIds: [userId], signal: { type: "signed_out" } });
      if (fail) throw new Error("rolled back");
    });
  await expect(emitting(company.id, true)).rejects.toThrow("rolled back");
  await emitting(ana.id, false);
  await vi.waitFor(() => expect(heard).toEqual([[ana.id]]), 5_000);
});

test("no cell of a report runs as a formula", () => {
  expect(spreadsheetCsv(["name"], [["=1+1"], ["@home\nand away"], [-3]])).toBe(
    '\uFEFFname\r\n"\'=1+1"\r\n"\'@home\nand away"\r\n-3\r\n',
  );
});

test("the planner learns a table's size straight after a bulk change", async () => {
  const people = Array.from({ length: 3_000 }, (_, n) => ({ email: `n${n}@${company.key}.example`, name: "Many" }));
  await company.admin.post("/people", { people });
  const known = () =>
    rowsOf<{ rows: number }>(server.platform.db, sql`select reltuples as rows from pg_class where relname = 'users'`);
  await vi.waitFor(async () => expect((await known())[0]!.rows).toBeGreaterThan(3_000), 20_000);
});

import { DAY_MS } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { ApiClient } from "../../testing/apiClient";
import { PASSWORD, signIn } from "../../testing/company";
import { linkIn, mailTo } from "../../testing/mailbox";
import { samplePicture } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";
import { upload } from "../../testing/assignments";
import { signIns, users } from "./tables";

const server = await startTestServer();
const { db, settings } = server.platform;
const MINUTE = 60_000;

const newPerson = async () => (await server.company()).addPerson();
const login = (email: string, password = PASSWORD) => server.anyone.send("POST", "/auth/login", { email, password });
const askForLink = (email: string) => server.anyone.send("POST", "/auth/magic-link", { email });
const useLink = (link: URL) =>
  server.anyone.send("POST", "/auth/magic-link/verify", Object.fromEntries(link.searchParams));

async function mailedLink(email: string) {
  await askForLink(email);
  await server.sweep();
  return linkIn(mailTo(email, settings.dataDir).at(-1)!);
}

describe("passwords", () => {
  test("an email matches in any letter case", async () => {
    const ana = await newPerson();
    expect((await login(` ${ana.email.toUpperCase()} `)).body.user).toEqual(await ana.get("/me"));
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const ana = await newPerson();
    const wrong = await login(ana.email, "not it");
    expect(wrong).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
    expect((await login("nobody@example.com")).body).toEqual(wrong.body);
  });

  test("passwords are stored as argon2id, and tokens only as hashes", async () => {
    const ana = await newPerson();
    const [row] = await db.select().from(users).where(eq(users.id, ana.id));
    expect(row!.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await db.select().from(signIns))).not.toContain(ana.token);
  });

  test("ten wrong passwords close one address for fifteen minutes, even when sent at once", async () => {
    const [ana, ben] = [await newPerson(), await newPerson()];
    const replies = await Promise.all(Array.from({ length: 14 }, () => login(ana.email, "guess")));
    expect(replies.filter((reply) => reply.status === 401)).toHaveLength(10);
    expect((await login(ana.email)).body.message).toContain("10 in 15 minutes");
    expect((await login(ben.email)).status).toBe(200);
    server.travel(15 * MINUTE);
    expect((await login(ana.email)).status).toBe(200);
  });

  test("changing the password needs the current one, and signs other devices out", async () => {
    const phone = await newPerson();
    const tablet = await signIn(server, phone.email);
    const newPassword = "a new long phrase";
    expect((await phone.send("PUT", "/me/password", { newPassword })).body.code).toBe("wrong_password");
    await phone.put("/me/password", { currentPassword: PASSWORD, newPassword });
    expect((await phone.send("GET", "/me")).status).toBe(200);
    expect((await tablet.send("GET", "/me")).status).toBe(401);
    expect((await login(phone.email, newPassword)).status).toBe(200);
  });
});

describe("tokens", () => {
  test("signing out ends that token", async () => {
    const ana = await newPerson();
    await ana.post("/auth/logout");
    expect(await ana.send("GET", "/me")).toMatchObject({ status: 401, body: { message: "Session expired" } });
  });

  test("a token ends thirty days after its last use", async () => {
    const [regular, away] = [await newPerson(), await newPerson()];
    server.travel(20 * DAY_MS);
    await regular.get("/me");
    server.travel(11 * DAY_MS);
    expect((await regular.send("GET", "/me")).status).toBe(200);
    expect((await away.send("GET", "/me")).status).toBe(401);
  });

  test.each([
    ["removed", "no_tenant"],
    ["deactivated", "deactivated"],
  ] as const)("someone %s loses their tokens at once, and is told why at sign-in", async (standing, code) => {
    const ana = await newPerson();
    await db.update(users).set({ standing }).where(eq(users.id, ana.id));
    expect((await ana.send("GET", "/me")).status).toBe(401);
    expect(await login(ana.email)).toMatchObject({ status: 403, body: { code } });
    expect((await login(ana.email, "not it")).body.code).toBe("invalid_credentials");
  });
});

describe("magic links", () => {
  test("a link survives a mail scanner, offers the app's scheme, and works once", async () => {
    const ana = await newPerson();
    const link = await mailedLink(ana.email);
    expect(await (await fetch(link)).text()).toContain(`href="learningcompanion://sign-in${link.search}"`);
    const { body } = await useLink(link);
    expect((await new ApiClient(server.url, body.token).get("/me")).id).toBe(ana.id);
    expect((await useLink(link)).body.code).toBe("invalid_link");
  });

  test("a link ends after fifteen minutes", async () => {
    const link = await mailedLink((await newPerson()).email);
    server.travel(15 * MINUTE);
    expect((await useLink(link)).body.code).toBe("invalid_link");
  });

  test("for fifteen minutes after a link, a forgotten password can be replaced", async () => {
    const { body } = await useLink(await mailedLink((await newPerson()).email));
    const reset = () =>
      new ApiClient(server.url, body.token).send("PUT", "/me/password", { newPassword: "a new long phrase" });
    expect((await reset()).status).toBe(200);
    server.travel(15 * MINUTE);
    expect((await reset()).body.code).toBe("wrong_password");
  });

  test("an unknown address gets the same reply, and no mail", async () => {
    const known = await askForLink((await newPerson()).email);
    expect((await askForLink("stranger@example.com")).text).toBe(known.text);
    await server.sweep();
    expect(mailTo("stranger@example.com", settings.dataDir)).toEqual([]);
  });

  test("the eleventh link in fifteen minutes is refused", async () => {
    const statuses = [];
    for (let count = 0; count < 11; count++) statuses.push((await askForLink("eager@example.com")).status);
    expect(statuses).toEqual([...Array(10).fill(200), 429]);
  });

  test("a token with markup in it stays text on the page", async () => {
    const page = await server.anyone.send("GET", `/auth/magic-link?token=${encodeURIComponent('"><script>')}`);
    expect(page.text).toContain("token=%22%3E%3Cscript%3E");
  });
});

test("a person changes their own name and time zone, and nothing else", async () => {
  const ana = await newPerson();
  const changed = await ana.patch("/me", { displayName: "Ana Costa", timezone: "Europe/Lisbon", role: "instructor" });
  expect(changed).toMatchObject({ displayName: "Ana Costa", timezone: "Europe/Lisbon", role: "learner" });
  expect((await ana.send("PATCH", "/me", { timezone: "Lisbon" })).body.message).toMatch(/^timezone: /);
});

test("a photo is cut to a small square, replaces the last, and can be removed", async () => {
  const ana = await newPerson();
  const choose = async (bytes: Buffer) => ana.send("PUT", "/me/photo", await upload(ana, "me.png", bytes));
  const first = (await choose(await samplePicture(1200, 800))).body.avatarUrl;
  const shown = await sharp(await (await fetch(server.url + first)).arrayBuffer()).metadata();
  expect([shown.width, shown.height]).toEqual([384, 384]);

  expect((await choose(Buffer.from("not a picture"))).body.code).toBe("not_a_picture");
  expect((await ana.get("/me")).avatarUrl).toBe(first);

  expect((await ana.put("/me/photo", { key: null })).avatarUrl).toBeNull();
  expect((await server.anyone.send("GET", first)).status).toBe(404);
});

test("tenant add has a dry run, and changes nothing when repeated", async () => {
  const add = async (...more: string[]) =>
    JSON.parse((await server.cli("tenant", "add", "Globex", "--name", "Globex", "--json", ...more)).stdout);
  expect(await add("--dry-run")).toMatchObject({ key: "globex", changed: true, dryRun: true });
  expect(await add()).toMatchObject({ changed: true });
  expect(await add()).toMatchObject({ changed: false });
});

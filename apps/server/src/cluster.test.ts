import path from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { createLog } from "./platform/log";
import { readSettings } from "./platform/settings";
import { openStorage } from "./platform/storage/openStorage";
import { ApiClient } from "./testing/apiClient";
import { runCli, type Variables } from "./testing/cli";
import type { Company, Person } from "./testing/company";
import { openSocket } from "./testing/liveSocket";
import { linkIn } from "./testing/mailbox";
import { newPostgresDatabase, onPostgres } from "./testing/postgres";
import { publishContent } from "./testing/publishContent";
import { samplePdf } from "./testing/samples";
import { scratchFolder } from "./testing/scratch";
import { seaweedAbsent, startSeaweed } from "./testing/seaweed";
import { startSmtp, type SmtpServer } from "./testing/smtp";
import { spawnServer, type SpawnedServer } from "./testing/spawnServer";

describe.skipIf(!onPostgres || seaweedAbsent)("two servers (needs PostgreSQL, and SeaweedFS's weed on PATH)", () => {
  let first: SpawnedServer;
  let second: SpawnedServer;
  let smtp: SmtpServer;
  let company: Company;
  let shared: Variables;
  const cleanUps: (() => Promise<void>)[] = [];
  const onSecond = (person: Person) => new ApiClient(second.url, person.token);

  beforeAll(async () => {
    const s3 = await startSeaweed();
    smtp = await startSmtp();
    cleanUps.push(s3.dispose, smtp.stop);
    shared = {
      ...s3.variables,
      SMTP_URL: smtp.url,
      DATABASE_URL: await newPostgresDatabase(),
      LOG_LEVEL: "info",
    };
    // Started together, so they race to migrate and to make the secrets.
    [first, second] = await Promise.all([spawnServer(shared), spawnServer(shared)]);
    cleanUps.push(first.dispose, second.dispose);
    company = await first.company();
  });
  afterAll(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

  test("a file published through one is served by the other, on a link that either signed", async () => {
    const pdf = await samplePdf(2);
    const lessons = [{ key: "plan", type: "pdf" as const, file: pdf }];
    const { courses } = await publishContent(company, { courses: { fire: { selfEnroll: true, lessons } } });
    const ana = await company.addPerson();
    await onSecond(ana).post("/enrollments", { courseId: courses.fire!.id });
    const { modules } = await ana.get(`/courses/${courses.fire!.id}`);
    const link = new URL((await ana.get(`/files/${modules[0].lessons[0].contentKey}`)).url, first.url);
    expect(Buffer.from(await (await fetch(second.url + link.pathname)).arrayBuffer())).toEqual(pdf);
  });

  test("a reply written on one server reaches a socket on the other", async () => {
    const [ana, ben] = [await company.addPerson(), await company.addPerson()];
    const post = await ana.post("/posts", { topic: "General", title: "Exits", body: "Where are they?" });
    const socket = await openSocket(ana);
    await onSecond(ben).post(`/posts/${post.id}/comments`, { body: "Follow the green signs." });
    await expect.poll(() => JSON.stringify(socket.received), { timeout: 10_000 }).toContain("green signs");
  });

  test("scheduled work runs once: each link is mailed one time, and works on either server", async () => {
    const people = await Promise.all(Array.from({ length: 10 }, () => company.addPerson()));
    await Promise.all(
      people.map(({ email }, index) =>
        new ApiClient((index % 2 ? first : second).url).post("/auth/magic-link", { email }),
      ),
    );
    await vi.waitFor(() => expect(people.flatMap(({ email }) => smtp.mailTo(email)).length).toBeGreaterThan(9), 30_000);
    for (const { email, id } of people) {
      const [mail, ...copies] = smtp.mailTo(email);
      const signedIn = await new ApiClient(second.url).post(
        "/auth/magic-link/verify",
        Object.fromEntries(linkIn(mail!).searchParams),
      );
      expect([signedIn.user.id, copies]).toEqual([id, []]);
    }
  });

  test("wrong passwords are counted across both", async () => {
    const statuses = [];
    for (let count = 0; count < 12; count++) {
      const server = new ApiClient((count % 2 ? first : second).url);
      statuses.push(
        (await server.send("POST", "/auth/login", { email: "cleo@example.com", password: "guess" })).status,
      );
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test("a backup takes the bucket's files, and a restore puts them back", async () => {
    await publishContent(company, { courses: { guide: { lessons: [{ key: "plan", type: "pdf" }] } } });
    const target = { ...shared, DATA_DIR: scratchFolder(), DATABASE_URL: await newPostgresDatabase() };
    const { storage } = await openStorage(readSettings(target), createLog("error"));
    async function contents() {
      const all: Record<string, Buffer> = {};
      for await (const key of storage.list("")) all[key] = await buffer(await storage.read(key));
      return all;
    }
    const [before, backup] = [await contents(), path.join(scratchFolder(), "backup.zip")];
    expect(before).not.toEqual({});

    expect(await second.cli("backup", backup)).toMatchObject({ exitCode: 0 });
    for (const key of Object.keys(before)) await storage.remove(key);
    expect(await runCli(["restore", backup], target)).toMatchObject({ exitCode: 0 });
    expect(await contents()).toEqual(before);
  });
});

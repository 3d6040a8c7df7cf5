import { join } from "node:path";
import { DAY_MS } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { AdminClient } from "../../cli/adminClient";
import { importStaff } from "../../cli/importStaff";
import { type Company, PASSWORD, signIn } from "../../testing/company";
import { inFolder } from "../../testing/contentFolder";
import { publishCourse } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";
import { groups, users } from "../accounts/tables";

const server = await startTestServer();
const { db } = server.platform;

/** `ana@` stands for an address of this company's own. */
function importList(company: Company, text: string, dryRun = false) {
  const admin = new AdminClient({ ...server, tenant: company.key, dryRun });
  const files = { "staff.csv": text.replaceAll("@,", `@${company.key}.example,`) };
  return inFolder(files, (folder) => importStaff(admin, join(folder, "staff.csv")));
}
const addressOf = (name: string, company: Company) => `${name}@${company.key}.example`;
const login = (email: string, password = PASSWORD) => server.anyone.send("POST", "/auth/login", { email, password });
const headcount = (company: Company) => db.$count(users, eq(users.tenantId, company.id));

describe("importing", () => {
  const list = `email,name,role,groups,timezone,password\nana@,Ana,instructor,Yard;Leads,Asia/Tokyo,${PASSWORD}\nben@,Ben,,yard,,`;

  test("adds people who can sign in, and changes nothing when repeated", async () => {
    const company = await server.company();
    expect(await importList(company, list, true)).toMatchObject({ added: 2 });
    expect(await headcount(company)).toBe(0);

    expect(await importList(company, list)).toMatchObject({ changed: true, added: 2, groupsAdded: 2 });
    const ana = await signIn(server, addressOf("ana", company));
    expect(ana.user).toMatchObject({ displayName: "Ana", role: "instructor", timezone: "Asia/Tokyo" });
    expect(await importList(company, list)).toMatchObject({ changed: false, added: 0, updated: 0, unchanged: 2 });
    expect((await ana.send("GET", "/me")).status).toBe(200);
  });

  test("updates what the list gives, and keeps what it says nothing about", async () => {
    const company = await server.company();
    await importList(company, list);
    expect(await importList(company, "email,name\nANA@,Ana Silva")).toMatchObject({ updated: 1 });
    const { user } = await signIn(server, addressOf("ana", company));
    expect(user).toMatchObject({ displayName: "Ana Silva", role: "instructor", timezone: "Asia/Tokyo" });
    expect(await importList(company, "email,name,groups\nana@,Ana Silva,leads;YARD\nben@,Ben,")).toMatchObject({
      updated: 1,
      unchanged: 1,
    });
  });

  test("spares a password that someone chose, until the list gives a new one", async () => {
    const company = await server.company();
    await importList(company, list);
    const ana = await signIn(server, addressOf("ana", company));
    await ana.put("/me/password", { currentPassword: PASSWORD, newPassword: "her own secret" });

    expect(await importList(company, list)).toMatchObject({ changed: false });
    expect((await login(ana.email, "her own secret")).status).toBe(200);
    expect(await importList(company, list.replace(PASSWORD, "a fresh start"))).toMatchObject({ updated: 1 });
    expect((await login(ana.email, "a fresh start")).status).toBe(200);
    expect((await ana.send("GET", "/me")).status).toBe(401);
  });

  test("gives someone who joins a group its courses, with as many days as the first members had", async () => {
    const company = await server.company();
    await publishCourse(company, "fire", { lessons: [{ key: "q", type: "quiz" }] });
    await importList(company, "email,name,groups\nben@,Ben,Yard");
    await server.cli("assign", "--tenant", company.key, "--course", "fire", "--group", "Yard", "--due-in", "30d");
    server.travel(10 * DAY_MS);

    expect(await importList(company, list)).toMatchObject({ enrollmentsAdded: 1 });
    const { items } = await (await signIn(server, addressOf("ana", company))).get("/enrollments");
    expect(items).toMatchObject([{ source: "assigned", course: { title: "fire" } }]);
    expect(Math.round((Date.parse(items[0].dueAt) - server.platform.now().getTime()) / DAY_MS / 5) * 5).toBe(30);
  });

  test("keeps nothing of a list with an email from another tenant", async () => {
    const [company, other] = [await server.company(), await server.company()];
    const { email } = await other.addPerson();
    await expect(importList(company, `${list}\n${email.toUpperCase()},Eve,,,,`)).rejects.toThrow(
      /staff.csv:4: .*another tenant/,
    );
    expect(await headcount(company)).toBe(0);
    expect(await db.$count(groups, eq(groups.tenantId, company.id))).toBe(0);
  });

  test("by the command, takes a Czech list only once its encoding is named", async () => {
    const company = await server.company();
    const email = addressOf("jiri", company);
    const files = { "staff.csv": iconv.encode(`email,name,password\n${email},Jiří Dvořák,${PASSWORD}`, "cp1250") };
    await inFolder(files, async (folder) => {
      const command = ["people", "import", join(folder, "staff.csv"), "--tenant", company.key];
      expect((await server.cli(...command)).stderr).toContain("staff.csv:2: The file is not UTF-8");
      await server.cli(...command, "--encoding", "windows-1250");
    });
    expect((await signIn(server, email)).user.displayName).toBe("Jiří Dvořák");
  });

  test("by the command, names a bad row and keeps nothing", async () => {
    const company = await server.company();
    const files = { "staff.csv": "email,name\ngood@example.com,Good\nnot an address,Bad" };
    const run = await inFolder(files, (folder) =>
      server.cli("people", "import", join(folder, "staff.csv"), "--tenant", company.key),
    );
    expect(run).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('staff.csv:3: email "not an address"') });
    expect(await headcount(company)).toBe(0);
  });
});

describe("leaving", () => {
  const people = (company: Company, ...args: string[]) => server.cli("people", ...args, "--tenant", company.key);

  test("deactivation stops tokens at once and outlasts an import; reactivation finds the records intact", async () => {
    const company = await server.company();
    const course = await publishCourse(company, "fire", { selfEnroll: true, lessons: [{ key: "q", type: "quiz" }] });
    const ana = await company.addPerson();
    await ana.post("/enrollments", { courseId: course.id });

    expect((await people(company, "deactivate", ana.email)).stdout).toContain(`Deactivated ${ana.email}`);
    expect((await ana.send("GET", "/enrollments")).status).toBe(401);
    expect(await importList(company, `email,name\n${ana.email},Ana Silva`)).toMatchObject({ inactive: 1 });
    expect((await login(ana.email)).status).not.toBe(200);

    await people(company, "reactivate", "--email", ana.email);
    expect((await ana.send("GET", "/enrollments")).status).toBe(401);
    expect((await (await signIn(server, ana.email)).get("/enrollments")).items).toHaveLength(1);
  });

  test("someone back from deactivation gets what their group was assigned meanwhile", async () => {
    const company = await server.company();
    await publishCourse(company, "fire", { lessons: [{ key: "q", type: "quiz" }] });
    const { email } = await company.addPerson({ groups: ["Yard"] });
    await company.admin.put("/people/standing", { emails: [email], standing: "deactivated" });
    await company.admin.post("/assign", { courses: ["fire"], groups: ["Yard"] });
    await company.admin.put("/people/standing", { emails: [email], standing: "active" });
    expect((await (await signIn(server, email)).get("/enrollments")).items).toHaveLength(1);
  });

  test("a transcript holds one person's records, also after they have left", async () => {
    const [company, other] = [await server.company(), await server.company()];
    const { lessons } = await publishCourse(company, "fire", { lessons: [{ key: "page", type: "interactive" }] });
    const [ana, ben] = [await company.addPerson(), await company.addPerson()];
    await company.admin.post("/assign", { courses: ["fire"], emails: [ana.email, ben.email] });
    await ana.put("/progress", { lessonId: lessons.page, deviceId: "phone", clientSeq: 1, status: "completed" });
    await people(company, "remove", ana.email);

    const { stdout } = await people(company, "transcript", ana.email.toUpperCase());
    expect(stdout.trim().split("\r\n").slice(1)).toEqual([
      expect.stringContaining(`${ana.email},Ana Silva,removed,fire,fire,Completed,100`),
    ]);
    expect(await people(other, "transcript", ana.email)).toMatchObject({ exitCode: 1, stdout: "" });
  });

  test("one call takes at most 1,000 people", async () => {
    const emails = Array.from({ length: 1_001 }, (_, n) => `p${n}@example.com`);
    const reply = await (await server.company()).admin.send("PUT", "/people/standing", { emails, standing: "removed" });
    expect(reply.body.message).toContain("at most 1,000 people");
  });

  test("someone removed has no tenant, and another tenant cannot remove them", async () => {
    const [company, other] = [await server.company(), await server.company()];
    const ana = await company.addPerson();
    const remove = (by: Company) =>
      by.admin.send("PUT", "/people/standing", { emails: [ana.email], standing: "removed" });
    expect((await remove(other)).status).toBe(404);
    expect((await remove(company)).body.changed).toBe(true);
    expect((await remove(company)).body.changed).toBe(false);
    expect(await login(ana.email)).toMatchObject({ status: 403, body: { code: "no_tenant" } });
  });
});

import { hash } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { assignedCourse, cardIn, finish, linkedPages, save } from "../../testing/learning";
import { publishContent } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";
import { auditLog } from "../audit/tables";
import { files } from "../files/tables";
import { PDF_SWEEP } from "./issueCertificates";

const server = await startTestServer({ LOG_LEVEL: "silent" });
const { db, storage } = server.platform;

async function setUp(name = "Ana Silva") {
  const company = await server.company();
  const ana = await company.addPerson({ name });
  await publishContent(company, { certificates: [{ key: "standard", title: "Certificate of completion" }] });
  const course = await assignedCourse(company, [ana], "fire", {
    certificate: "standard",
    lessons: linkedPages("a", "b"),
  });
  const certificates = async () => (await ana.get("/certificates")).items;
  async function earn() {
    await finish(ana, course.lessons.a, course.lessons.b);
    return (await certificates())[0];
  }
  return { company, ana, course, certificates, earn };
}

test("completing a course issues a certificate whose PDF is made once, for its owner alone", async () => {
  const { company, ana, course, certificates, earn } = await setUp();
  const certificate = await earn();
  expect(certificate).toMatchObject({ courseId: course.id, verifyCode: expect.stringMatching(/^[0-9A-Z]{12}$/) });
  expect(await cardIn(ana, course)).toMatchObject({ certificateId: certificate.id, completedAt: certificate.issuedAt });

  const { url } = await ana.get(`/files/${certificate.pdfKey}`);
  const pdf = Buffer.from(await (await fetch(new URL(url, server.url))).arrayBuffer());
  expect([pdf.toString("latin1", 0, 5), hash("sha256", pdf)]).toEqual(["%PDF-", certificate.sha256]);

  await ana.patch("/me", { displayName: "Ana Costa" });
  await server.sweep(PDF_SWEEP);
  expect(await certificates()).toEqual([certificate]);
  expect(await db.$count(files, eq(files.ownerId, ana.id))).toBe(1);

  const ben = await company.addPerson();
  expect((await ben.send("GET", `/certificates/${certificate.id}`)).status).toBe(404);
  expect((await ben.send("GET", `/files/${certificate.pdfKey}`)).status).toBe(404);
});

test("a course with no template issues none", async () => {
  const { company, ana, certificates } = await setUp();
  await finish(ana, (await assignedCourse(company, [ana], "plain", { lessons: linkedPages("a") })).lessons.a);
  expect(await certificates()).toEqual([]);
});

test("devices that finish a course at once get one certificate", async () => {
  const { ana, course, certificates } = await setUp();
  const lastSaves = Array.from({ length: 20 }, (_, device) =>
    save(ana, device % 2 ? course.lessons.a : course.lessons.b, { deviceId: `device-${device}`, status: "completed" }),
  );
  await Promise.all(lastSaves);
  expect(await certificates()).toHaveLength(1);
});

test("a failure to store the PDF loses no completion, and is tried again", async () => {
  const { ana, course, certificates, earn } = await setUp();
  const broken = vi.spyOn(storage, "put").mockRejectedValue(new Error("The disk is full"));
  expect(await earn()).toMatchObject({ pdfKey: null });
  await server.sweep(PDF_SWEEP);
  server.travel(61_000);
  await server.sweep(PDF_SWEEP);
  expect((await cardIn(ana, course))?.status).toBe("completed");

  broken.mockRestore();
  expect(await certificates()).toMatchObject([{ pdfKey: null }]);
  server.travel(121_000);
  await server.sweep(PDF_SWEEP);
  expect(await certificates()).toMatchObject([{ pdfKey: expect.any(String) }]);
});

test("Verify is public, keeps a name as text, forgives how a code is typed, and knows no other code", async () => {
  const { verifyCode } = await (await setUp("<script>alert(1)</script>")).earn();
  const page = await server.anyone.send("GET", `/verify/${verifyCode.toLowerCase().replace(/^.{4}/, "$&-")}`);
  expect(page.text).toContain("<h1>Valid</h1>");
  expect(page.text).toContain("&lt;script&gt;alert(1)");
  expect(page.text).not.toContain("<script>");
  for (const code of ["AAAAAAAAAAAA", "%3Cb%3E"]) {
    const unknown = await server.anyone.send("GET", `/verify/${code}`);
    expect([unknown.status, unknown.text]).toEqual([404, expect.stringContaining("<h1>Not found</h1>")]);
  }
});

test("only its own company revokes a certificate, which is audited once and shows on Verify", async () => {
  const { company, ana, course, certificates, earn } = await setUp();
  const { verifyCode: code } = await earn();
  expect((await (await server.company()).admin.send("POST", "/certificates/revoke", { code })).status).toBe(404);
  await company.admin.post("/certificates/revoke?dryRun=true", { code });
  expect(await certificates()).toMatchObject([{ revoked: false }]);

  const run = await server.cli("certificate", "revoke", code, "--tenant", company.key, "--reason", "Issued in error");
  expect(run.stdout).toContain(`Revoked ${code}, issued to Ana Silva`);
  expect(await company.admin.post("/certificates/revoke", { code })).toMatchObject({ changed: false });
  expect((await server.anyone.send("GET", `/verify/${code}`)).text).toContain("<h1>Revoked</h1>");
  expect(await cardIn(ana, course)).toMatchObject({ status: "completed", certificateId: null });
  const audited = await db.select().from(auditLog).where(eq(auditLog.action, "certificate.revoke"));
  expect(audited).toMatchObject([{ details: { reason: "Issued in error" } }]);
});

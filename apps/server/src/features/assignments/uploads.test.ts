import { readdirSync } from "node:fs";
import { Readable } from "node:stream";
import { limits } from "@companion/core/limits";
import { DAY_MS } from "@companion/core/time/zones";
import { expect, test } from "vitest";
import { sendUpload, setAssignment, upload } from "../../testing/assignments";
import type { Person } from "../../testing/company";
import { startTestServer } from "../../testing/testServer";
import { forgetUnattached } from "./unattachedUploads";

const server = await startTestServer();
const company = await server.company();
const ana = await company.addPerson();

const linkStatus = async (person: Person, { key }: { key: string }) =>
  (await person.send("GET", `/files/${key}`)).status;
const startingWith = (signature: string) => Buffer.concat([Buffer.from(signature, "latin1"), Buffer.alloc(200)]);

const storedCount = async () => (await Readable.from(server.platform.storage.list("files/")).toArray()).length;

test("an upload gives its key, name, size and type", async () => {
  const form = new FormData();
  form.append("file", new Blob(["MZ is short for Mozambique."]), "Żółć 山田.txt");
  expect(await ana.post("/uploads", form)).toEqual({
    key: expect.any(String),
    name: "Żółć 山田.txt",
    size: 27,
    mime: "text/plain",
  });
});

test("a phone gives the real name beside its copy's, and a name keeps no folder or unseen character", async () => {
  const { body } = await sendUpload(ana, "3F2A.pdf", "x", `?name=${encodeURIComponent("../plans/exit\u202e.pdf")}`);
  expect(body.name).toBe("exit.pdf");
});

test("a file of exactly 50 MB is taken", async () => {
  expect(await upload(ana, "film.mp4", Buffer.alloc(limits.uploadBytes))).toMatchObject({ size: limits.uploadBytes });
});

test.each([
  ["film.mp4", () => Buffer.alloc(limits.uploadBytes + 1), 413, "50 MB"],
  ["setup.EXE", () => Buffer.alloc(5_000_000), 400, "is a program"],
  ["windows.pdf", () => startingWith("MZ\x90"), 400, "is a program"],
  ["linux.png", () => startingWith("\x7fELF"), 400, "is a program"],
  ["mac.docx", () => startingWith("\xcf\xfa\xed\xfe"), 400, "is a program"],
  ["script.txt", () => "#!/bin/sh\necho hello", 400, "is a program"],
  ["nothing.txt", () => "", 400, "is empty"],
  [`${"x".repeat(255)}.txt`, () => "x", 400, "at most 255 characters"],
])("%.20s is refused with the reason, and nothing of it is kept", async (name, content, status, reason) => {
  const before = await storedCount();
  expect(await sendUpload(ana, name, content())).toMatchObject({
    status,
    body: { message: expect.stringContaining(reason) },
  });
  expect(await storedCount()).toBe(before);
  expect(readdirSync(server.platform.scratchDir)).toEqual([]);
});

test("a request with no file, or with a file cut short, gets a 400", async () => {
  const cutShort = Buffer.from('--cut\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nhalf');
  const replies = [
    await ana.send("POST", "/uploads", {}),
    await ana.send("POST", "/uploads", new FormData()),
    await ana.send("POST", "/uploads", cutShort, { "content-type": "multipart/form-data; boundary=cut" }),
  ];
  expect(replies.map(({ status, body }) => `${status} ${body.message.slice(0, 5)}`)).toEqual(
    Array(3).fill("400 file:"),
  );
});

test("an upload is served only as a download, to its owner and, once handed in, the course's instructors", async () => {
  const [dana, eli] = [
    await company.addPerson({ role: "instructor" }),
    await company.addPerson({ role: "instructor" }),
  ];
  const path = await setAssignment(company, ana, {}, { instructors: [dana.email] });
  const page = await upload(ana, "plan.html", "<script>alert(1)</script>");
  await ana.put(`${path}/submission`, { files: [page] });
  expect([await linkStatus(ana, page), await linkStatus(dana, page)]).toEqual([200, 404]);

  await ana.post(`${path}/submit`);
  const outsiders = [eli, await company.addPerson(), await (await server.company()).addPerson({ role: "instructor" })];
  for (const outsider of outsiders) expect(await linkStatus(outsider, page)).toBe(404);

  const download = await fetch(new URL((await dana.get(`/files/${page.key}`)).url, server.url));
  expect(await download.text()).toBe("<script>alert(1)</script>");
  expect(download.headers.get("content-disposition")).toMatch(/^attachment/);
  expect(download.headers.get("x-content-type-options")).toBe("nosniff");
});

test("uploads in no submission are kept to the newest twenty and for a day, and attached ones for good", async () => {
  const ben = await company.addPerson();
  const attached = await upload(ben, "kept.txt");
  await ben.put(`${await setAssignment(company, ben)}/submission`, { files: [attached] });
  const loose = [];
  for (let count = 0; count < 21; count++) loose.push(await upload(ben, `${count}.txt`));
  expect([await linkStatus(ben, loose[0]!), await linkStatus(ben, loose[1]!)]).toEqual([404, 200]);

  server.travel(2 * DAY_MS);
  await server.sweep(forgetUnattached.name);
  expect([await linkStatus(ben, loose[20]!), await linkStatus(ben, attached)]).toEqual([404, 200]);
});

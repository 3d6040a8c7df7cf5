import { readdirSync } from "node:fs";
import { Readable } from "node:stream";
import { HOST_PAGE } from "@companion/core/contracts/files";
import { describe, expect, test } from "vitest";
import { samplePage, samplePicture, sampleScorm, zipOf } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";
import { saveFile, type NewFile } from "./saveFile";
import { linkTo } from "./signedLinks";
import { findFile, findFilesByHash, picturePath, removeFile } from "./storedFiles";
import { unpackPackage } from "./unpackPackage";

const server = await startTestServer();
const { platform } = server;
const company = await server.company();

const save = (name: string, body: NewFile["body"] | string, more: Partial<NewFile> = {}) =>
  saveFile(platform, {
    tenantId: company.id,
    purpose: "lesson",
    name,
    body: typeof body === "string" ? Buffer.from(body) : body,
    ...more,
  });
const link = async (key: string) => linkTo(platform, (await findFile(platform.db, key))!);

async function everythingKept() {
  const keys = readdirSync(platform.scratchDir);
  for await (const key of platform.storage.list("")) keys.push(key);
  return keys;
}

describe("saving", () => {
  test("the same published bytes are one file in a tenant, and another file in the next", async () => {
    const first = await save("a.mp4", "same bytes");
    const before = await everythingKept();
    expect(await save("b.mp4", Readable.from([Buffer.from("same "), Buffer.from("bytes")]))).toEqual(first);
    expect(await everythingKept()).toEqual(before);

    const other = await server.company();
    expect((await findFilesByHash(platform.db, other.id, "lesson", [first.sha256])).size).toBe(0);
    expect((await save("a.mp4", "same bytes", { tenantId: other.id })).key).not.toBe(first.key);
  });

  test("a file past its limit is refused and leaves nothing", async () => {
    const before = await everythingKept();
    await expect(save("big.pdf", Buffer.alloc(2 ** 20 + 1), { maxBytes: 2 ** 20 })).rejects.toThrow("limit of 1 MB");
    expect(await everythingKept()).toEqual(before);
  });
});

describe("a signed link", () => {
  test.each([
    [undefined, 200, "0123456789", null],
    ["bytes=2-4", 206, "234", "bytes 2-4/10"],
    ["bytes=7-", 206, "789", "bytes 7-9/10"],
    ["bytes=-2", 206, "89", "bytes 8-9/10"],
    ["bytes=0-0,5-5", 200, "0123456789", null],
    ["bytes=10-", 416, expect.stringContaining("bad_range"), "bytes */10"],
  ])("answers the range %s with %i", async (range, status, text, contentRange) => {
    const { url } = await link((await save("digits.mp4", "0123456789")).key);
    const reply = await fetch(url, { headers: range ? { range } : {} });
    expect([reply.status, await reply.text(), reply.headers.get("content-range")]).toEqual([
      status,
      text,
      contentRange,
    ]);
  });

  test("tells the size to HEAD", async () => {
    const { url } = await link((await save("digits.mp4", "0123456789")).key);
    expect((await fetch(url, { method: "HEAD" })).headers.get("content-length")).toBe("10");
  });

  test.each([
    ["page.html", "lesson"],
    ['Ana\'s "plan" é.pdf', "upload"],
  ] as const)("gives %s, kept as %s, only as a download", async (name, purpose) => {
    const { headers } = await fetch((await link((await save(name, name, { purpose })).key)).url);
    expect(headers.get("content-type")).toBe("application/octet-stream");
    expect(decodeURIComponent(headers.get("content-disposition")!)).toBe(`attachment; filename*=UTF-8''${name}`);
  });

  test("stops working when it expires or is altered", async () => {
    const { url } = await link((await save("a.pdf", "expiring")).key);
    expect((await fetch(url.replace(/\.(\d{13})\./, ".9$1."))).status).toBe(403);
    server.travel(14 * 60_000);
    expect((await fetch(url)).status).toBe(200);
    server.travel(61_000);
    expect(await (await fetch(url)).json()).toMatchObject({ code: "link_expired" });
  });
});

test("a picture needs no sign-in and is cached for good, and no other file is served that way", async () => {
  const picture = await save("cover.png", await samplePicture(), { purpose: "picture" });
  const { headers } = await server.anyone.send("GET", picturePath(picture.key));
  expect([headers.get("content-type"), headers.get("cache-control")]).toEqual([
    "image/png",
    expect.stringContaining("immutable"),
  ]);
  expect((await server.anyone.send("GET", picturePath((await save("a.png", "x")).key))).status).toBe(404);
});

describe("a package", () => {
  test("is served unpacked with its host page, from the content host alone", async () => {
    const { key } = await save("drill.zip", await sampleScorm());
    await unpackPackage(platform, key, "scorm12");
    const { url, package: unpacked } = await link(key);
    const base = unpacked!.baseUrl!;

    const page = await fetch(base + unpacked!.items[0]!.href);
    expect([page.headers.get("content-type"), page.headers.get("x-frame-options")]).toEqual(["text/html", null]);
    expect(await page.text()).toContain("Part 1");
    expect(await (await fetch(base + HOST_PAGE)).text()).toContain("Scorm12API");
    expect((await fetch(`${base}missing.js`)).status).toBe(404);
    expect((await fetch(`${server.url}${new URL(base).pathname}part-1.html`)).status).toBe(404);
    expect((await fetch(base.replace(/[^/]+\/$/, `${url.split("/").at(-2)}/part-1.html`))).status).toBe(403);
  });

  test("may be one HTML page, or have spaces and accents in its names", async () => {
    const zip = await zipOf({ "Mi día/index.html": samplePage("Zipped") });
    for (const [file, heading] of [
      [await save("Tour.html", samplePage("Alone")), "Alone"],
      [await save("tour.zip", zip), "Zipped"],
    ] as const) {
      const { items } = await unpackPackage(platform, file.key, "interactive");
      const { baseUrl } = (await link(file.key)).package!;
      expect(await (await fetch(baseUrl + items[0]!.href)).text()).toContain(heading);
    }
  });

  test.each([
    ["size", 24],
    ["checksum", 16],
  ])("with a file whose %s is wrong is refused halfway, and leaves nothing", async (_field, offset) => {
    const pages = Object.fromEntries(Array.from({ length: 30 }, (_, n) => [`${n}.js`, "fine"]));
    const zip = await zipOf({ "index.html": "x".repeat(5_000), ...pages });
    zip.writeUInt32LE(10, zip.indexOf("PK\x01\x02") + offset);
    const { key } = await save("liar.zip", zip);
    const before = await everythingKept();
    await expect(unpackPackage(platform, key, "interactive")).rejects.toMatchObject({ status: 422 });
    expect(await everythingKept()).toEqual(before);
  });

  test("is removed whole", async () => {
    const before = await everythingKept();
    const { key } = await save("drill.zip", await sampleScorm("2004"));
    await unpackPackage(platform, key, "scorm2004");
    await removeFile(platform, key);
    expect([await findFile(platform.db, key), await everythingKept()]).toEqual([undefined, before]);
  });
});

import fc from "fast-check";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, describe, expect, test } from "vitest";
import { damagedBytes } from "../../testing/damagedBytes";
import { ZipFile } from "yazl";
import { sampleScorm, zipOf } from "../../testing/samples";
import { UnreadableFile } from "../unreadableFile";
import { readPackage, type PackageKind } from "./readPackage";

const folder = mkdtempSync(join(tmpdir(), "packages-"));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(zip: Buffer | Promise<Buffer>, kind: PackageKind = "scorm12") {
  writeFileSync(join(folder, "package.zip"), await zip);
  return readPackage(join(folder, "package.zip"), kind);
}

function manifest(href: string, { type = "sco", files = [] as string[] } = {}) {
  return `<manifest xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_rootv1p2">
    <organizations><organization><item identifier="i" identifierref="r"><title>The drill</title></item></organization></organizations>
    <resources><resource identifier="r" adlcp:scormtype="${type}" href="${href}">
      ${files.map((file) => `<file href="${file}"/>`).join("")}
    </resource></resources></manifest>`;
}

/** yazl writes only proper names, so others are patched in. */
async function renamed(zip: Promise<Buffer>, from: string, to: string) {
  return Buffer.from((await zip).toString("latin1").replaceAll(from, to), "latin1");
}

const launchOf = async (...args: Parameters<typeof read>) => (await read(...args)).contents.items[0]!.href;

describe("a SCORM zip", () => {
  test("lists its SCOs in order", async () => {
    const { contents, notes } = await read(sampleScorm("2004", 2), "scorm2004");
    expect(contents).toMatchObject({ version: "2004", items: [{ id: "part-1" }, { href: "part-2.html" }] });
    expect(notes).toEqual([]);
  });

  test("may be wrapped in a folder, beside what Finder adds", async () => {
    const zip = zipOf({
      "My drill/imsmanifest.xml": manifest("a.html"),
      "My drill/a.html": "",
      "__MACOSX/imsmanifest.xml": "",
    });
    expect(await launchOf(zip)).toBe("My%20drill/a.html");
  });

  test.each(["go/Día 1.html", "go/D%C3%ADa%201.html", "GO\\día 1.HTML", "./go/Día 1.html"])(
    "finds the launch file spelt as %s",
    async (href) => {
      const zip = zipOf({ "imsmanifest.xml": manifest(`${href}?a=1`), "go/Día 1.html": "" });
      expect(await launchOf(zip)).toBe("go/D%C3%ADa%201.html?a=1");
    },
  );

  test("may have the backslashes that PowerShell writes", async () => {
    const zip = zipOf({ "imsmanifest.xml": manifest("go/a.html"), "go_a.html": "" });
    expect(await launchOf(renamed(zip, "go_a.html", "go\\a.html"))).toBe("go/a.html");
  });

  test("notes other missing files, and that there is no SCO", async () => {
    const xml = manifest("a.html", { type: "asset", files: ["a.html", "logo.png"] });
    const { notes } = await read(zipOf({ "imsmanifest.xml": xml, "a.html": "" }));
    expect(notes).toEqual([expect.stringContaining("not in the zip: logo.png."), expect.stringContaining("no SCO")]);
  });

  test.each([
    [{ "index.html": "" }, /no imsmanifest\.xml/],
    [{ "inner.zip": "" }, /another zip, inner\.zip/],
    [{ "imsmanifest.xml": manifest("gone.html") }, /launch file of "The drill", gone\.html, is not in the zip/],
    [{ "imsmanifest.xml": manifest("../a.html"), "a.html": "" }, /is not in the zip/],
    [{ "imsmanifest.xml": manifest("") }, /"The drill" has no launch file/],
    [{ "imsmanifest.xml": manifest("https://example.com/a.html") }, /outside the package/],
    [{ "imsmanifest.xml": "<html></html>" }, /no <manifest> element/],
    [{ "a/imsmanifest.xml": "", "b/imsmanifest.xml": "" }, /a\/imsmanifest\.xml or from b\/imsmanifest\.xml/],
  ])("of %j is refused with its cause", async (files, cause) => {
    await expect(read(zipOf(files))).rejects.toThrow(cause);
  });

  test("of the other version is refused with the type to use", async () => {
    await expect(read(sampleScorm("2004"))).rejects.toThrow("Give the lesson the type scorm2004.");
  });
});

describe("an interactive zip", () => {
  test("starts from its topmost index.html, or its only page", async () => {
    expect(await launchOf(zipOf({ "x/lib/index.html": "", "x/index.html": "" }), "interactive")).toBe("x/index.html");
    expect(await launchOf(zipOf({ "story.html": "", "app.js": "" }), "interactive")).toBe("story.html");
  });

  test("with no page is refused", async () => {
    await expect(read(zipOf({ "app.js": "" }), "interactive")).rejects.toThrow("no index.html");
  });
});

describe("any zip is refused", () => {
  test.each(["../out.js", "/abs/o.js", "..\\out.js", "C:/out.js"])("for the path %s", async (path) => {
    const zip = renamed(zipOf({ "index.html": "", "inside.js": "" }), "inside.js", path);
    await expect(read(zip, "interactive")).rejects.toThrow("a path that leaves its folder");
  });

  test("for a link", async () => {
    const zip = new ZipFile();
    zip.addBuffer(Buffer.from("../elsewhere"), "index.html", { mode: 0o120777 });
    zip.end();
    await expect(read(buffer(zip.outputStream), "interactive")).rejects.toThrow("holds a link");
  });

  test("for unpacking to more than 4 GB, before anything is inflated", async () => {
    const zip = await zipOf({ "index.html": "a", "b.bin": "b" });
    const header = Buffer.from("PK\x01\x02");
    for (const at of [zip.indexOf(header), zip.lastIndexOf(header)]) zip.writeUInt32LE(3 * 2 ** 30, at + 24);
    await expect(read(zip, "interactive")).rejects.toThrow("the limit of 4 GB");
  });

  test("for holding more than 50,000 files", async () => {
    const one = await zipOf({ "index.html": "" });
    const [start, end] = [one.indexOf("PK\x01\x02"), one.indexOf("PK\x05\x06")];
    const directory = Buffer.concat(Array(50_001).fill(one.subarray(start, end)));
    one.writeUInt16LE(50_001, end + 10);
    const zip = Buffer.concat([one.subarray(0, start), directory, one.subarray(end)]);
    await expect(read(zip, "interactive")).rejects.toThrow("the limit of 50,000 files");
  });
});

describe("damage gives a package or a named fault, never a crash", () => {
  async function settles(zip: Buffer | Promise<Buffer>) {
    await read(zip).then(
      ({ contents }) => expect(contents.items).not.toEqual([]),
      (error) => expect(error).toBeInstanceOf(UnreadableFile),
    );
  }

  test("in the zip", async () => {
    await fc.assert(fc.asyncProperty(damagedBytes(await sampleScorm("1.2", 2)), settles), { numRuns: 300 });
  });

  test("in the manifest", async () => {
    const xml = manifest("a.html", { files: ["a.html"] });
    await fc.assert(
      fc.asyncProperty(fc.nat(xml.length), fc.nat(40), fc.string({ unit: "binary-ascii" }), (at, length, text) =>
        settles(zipOf({ "imsmanifest.xml": xml.slice(0, at) + text + xml.slice(at + length), "a.html": "" })),
      ),
    );
  });
});

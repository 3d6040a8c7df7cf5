import { readFileSync } from "node:fs";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { sharedCases } from "../../testing/sharedCases";
import { readManifest } from "./readManifest";

test("reads the manifests that authoring tools wrote", ({ skip }) => {
  skip(sharedCases.absent, sharedCases.whySkipped);
  const read = (name: string) => readFileSync(sharedCases.path("scorm-manifests", name));
  const cases = Object.entries<any>(JSON.parse(read("expected.json").toString()));
  expect(cases).not.toEqual([]);
  for (const [name, { version, title, items }] of cases) {
    expect(readManifest(read(name)), name).toMatchObject({
      version,
      title,
      items: items.map(({ mastery_score, scaled_passing_score, ...item }: any) => ({
        ...item,
        masteryScore: mastery_score,
        scaledPassingScore: scaled_passing_score,
      })),
    });
  }
});

const manifest = `<?xml version="1.0"?>
  <cp:manifest xmlns:cp="http://www.imsglobal.org/xsd/imscp_v1p1" xmlns:a="http://www.adlnet.org/xsd/adlcp_v1p3">
    <cp:organizations default="used">
      <cp:organization identifier="unused"><cp:title>Old</cp:title></cp:organization>
      <cp:organization identifier="used"><cp:title>Sécurité &amp; santé</cp:title>
        <cp:item identifier="chapter"><cp:title>A heading only</cp:title>
          <cp:item identifier="x" identifierref="r" parameters="?n=1"><cp:title>One</cp:title></cp:item>
          <cp:item identifier="x" identifierref="r"><a:dataFromLMS>level=2</a:dataFromLMS></cp:item>
        </cp:item>
      </cp:organization>
    </cp:organizations>
    <cp:resources xml:base="content/">
      <cp:resource identifier="r" a:scormType="sco" xml:base="one" href="go.html?v=3#top"/>
    </cp:resources>
  </cp:manifest>`;

test.each([
  ["UTF-8", Buffer.from(manifest)],
  ["UTF-16", Buffer.from(`\ufeff${manifest}`, "utf16le")],
])("follows prefixes, bases, parameters and nesting in %s, and keeps repeated ids apart", (_name, bytes) => {
  expect(readManifest(bytes)).toMatchObject({
    version: "2004",
    title: "Sécurité & santé",
    items: [
      { id: "x", title: "One", type: "sco", href: "content/one/go.html?v=3&n=1#top" },
      { id: "x#2", launchData: "level=2" },
    ],
  });
});

test("a manifest is read in the code page that it names, and is refused if it needs one and names none", () => {
  const russian = manifest.replace("Sécurité &amp; santé", "Охрана труда");
  const named = russian.replace("?>", ' encoding="windows-1251"?>');
  expect(readManifest(iconv.encode(named, "cp1251")).title).toBe("Охрана труда");
  expect(() => readManifest(iconv.encode(russian, "cp1251"))).toThrow("Save it as UTF-8");
});

// Small, real files of each kind that a course can hold. The same arguments give the same bytes.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { ZipFile } from "yazl";
import { repoRoot } from "./cli";

/** An H.264 clip that shows the seconds counting up. */
export function sampleVideo(seconds: 4 | 200 = 4): Buffer {
  return readFileSync(join(repoRoot, `apps/server/src/testing/fixtures/video-${seconds}s.mp4`));
}

/** Each page reads "Page 2 of 3". */
export async function samplePdf(pages = 3): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let page = 1; page <= pages; page++) pdf.addPage().drawText(`Page ${page} of ${pages}`, { x: 60, y: 760 });
  return Buffer.from(await pdf.save());
}

export function samplePicture(width = 320, height = 180, background = "#2f69ff"): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

export function samplePage(heading = "An interactive page", body = ""): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${heading}</title><main><h1>${heading}</h1>${body}</main></html>`;
}

export function zipOf(files: Record<string, string | Buffer>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addBuffer(Buffer.from(content), name, { mtime: new Date("2026-01-01T12:00:00Z") });
  }
  zip.end();
  return buffer(zip.outputStream);
}

const scormDialects = {
  "1.2": {
    namespaces:
      'xmlns="http://www.imsproject.org/xsd/imscp_rootv1p1p2" xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_rootv1p2"',
    scoAttribute: "adlcp:scormtype",
    script: scoScript("API", "LMS", "Finish", "cmi.core.lesson_location", "cmi.core.lesson_status"),
  },
  "2004": {
    namespaces: 'xmlns="http://www.imsglobal.org/xsd/imscp_v1p1" xmlns:adlcp="http://www.adlnet.org/xsd/adlcp_v1p3"',
    scoAttribute: "adlcp:scormType",
    script: scoScript("API_1484_11", "", "Terminate", "cmi.location", "cmi.completion_status"),
  },
};

function scoScript(api: string, prefix: string, finish: string, location: string, status: string): string {
  return `<p id="page"></p><button id="next">Next</button> <button id="finish">Finish</button><script>
    const lms = parent.${api};
    lms.${prefix}Initialize("");
    let page = Number(lms.${prefix}GetValue("${location}")) || 1;
    const show = () => (document.getElementById("page").textContent = "Page " + page);
    document.getElementById("next").onclick = () => {
      lms.${prefix}SetValue("${location}", String(++page));
      lms.${prefix}Commit("");
      show();
    };
    document.getElementById("finish").onclick = () => {
      lms.${prefix}SetValue("${status}", "completed");
      lms.${prefix}${finish}("");
    };
    show();
  </script>`;
}

/** Parts are `part-1`, `part-2`… Each shows "Page 1"; its Next button commits a bookmark, and Finish completes it. */
export function sampleScorm(version: "1.2" | "2004" = "1.2", parts = 1): Promise<Buffer> {
  const { namespaces, scoAttribute, script } = scormDialects[version];
  const numbers = Array.from({ length: parts }, (_, index) => index + 1);
  const items = numbers.map(
    (n) => `<item identifier="part-${n}" identifierref="r${n}"><title>Part ${n}</title></item>`,
  );
  const resources = numbers.map(
    (n) => `<resource identifier="r${n}" type="webcontent" ${scoAttribute}="sco" href="part-${n}.html"/>`,
  );
  return zipOf({
    "imsmanifest.xml": `<?xml version="1.0"?><manifest identifier="sample" ${namespaces}>
      <organizations default="o"><organization identifier="o"><title>Sample</title>${items.join("")}</organization></organizations>
      <resources>${resources.join("")}</resources></manifest>`,
    ...Object.fromEntries(numbers.map((n) => [`part-${n}.html`, samplePage(`Part ${n}`, script)])),
  });
}

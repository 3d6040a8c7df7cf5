import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { expect, test } from "vitest";
import { fontNamed } from "./fonts";
import { renderCertificate } from "./renderCertificate";
import { textRuns } from "./textRuns";

async function printed(learnerName: string, courseTitle = "Fire safety") {
  const bytes = await renderCertificate({
    heading: "Certificate of completion",
    issuer: "Acme Ltd",
    learnerName,
    courseTitle,
    date: "6 January 2027",
    signer: "Dana Whitfield",
    signerTitle: null,
    verifyCode: "7KQ2M9XWPA4D",
    verifyUrl: "https://learn.example.com/verify/7KQ2M9XWPA4D",
  });
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const page = await document.getPage(1);
  const items = (await page.getTextContent()).items.filter((item) => "str" in item);
  const right = Math.max(...items.map(({ transform, width }) => transform[4] + width));
  const text = items.map(({ str }) => str).join("");
  return { text, pages: document.numPages, fits: right < page.view[2]!, links: await page.getAnnotations() };
}

test.each(["Łukasz Żółć", "Nguyễn Thị", "山田 太郎", "محمد علي", "Иван Петров", "דוד כהן", "김민준", "สมชาย", "प्रिया"])(
  "every letter of %s has a glyph",
  (name) => {
    const glyphs = textRuns(name, "regular").flatMap(({ text, font }) => fontNamed(font).layout(text).glyphs);
    expect(glyphs.map(({ id }) => id)).not.toContain(0);
  },
);

test("the PDF holds the name as text, however its accents were typed, and links to Verify", async () => {
  for (const name of ["Łukasz Żółć", "Nguyễn Thị", "山田 太郎"]) {
    expect((await printed(name.normalize("NFD"))).text).toContain(name);
  }
  expect((await printed("Ana")).links).toMatchObject([{ url: "https://learn.example.com/verify/7KQ2M9XWPA4D" }]);
});

test("a right-to-left name starts at the right, around whatever runs left to right", () => {
  const fromLeft = (line: string) => textRuns(line, "regular").map(({ text }) => text.trim());
  expect(fromLeft("محمد علي").filter(Boolean)).toEqual(["علي", "محمد"]);
  expect(fromLeft("السلامة (ISO 45001)").join("")).toBe("(ISO 45001)السلامة");
});

test("the longest name and title fit on the one page, uncut", async () => {
  const { text, pages, fits } = await printed("W".repeat(200), "A long title ".repeat(23));
  expect([pages, fits, text.match(/title/g)?.length]).toEqual([1, true, 23]);
  expect(text).toContain("W".repeat(200));
});

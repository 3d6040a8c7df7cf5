import { readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import { afterAll, expect, test } from "vitest";
import { writeLargePdf } from "../../testing/largePdf";
import { samplePdf } from "../../testing/samples";
import { scratchFolder } from "../../testing/scratch";
import { countPages } from "./countPages";

const file = path.join(scratchFolder(), "guide.pdf");
afterAll(() => rmSync(file));

function count(bytes: Uint8Array | string) {
  writeFileSync(file, bytes);
  return countPages(file);
}

async function encrypted(userPassword: string) {
  const pdf = await PDFDocument.load(await samplePdf(3));
  pdf.encrypt({ ownerPassword: "owner", userPassword, permissions: { modifying: false } });
  return pdf.save();
}

test("a PDF of nearly 4 GB is counted", async () => {
  writeLargePdf(file, 400, 10_700_000);
  expect(await countPages(file)).toBe(400);
});

test("a PDF that only restricts editing is counted", async () => {
  expect(await count(await encrypted(""))).toBe(3);
});

test("a PDF that needs a password is refused", async () => {
  await expect(count(await encrypted("secret"))).rejects.toThrow("needs a password");
});

test("a PDF that is cut short, or states more pages than it has, is refused", async () => {
  writeLargePdf(file, 3, 100);
  const whole = readFileSync(file, "latin1");
  expect(await count(whole)).toBe(3);
  await expect(count(whole.slice(0, 600))).rejects.toThrow("damaged");
  await expect(count(whole.replace("/Count 3", "/Count 4"))).rejects.toThrow("damaged");
});

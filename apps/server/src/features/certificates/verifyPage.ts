import { eq } from "drizzle-orm";
import escapeHtml from "escape-html";
import type { Platform } from "../../platform/platform";
import { completionDate } from "./completionDate";
import { certificates, type CertificateRow } from "./tables";
import { readVerifyCode } from "./verifyCode";

const verdicts = {
  valid: { word: "Valid", mark: "✓", color: "#0b7f58", line: "This certificate is genuine." },
  revoked: { word: "Revoked", mark: "✕", color: "#cf2718", line: "Its issuer has withdrawn this certificate." },
  unknown: {
    word: "Not found",
    mark: "?",
    color: "#666d82",
    line: "No certificate has this code. Check each character.",
  },
};

function factsOf(certificate: CertificateRow): string {
  const facts = {
    "Issued to": certificate.learnerName,
    Course: certificate.courseTitle,
    Completed: completionDate(certificate),
    "Issued by": certificate.issuer,
    Code: certificate.verifyCode,
    ...(certificate.sha256 && { "SHA-256 of the PDF": certificate.sha256 }),
  };
  const rows = Object.entries(facts).map(([name, fact]) => `<dt>${name}</dt><dd><bdi>${escapeHtml(fact)}</bdi></dd>`);
  return `<dl>${rows.join("")}</dl>`;
}

function pageFor(certificate: CertificateRow | undefined): string {
  const { word, mark, color, line } = verdicts[certificate ? (certificate.revoked ? "revoked" : "valid") : "unknown"];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>Certificate check: ${word}</title>
<style>
  :root { color-scheme: light dark; font-family: system-ui, sans-serif }
  body { margin: 0; background: light-dark(#fff, #1c1e26); color: light-dark(#1c1e26, #f8f9fa) }
  main { max-width: 26rem; margin: 8vh auto; padding: 0 1.5rem; overflow-wrap: anywhere }
  h1, p, .mark { margin: .5rem auto; text-align: center }
  .mark { width: 5rem; border-radius: 50%; background: ${color}; color: #fff; font-size: 2.5rem; line-height: 5rem }
  p, dt { color: light-dark(#666d82, #adb2c3) }
  dl { margin-top: 2rem; padding: .25rem 1.25rem 1.25rem; border: 1px solid light-dark(#e9eaec, #424650); border-radius: 16px }
  dt { margin-top: 1rem; font-size: .875rem }
  dd { margin: .125rem 0 0; font-weight: 600 }
</style>
<main>
  <div class="mark" aria-hidden="true">${mark}</div>
  <h1>${word}</h1>
  <p>${line}</p>
  ${certificate ? factsOf(certificate) : ""}
</main>
</html>`;
}

/** What anyone who holds a certificate's code may know of it. */
export async function verifyPage(code: string, { db }: Platform): Promise<{ status: number; html: string }> {
  const [certificate] = await db
    .select()
    .from(certificates)
    .where(eq(certificates.verifyCode, readVerifyCode(code)));
  return { status: certificate ? 200 : 404, html: pageFor(certificate) };
}

import type { CertificateRow } from "./tables";

/** Such as 6 January 2027, by the learner's calendar, and the same on the PDF and the Verify page. */
export function completionDate({ issuedAt, timezone }: CertificateRow): string {
  return new Date(issuedAt).toLocaleDateString("en-GB", { dateStyle: "long", timeZone: timezone });
}

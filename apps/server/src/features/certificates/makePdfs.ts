import { and, eq, isNull, lte, sql } from "drizzle-orm";
import { onlyRow } from "../../platform/database/database";
import type { Sweep } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { saveFile } from "../files/saveFile";
import { removeFile } from "../files/storedFiles";
import { completionDate } from "./completionDate";
import { PDF_SWEEP } from "./issueCertificates";
import { certificates, type CertificateRow } from "./tables";
import { verifyUrl } from "./verifyCode";

const PDFS_PER_PASS = 200;

async function storePdf(certificate: CertificateRow, platform: Platform): Promise<void> {
  const { id, userId: ownerId, verifyCode } = certificate;
  const { renderCertificate } = await import("./pdf/renderCertificate");
  const body = await renderCertificate({
    ...certificate,
    date: completionDate(certificate),
    verifyUrl: verifyUrl(platform.settings.publicUrl, verifyCode),
  });
  const { tenantId } = onlyRow(
    await platform.db.select({ tenantId: users.tenantId }).from(users).where(eq(users.id, ownerId)),
  );
  const name = `certificate-${verifyCode}.pdf`;
  const file = await saveFile(platform, { tenantId, ownerId, purpose: "certificate", name, body });
  const kept = await platform.db
    .update(certificates)
    .set({ pdfKey: file.key, sha256: file.sha256 })
    .where(and(eq(certificates.id, id), isNull(certificates.pdfKey)))
    .returning({ id: certificates.id });
  if (kept.length === 0) await removeFile(platform, file.key);
}

/** Never throws, as the sweep will try again. If two make the same PDF at once, the first to finish stands. */
export async function tryToMakePdf(certificate: CertificateRow, platform: Platform): Promise<void> {
  try {
    await storePdf(certificate, platform);
  } catch (error) {
    platform.log.error({ err: error, certificate: certificate.id }, "A certificate's PDF was not made this time");
  }
}

/** Claiming also sets the next try, 1 to 16 minutes on, so that a crash and a failure are retried alike. */
async function claimNext({ db, now }: Platform): Promise<CertificateRow | undefined> {
  const moment = now().toISOString();
  const next = db
    .select({ id: certificates.id })
    .from(certificates)
    .where(and(isNull(certificates.pdfKey), lte(certificates.pdfDueAt, moment)))
    .orderBy(certificates.pdfDueAt)
    .limit(1)
    .for("update", { skipLocked: true });
  const [claimed] = await db
    .update(certificates)
    .set({
      pdfTries: sql`${certificates.pdfTries} + 1`,
      pdfDueAt: sql`${moment}::timestamptz + 2 ^ least(${certificates.pdfTries}, 4) * interval '1 minute'`,
    })
    .where(eq(certificates.id, next))
    .returning();
  return claimed;
}

export const makePdfs: Sweep = {
  name: PDF_SWEEP,
  schedule: "*/15 * * * * *",
  async run(platform) {
    for (let made = 0; made < PDFS_PER_PASS; made++) {
      const certificate = await claimNext(platform);
      if (!certificate) return;
      await tryToMakePdf(certificate, platform);
    }
  },
};

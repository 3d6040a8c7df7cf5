import type { Certificate } from "@companion/core/contracts/certificates";
import type { List } from "@companion/core/contracts/common";
import { and, desc, eq, type SQL } from "drizzle-orm";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { tryToMakePdf } from "./makePdfs";
import { certificates, type CertificateRow } from "./tables";
import { verifyUrl } from "./verifyCode";

async function ownCertificates(caller: Caller, platform: Platform, only?: SQL): Promise<Certificate[]> {
  const read = (): Promise<CertificateRow[]> =>
    platform.db
      .select()
      .from(certificates)
      .where(and(eq(certificates.userId, caller.id), only))
      .orderBy(desc(certificates.issuedAt), certificates.id);

  let rows = await read();
  // Someone who has just finished should not wait behind everyone else who has. Retries are left to the sweep.
  const fresh = rows.find(({ pdfKey, pdfTries }) => pdfKey === null && pdfTries <= 1);
  if (fresh) rows = await tryToMakePdf(fresh, platform).then(read);
  return rows.map((row) => ({ ...row, verifyUrl: verifyUrl(platform.settings.publicUrl, row.verifyCode) }));
}

export async function listCertificates(caller: Caller, platform: Platform): Promise<List<Certificate>> {
  return { items: await ownCertificates(caller, platform) };
}

export async function showCertificate(caller: Caller, id: string, platform: Platform): Promise<Certificate> {
  const [certificate] = await ownCertificates(caller, platform, eq(certificates.id, id));
  if (!certificate) throw notFound("certificate");
  return certificate;
}

import { z } from "zod";
import { instant } from "./common";

export const certificate = z.object({
  id: z.string(),
  userId: z.string(),
  courseId: z.string(),
  courseTitle: z.string(),
  learnerName: z.string(),
  issuedAt: instant,
  verifyCode: z.string(),
  verifyUrl: z.string(),
  /** Both are null for the moment between the completion and the making of the PDF. */
  pdfKey: z.string().nullable(),
  sha256: z.string().nullable(),
  revoked: z.boolean(),
});
export type Certificate = z.infer<typeof certificate>;

export const verifyParams = z.object({ code: z.string() });

export const revokeRequest = z.strictObject({ code: z.string().max(100), reason: z.string().max(1_000).optional() });
export type RevokeRequest = z.infer<typeof revokeRequest>;

export const revokedCertificate = certificate
  .pick({ verifyCode: true, learnerName: true, courseTitle: true })
  .extend({ changed: z.boolean() });
export type RevokedCertificate = z.infer<typeof revokedCertificate>;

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

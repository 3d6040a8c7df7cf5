import { z } from "zod";
import { instant } from "./common";

export const auditRow = z.object({
  id: z.number(),
  createdAt: instant,
  /** Null for the back office. */
  actorEmail: z.string().nullable(),
  action: z.string(),
  details: z.unknown(),
});
export type AuditRow = z.infer<typeof auditRow>;

export const auditQuery = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

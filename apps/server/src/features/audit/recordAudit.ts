import type { Tx } from "../../platform/database/database";
import { auditLog } from "./tables";

export interface AuditEntry {
  tenantId: string;
  /** Null for the back office. */
  actorId: string | null;
  /** Such as "essay.grade". */
  action: string;
  details: object;
}

export async function recordAudit(tx: Tx, entry: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values(entry);
}

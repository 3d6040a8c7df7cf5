import { prepared, type Tx } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { auditLog } from "./tables";

export interface AuditEntry {
  tenantId: string;
  /** Null for the back office. */
  actorId: string | null;
  /** Such as "essay.grade". */
  action: string;
  details: object;
}

const insertEntry = prepared((db) =>
  db
    .insert(auditLog)
    .values(placeholders(auditLog, ["tenantId", "actorId", "action", "details"]))
    .prepare("insert_audit_entry"),
);

export async function recordAudit(tx: Tx, entry: AuditEntry): Promise<void> {
  await insertEntry(tx).execute({ ...entry });
}

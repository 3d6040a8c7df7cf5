import { sql } from "drizzle-orm";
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

/** Many entries in one statement, in the order given. */
export async function recordBackOfficeEntries(
  tx: Tx,
  tenantId: string,
  entries: Pick<AuditEntry, "action" | "details">[],
): Promise<void> {
  if (entries.length === 0) return;
  await tx.execute(sql`
    insert into ${auditLog} (tenant_id, action, details) select ${tenantId}, action, details
    from json_to_recordset(${JSON.stringify(entries)}::text::json) as given (action text, details jsonb)`);
}

import type { AuditRow } from "@companion/core/contracts/audit";
import type { Page } from "@companion/core/contracts/common";
import { and, eq, gt } from "drizzle-orm";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { auditLog } from "./tables";

const PAGE_SIZE = 1_000;

/** Oldest first. */
export async function listAudit({ tenantId }: Admin, afterId: number, { db }: Platform): Promise<Page<AuditRow>> {
  const { id, createdAt, action, details } = auditLog;
  const items = await db
    .select({ id, createdAt, actorEmail: users.email, action, details })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .where(and(eq(auditLog.tenantId, tenantId), gt(id, afterId)))
    .orderBy(id)
    .limit(PAGE_SIZE);
  return { items, nextCursor: items[PAGE_SIZE - 1]?.id.toString() ?? null };
}

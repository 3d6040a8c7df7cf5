import type { AddedTenant, NewTenant } from "@companion/core/contracts/tenants";
import { eq, ne } from "drizzle-orm";
import { onlyRow } from "../../platform/database/database";
import type { Platform } from "../../platform/platform";
import { commitUnlessDryRun } from "../audit/adminChange";
import { recordAudit } from "../audit/recordAudit";
import { tenants } from "./tables";

/** Adds the tenant, or gives an existing one its new name. */
export function addTenant({ key, name }: NewTenant, dryRun: boolean, platform: Platform): Promise<AddedTenant> {
  return commitUnlessDryRun(dryRun, platform, async (tx) => {
    const written = await tx
      .insert(tenants)
      .values({ key, name })
      .onConflictDoUpdate({ target: tenants.key, set: { name }, setWhere: ne(tenants.name, name) })
      .returning({ id: tenants.id });
    const { id } = onlyRow(await tx.select({ id: tenants.id }).from(tenants).where(eq(tenants.key, key)));
    const changed = written.length > 0;
    if (changed) await recordAudit(tx, { tenantId: id, actorId: null, action: "tenant.add", details: { key, name } });
    return { id, key, name, changed };
  });
}

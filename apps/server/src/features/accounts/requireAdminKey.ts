import { tenantKey } from "@companion/core/contracts/tenants";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { ApiError, invalidField } from "../../platform/errors";
import type { Platform } from "../../platform/platform";
import { sameSecret } from "../../platform/tokens";
import { bearerToken } from "./authenticate";
import { tenants } from "./tables";

/** Checks the admin key, and fills `request.admin` from the path's `:tenant` and the query's `dryRun`. */
export function requireAdminKey(adminKey: string, { db }: Platform): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (!sameSecret(bearerToken(request), adminKey)) {
      throw new ApiError(401, "wrong_admin_key", "That is not this server's admin key. Check DATA_DIR or ADMIN_KEY.");
    }
    const { tenant: key } = request.params as { tenant?: string };
    if (key === undefined) return;

    const { dryRun = "false" } = request.query as { dryRun?: unknown };
    if (dryRun !== "true" && dryRun !== "false") throw invalidField("dryRun", "Expected true or false");

    const wanted = tenantKey.safeParse(key).data ?? "";
    const [tenant] = await db.select({ id: tenants.id }).from(tenants).where(eq(tenants.key, wanted));
    if (!tenant) throw new ApiError(404, "not_found", `There is no tenant "${key}". Add it with: companion tenant add`);
    request.admin = { tenantId: tenant.id, dryRun: dryRun === "true" };
  };
}

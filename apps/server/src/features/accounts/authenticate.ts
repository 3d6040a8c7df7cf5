import { DAY_MS } from "@companion/core/time/zones";
import { eq, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { preparedSql } from "../../platform/database/preparedSql";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { signIns, users } from "./tables";

const LIFETIME_MS = 30 * DAY_MS;

/** A sign-in ends thirty days after its last use. */
export function signInExpiry(now: Date): string {
  return new Date(now.getTime() + LIFETIME_MS).toISOString();
}

/** The `from` and `where` that find the sign-in `tokenHash` and its person, provided that it holds at `now`. */
export const fromLiveSignIn = sql`from ${signIns} join ${users} on id = user_id
  where token_hash = ${sql.placeholder("tokenHash")} and expires_at > ${sql.placeholder("now")} and standing = 'active'`;

const liveSignIn = preparedSql<{ tokenHash: string; now: string }, { caller: Caller; expiresAt: string }>(
  "live_sign_in",
  sql`select expires_at "expiresAt", json_build_object('id', id, 'tenantId', tenant_id, 'role', role,
        'displayName', display_name, 'timezone', timezone, 'tokenHash', token_hash) as caller
      ${fromLiveSignIn}`,
);

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export async function authenticate(tokenHash: string, platform: Platform): Promise<Caller> {
  const now = platform.now();
  const [found] = await liveSignIn(platform.db, { tokenHash, now: now.toISOString() });
  if (!found) throw new ApiError(401, "session_expired", "Session expired");

  const renewedOverADayAgo = Date.parse(found.expiresAt) - now.getTime() < LIFETIME_MS - DAY_MS;
  if (renewedOverADayAgo) {
    await platform.db
      .update(signIns)
      .set({ expiresAt: signInExpiry(now) })
      .where(eq(signIns.tokenHash, tokenHash));
  }
  return found.caller;
}

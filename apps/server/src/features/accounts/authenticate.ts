import { DAY_MS } from "@companion/core/time/zones";
import { and, eq, gt, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { prepared } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { hashToken } from "../../platform/tokens";
import { signIns, users } from "./tables";

const LIFETIME_MS = 30 * DAY_MS;

/** A sign-in ends thirty days after its last use. */
export function signInExpiry(now: Date): string {
  return new Date(now.getTime() + LIFETIME_MS).toISOString();
}

const liveSignIn = prepared((db) =>
  db
    .select({
      id: users.id,
      tenantId: users.tenantId,
      role: users.role,
      displayName: users.displayName,
      timezone: users.timezone,
      expiresAt: signIns.expiresAt,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(
      and(
        eq(signIns.tokenHash, sql.placeholder("tokenHash")),
        gt(signIns.expiresAt, sql.placeholder("now")),
        eq(users.standing, "active"),
      ),
    )
    .prepare("live_sign_in"),
);

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export async function authenticate(token: string, platform: Platform): Promise<Caller> {
  const now = platform.now();
  const tokenHash = hashToken(token);
  const [found] = await liveSignIn(platform.db).execute({ tokenHash, now: now.toISOString() });
  if (!found) throw new ApiError(401, "session_expired", "Session expired");

  const { expiresAt, ...person } = found;
  const renewedOverADayAgo = Date.parse(expiresAt) - now.getTime() < LIFETIME_MS - DAY_MS;
  if (renewedOverADayAgo) {
    await platform.db
      .update(signIns)
      .set({ expiresAt: signInExpiry(now) })
      .where(eq(signIns.tokenHash, tokenHash));
  }
  return { ...person, tokenHash };
}

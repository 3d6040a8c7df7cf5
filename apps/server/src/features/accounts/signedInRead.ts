// Checking a sign-in is a round trip to the database, which is a fifth of the time of the busiest routes. Those check it
// in the statement that reads their reply instead, so a sign-out or a deactivation still holds at once on every server.
import { sql, type SQL } from "drizzle-orm";
import type { FastifyError, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { preparedSql } from "../../platform/database/preparedSql";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { hashToken } from "../../platform/tokens";
import { authenticate, bearerToken, fromLiveSignIn } from "./authenticate";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Promises that the route begins with a `signedInRead`. Its `request.caller` is unchecked until then. */
    usesSignedInRead?: true;
  }
}

/** Short enough that a sign-in which is in use still gets renewed. */
const REMEMBERED_MS = 10 * 60_000;

/** Says whose a token was, never that it still holds. */
const lastSeen = new LRUCache<string, { caller: Caller; until: number }>({ max: 10_000 });

async function checkAndRemember(tokenHash: string, platform: Platform): Promise<Caller> {
  lastSeen.delete(tokenHash);
  const caller = await authenticate(tokenHash, platform);
  lastSeen.set(tokenHash, { caller, until: platform.now().getTime() + REMEMBERED_MS });
  return caller;
}

export async function identifyCaller(request: FastifyRequest, platform: Platform): Promise<Caller> {
  const tokenHash = hashToken(bearerToken(request));
  const seen = request.routeOptions.config.usesSignedInRead && lastSeen.get(tokenHash);
  return seen && platform.now().getTime() < seen.until ? seen.caller : checkAndRemember(tokenHash, platform);
}

/** An error handler. A request refused before its `signedInRead` must still be told if its sign-in has ended. */
export async function checkBeforeRefusing(
  error: FastifyError,
  request: FastifyRequest,
  platform: Platform,
): Promise<never> {
  // Only Fastify's own refusals, such as of a malformed body, have a `statusCode`.
  const isBeforeRoute = error.statusCode !== undefined;
  if (isBeforeRoute && request.routeOptions.config.usesSignedInRead && request.caller) {
    await checkAndRemember(request.caller.tokenHash, platform);
  }
  throw error;
}

/** A prepared read, with the caller as `userId` and `tenantId`, that throws 401 unless they are still signed in. */
export function signedInRead<Values extends object, Row>(
  name: string,
  statement: SQL,
): (caller: Caller, values: Values, platform: Platform) => Promise<Row[]> {
  const read = preparedSql<object, Row>(
    name,
    sql`select * from (${statement}) found where exists (select ${fromLiveSignIn})`,
  );
  return async ({ id: userId, tenantId, tokenHash }, values, platform) => {
    const rows = await read(platform.db, { ...values, userId, tenantId, tokenHash, now: platform.now().toISOString() });
    // With no rows, either there is nothing to find or the sign-in has ended.
    if (rows.length === 0) await checkAndRemember(tokenHash, platform);
    return rows;
  };
}

import { sql } from "drizzle-orm";
import { UPKEEP_SWEEP, type Tx } from "../../platform/database/database";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { recordAudit, type AuditEntry } from "./recordAudit";

class DryRunEnded<Result> extends Error {
  constructor(readonly result: Result) {
    super("A dry run ended.");
  }
}

/** A dry run does the real work and rolls it back, so its preview cannot differ from the real thing. */
export async function commitUnlessDryRun<Handle, Result>(
  dryRun: boolean,
  database: { transaction<Any>(work: (tx: Handle) => Promise<Any>): Promise<Any> },
  work: (tx: Handle) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction(async (tx) => {
      const result = await work(tx);
      if (dryRun) throw new DryRunEnded(result);
      return result;
    });
  } catch (error) {
    if (error instanceof DryRunEnded) return error.result as Result;
    throw error;
  }
}

interface Change extends Pick<AuditEntry, "action" | "details"> {
  /** It touches a few rows at most, so the database needs no upkeep after it. */
  isSmall?: boolean;
}

/** One back-office change: all or nothing, one at a time in a tenant, and audited with its outcome if it changed anything. */
export function adminChange<Outcome extends { changed: boolean }>(
  { tenantId, dryRun }: Admin,
  { action, details, isSmall }: Change,
  platform: Platform,
  work: (tx: Tx) => Promise<Outcome>,
): Promise<Outcome> {
  return commitUnlessDryRun(dryRun, platform, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${tenantId}, 0))`);
    const outcome = await work(tx);
    if (outcome.changed) {
      await recordAudit(tx, { tenantId, actorId: null, action, details: { ...details, outcome } });
      if (!isSmall) tx.wake(UPKEEP_SWEEP);
    }
    return outcome;
  });
}

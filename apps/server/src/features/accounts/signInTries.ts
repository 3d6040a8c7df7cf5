import { limits } from "@companion/core/limits";
import { and, eq, sql } from "drizzle-orm";
import { onlyRow } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Platform } from "../../platform/platform";
import { signInTries } from "./tables";

type Kind = (typeof signInTries.$inferSelect)["kind"];

const refusals: Record<Kind, string> = {
  password: "Too many wrong passwords",
  magic_link: "Too many sign-in links",
};

/**
 * Counts a try before it is checked, so that guesses sent all at once cannot slip past the limit. The count
 * is per address, as an office may share one IP address, and in the database, where every server sees it.
 */
export async function countTry(email: string, kind: Kind, { db, now }: Platform): Promise<void> {
  const { signInTries: most, signInWindowMinutes: minutes } = limits;
  const expiresAt = new Date(now().getTime() + minutes * 60_000).toISOString();
  const lapsed = sql`${signInTries.expiresAt} <= ${now().toISOString()}`;
  const counted = await db
    .insert(signInTries)
    .values({ email, kind, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: [signInTries.email, signInTries.kind],
      set: {
        count: sql`case when ${lapsed} then 1 else ${signInTries.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${signInTries.expiresAt} end`,
      },
    })
    .returning({ count: signInTries.count });
  if (onlyRow(counted).count > most) {
    throw new ApiError(
      429,
      "too_many_tries",
      `${refusals[kind]}: the limit is ${most} in ${minutes} minutes. Try again later.`,
    );
  }
}

export async function forgetWrongPasswords(email: string, { db }: Platform): Promise<void> {
  await db.delete(signInTries).where(and(eq(signInTries.email, email), eq(signInTries.kind, "password")));
}

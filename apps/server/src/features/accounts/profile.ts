import type { PasswordChange, ProfileChange, User } from "@companion/core/contracts/accounts";
import { and, eq, gt } from "drizzle-orm";
import { onlyRow } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { hashPassword, passwordMatches } from "./passwords";
import { revokeSignIns } from "./revokeSignIns";
import { countTry, forgetWrongPasswords } from "./signInTries";
import { signIns, users } from "./tables";

export type UserRow = typeof users.$inferSelect;

export function toUser({ passwordHash, standing, ...shown }: UserRow): User {
  return { ...shown, hasPassword: passwordHash !== null };
}

async function ownRow(caller: Caller, { db }: Platform): Promise<UserRow> {
  return onlyRow(await db.select().from(users).where(eq(users.id, caller.id)));
}

export async function showProfile(caller: Caller, platform: Platform): Promise<User> {
  return toUser(await ownRow(caller, platform));
}

export async function changeProfile(
  caller: Caller,
  change: ProfileChange & Partial<Pick<User, "avatarUrl">>,
  platform: Platform,
): Promise<User> {
  if (Object.keys(change).length > 0) await platform.db.update(users).set(change).where(eq(users.id, caller.id));
  return showProfile(caller, platform);
}

async function justUsedMagicLink({ tokenHash }: Caller, { db, now }: Platform): Promise<boolean> {
  const fresh = and(eq(signIns.tokenHash, tokenHash), gt(signIns.mayResetPasswordUntil, now().toISOString()));
  return (await db.$count(signIns, fresh)) > 0;
}

/** Signs the person's other devices out, in case the old password was known to someone else. */
export async function changePassword(caller: Caller, change: PasswordChange, platform: Platform): Promise<User> {
  const person = await ownRow(caller, platform);
  if (person.passwordHash && !(await justUsedMagicLink(caller, platform))) {
    await countTry(person.email, "password", platform);
    if (!(await passwordMatches(change.currentPassword ?? "", person.passwordHash))) {
      throw new ApiError(400, "wrong_password", "That is not your current password.");
    }
    await forgetWrongPasswords(person.email, platform);
  }
  const passwordHash = await hashPassword(change.newPassword);
  await platform.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.id));
    await revokeSignIns(tx, [caller.id], caller.tokenHash);
  });
  return toUser({ ...person, passwordHash });
}

import type { LoginRequest, SignedIn } from "@companion/core/contracts/accounts";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { hashToken, randomToken } from "../../platform/tokens";
import { signInExpiry } from "./authenticate";
import { passwordMatches } from "./passwords";
import { toUser, type UserRow } from "./profile";
import { countTry, forgetWrongPasswords } from "./signInTries";
import { signIns, users } from "./tables";

/** For someone who has proved who they are: only they may learn why their account is closed. */
export async function admit(db: Db, person: UserRow, now: Date, mayResetPasswordUntil?: string): Promise<SignedIn> {
  if (person.standing === "removed") {
    throw new ApiError(403, "no_tenant", "Your account is not part of a company. Ask your administrator.");
  }
  if (person.standing === "deactivated") {
    throw new ApiError(403, "deactivated", "Your account has been deactivated. Ask your administrator.");
  }
  const token = randomToken();
  await db
    .insert(signIns)
    .values({ tokenHash: hashToken(token), userId: person.id, expiresAt: signInExpiry(now), mayResetPasswordUntil });
  return { token, user: toUser(person) };
}

export async function signInWithPassword({ email, password }: LoginRequest, platform: Platform): Promise<SignedIn> {
  await countTry(email, "password", platform);
  const [person] = await platform.db.select().from(users).where(eq(users.email, email));
  if (!(await passwordMatches(password, person?.passwordHash)) || !person) {
    throw new ApiError(401, "invalid_credentials", "That email and password don’t match.");
  }
  await forgetWrongPasswords(email, platform);
  return admit(platform.db, person, platform.now());
}

export async function signOut(caller: Caller, { db, events }: Platform): Promise<void> {
  await db.delete(signIns).where(eq(signIns.tokenHash, caller.tokenHash));
  events.publish({ userIds: [caller.id], signal: { type: "signed_out" } });
}

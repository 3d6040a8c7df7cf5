import type { SignedIn } from "@companion/core/contracts/accounts";
import { and, eq, gt } from "drizzle-orm";
import { ApiError } from "../../platform/errors";
import type { Platform } from "../../platform/platform";
import { hashToken } from "../../platform/tokens";
import { linkExpiry, sendMagicLinks } from "./sendMagicLinks";
import { admit } from "./signIn";
import { countTry } from "./signInTries";
import { magicLinks, users } from "./tables";

/** Does the same work for any address, so that neither the reply nor its timing tells whether it is known. */
export async function requestMagicLink(email: string, platform: Platform): Promise<void> {
  await countTry(email, "magic_link", platform);
  await platform.transaction(async (tx) => {
    await tx.insert(magicLinks).values({ email, expiresAt: linkExpiry(platform.now()) });
    tx.wake(sendMagicLinks.name);
  });
}

export function signInWithMagicLink(token: string, platform: Platform): Promise<SignedIn> {
  const now = platform.now();
  return platform.transaction(async (tx) => {
    const [link] = await tx
      .delete(magicLinks)
      .where(and(eq(magicLinks.tokenHash, hashToken(token)), gt(magicLinks.expiresAt, now.toISOString())))
      .returning();
    const [person] = link ? await tx.select().from(users).where(eq(users.email, link.email)) : [];
    if (!person)
      throw new ApiError(400, "invalid_link", "This link has expired or was already used. Ask for a new one.");
    return admit(tx, person, now, linkExpiry(now));
  });
}

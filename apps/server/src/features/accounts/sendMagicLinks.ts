import { and, eq, gt, inArray, isNull } from "drizzle-orm";
import type { Sweep } from "../../platform/feature";
import type { Mail } from "../../platform/mailer";
import type { Platform } from "../../platform/platform";
import { hashToken, randomToken } from "../../platform/tokens";
import { magicLinks, users } from "./tables";

const LINK_MINUTES = 15;

export function linkExpiry(now: Date): string {
  return new Date(now.getTime() + LINK_MINUTES * 60_000).toISOString();
}

function magicLinkMail(to: string, token: string, publicUrl: string): Mail {
  const text = [
    "Open this link to sign in to Learning Companion:",
    `${publicUrl}/auth/magic-link?token=${token}`,
    `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
  ].join("\n\n");
  return { to, subject: "Your sign-in link", text };
}

/** Sends the oldest waiting link, and says whether there was one. */
async function sendNext({ db, mailer, settings, now, log }: Platform): Promise<boolean> {
  const token = randomToken();
  const oldestWaiting = db
    .select({ id: magicLinks.id })
    .from(magicLinks)
    .where(and(isNull(magicLinks.tokenHash), gt(magicLinks.expiresAt, now().toISOString())))
    .orderBy(magicLinks.expiresAt)
    .limit(1)
    .for("update", { skipLocked: true });
  const [link] = await db
    .update(magicLinks)
    .set({ tokenHash: hashToken(token) })
    .where(inArray(magicLinks.id, oldestWaiting))
    .returning();
  if (!link) return false;
  if ((await db.$count(users, eq(users.email, link.email))) === 0) return true;

  try {
    await mailer.send(magicLinkMail(link.email, token, settings.publicUrl));
  } catch (error) {
    // A 5xx is final, and waiting on it would hold up everyone else's mail.
    const refusedForGood = ((error as { responseCode?: number }).responseCode ?? 0) >= 500;
    log.error({ err: error }, "A sign-in link was not sent");
    if (refusedForGood) return true;
    await db.update(magicLinks).set({ tokenHash: null }).where(eq(magicLinks.id, link.id));
    return false;
  }
  await db
    .update(magicLinks)
    .set({ expiresAt: linkExpiry(now()) })
    .where(eq(magicLinks.id, link.id));
  return true;
}

export const sendMagicLinks: Sweep = {
  name: "magic links",
  schedule: "*/10 * * * * *",
  async run(platform) {
    while (await sendNext(platform));
  },
};

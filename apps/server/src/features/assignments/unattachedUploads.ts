import { DAY_MS } from "@companion/core/time/zones";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { Sweep } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { removeFile } from "../files/storedFiles";
import { files } from "../files/tables";
import { submissions } from "./tables";

const KEPT_PER_PERSON = 20;

const isUnattached = and(
  eq(files.purpose, "upload"),
  sql`not exists (
    select from ${submissions}
    where ${submissions.userId} = ${files.ownerId}
      and ${submissions.files} @> jsonb_build_array(jsonb_build_object('key', ${files.key})))`,
);

/** Keeps only a person's newest uploads that are in no submission, so that nobody can fill the disk with them. */
export async function trimUnattached(userId: string, platform: Platform): Promise<void> {
  const surplus = await platform.db
    .select({ key: files.key })
    .from(files)
    .where(and(eq(files.ownerId, userId), isUnattached))
    .orderBy(desc(files.createdAt))
    .offset(KEPT_PER_PERSON);
  for (const { key } of surplus) await removeFile(platform, key);
}

/** Files taken off a draft, or never put on one. Two servers removing the same file do no harm. */
export const forgetUnattached: Sweep = {
  name: "unattached uploads",
  schedule: "0 17 3 * * *",
  async run(platform) {
    const dayOld = lt(files.createdAt, new Date(platform.now().getTime() - DAY_MS).toISOString());
    const forgotten = await platform.db.select({ key: files.key }).from(files).where(and(dayOld, isUnattached));
    for (const { key } of forgotten) await removeFile(platform, key);
  },
};

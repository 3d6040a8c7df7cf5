// Files are uploaded one by one, before the transaction that publishes them.
import type { Readable } from "node:stream";
import type { List } from "@companion/core/contracts/common";
import type { ContentFile } from "@companion/core/contracts/publishing";
import { DAY_MS } from "@companion/core/time/zones";
import { and, eq, inArray, lt, notExists, type SQL, sql } from "drizzle-orm";
import type { Db, Tx } from "../../platform/database/database";
import { ApiError, invalidField } from "../../platform/errors";
import type { Admin, Sweep } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { saveFile } from "../files/saveFile";
import { findFilesByHash, removeFile } from "../files/storedFiles";
import { files } from "../files/tables";
import { publishedFiles } from "./tables";

/** Undefined for a file that has not been uploaded. */
export type KeyOfFile = (file: ContentFile) => string | undefined;

export async function findKeys(db: Db, tenantId: string, wanted: ContentFile[]): Promise<KeyOfFile> {
  const hashes = wanted.map(({ sha256 }) => sha256);
  const stored = {
    lesson: await findFilesByHash(db, tenantId, "lesson", hashes),
    picture: await findFilesByHash(db, tenantId, "picture", hashes),
  };
  return ({ purpose, sha256 }) => stored[purpose].get(sha256)?.key;
}

export async function missingFiles(
  { tenantId }: Admin,
  wanted: ContentFile[],
  { db }: Platform,
): Promise<List<ContentFile>> {
  const keyOf = await findKeys(db, tenantId, wanted);
  return { items: wanted.filter((file) => !keyOf(file)) };
}

export async function stageFile(
  admin: Admin,
  file: ContentFile & { name: string; body: Readable },
  platform: Platform,
): Promise<void> {
  if (admin.dryRun) throw invalidField("dryRun", "A dry run uploads nothing");
  const { key, sha256 } = await saveFile(platform, { ...file, tenantId: admin.tenantId });
  if (sha256 === file.sha256) return;
  await discardWhere(eq(files.key, key), platform);
  throw new ApiError(422, "file_changed", `${file.name} changed while it was being sent. Publish again.`);
}

/** From here on the files are kept, unless the transaction is rolled back. */
export async function keepFiles(tx: Tx, tenantId: string, kept: ContentFile[]): Promise<void> {
  const keys = tx.select({ key: files.key }).from(files).where(among(tenantId, kept));
  await tx.insert(publishedFiles).select(keys).onConflictDoNothing();
}

export async function discardFiles(
  { tenantId, dryRun }: Admin,
  unused: ContentFile[],
  platform: Platform,
): Promise<void> {
  if (!dryRun) await discardWhere(among(tenantId, unused), platform);
}

/** For a publish that was cut off. Until then, running it again carries on from the files that had arrived. */
export const discardAbandonedFiles: Sweep = {
  name: "discard-abandoned-files",
  schedule: "0 20 * * * *",
  run: (platform) =>
    discardWhere(lt(files.createdAt, new Date(platform.now().getTime() - DAY_MS).toISOString()), platform),
};

function among(tenantId: string, list: ContentFile[]): SQL | undefined {
  const names = list.map(({ purpose, sha256 }) => `${purpose} ${sha256}`);
  return and(
    eq(files.tenantId, tenantId),
    sql`${files.purpose} || ' ' || ${files.sha256} = any (${sql.param(names)}::text[])`,
  );
}

async function discardWhere(condition: SQL | undefined, platform: Platform): Promise<void> {
  const { db } = platform;
  const neverPublished = notExists(db.select().from(publishedFiles).where(eq(publishedFiles.key, files.key)));
  // A publish that is keeping a file holds a lock on its row, and so the file is passed over.
  const staged = db
    .select({ key: files.key })
    .from(files)
    .where(and(inArray(files.purpose, ["lesson", "picture"]), neverPublished, condition))
    .for("update", { skipLocked: true });
  const removed = await db.delete(files).where(inArray(files.key, staged)).returning({ key: files.key });
  for (const { key } of removed) await removeFile(platform, key);
}

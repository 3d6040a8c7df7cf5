import { hash } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import type { Platform } from "../../platform/platform";
import type { Storage } from "../../platform/storage/storage";
import { files, type FilePurpose } from "./tables";

/** The platform itself will do. Inside a transaction, pass `{ ...platform, db: tx }`. */
export type FileStore = Pick<Platform, "db" | "storage" | "scratchDir">;

export type FileRow = typeof files.$inferSelect;

export const storedFile = {
  key: files.key,
  name: files.name,
  size: files.size,
  mime: files.mime,
  sha256: files.sha256,
};
export type StoredFile = Pick<FileRow, keyof typeof storedFile>;

export function storageKeyOf(key: string): string {
  return `files/${key}`;
}

/** Named by hash, so that no path in a zip is ever a path on our disk. */
export function unpackedKeyOf(key: string, pathInPackage: string): string {
  return `packages/${key}/${hash("sha256", pathInPackage.normalize())}`;
}

/** Where a picture or avatar is served to anyone who has the address, which never changes. */
export function picturePath(key: string): string {
  return `/pictures/${key}`;
}

const fileByKey = prepared((db) =>
  db
    .select()
    .from(files)
    .where(eq(files.key, sql.placeholder("key")))
    .prepare("file_by_key"),
);

export async function findFile(db: Db, key: string): Promise<FileRow | undefined> {
  return (await fileByKey(db).execute({ key }))[0];
}

/** Those of the hashes that the tenant has stored for this purpose. */
export async function findFilesByHash(
  db: Db,
  tenantId: string,
  purpose: FilePurpose,
  hashes: readonly string[],
): Promise<Map<string, StoredFile>> {
  const found = await db
    .select(storedFile)
    .from(files)
    .where(
      and(eq(files.tenantId, tenantId), eq(files.purpose, purpose), sql`${files.sha256} = any(${sql.param(hashes)})`),
    );
  return new Map(found.map((file) => [file.sha256, file]));
}

/** Call it after commit: a rollback would bring back the row but not the bytes. */
export async function removeFile({ db, storage }: FileStore, key: string): Promise<void> {
  await db.delete(files).where(eq(files.key, key));
  await storage.remove(storageKeyOf(key));
  await removeUnpacked(storage, key);
}

export async function removeUnpacked(storage: Storage, key: string): Promise<void> {
  for await (const unpacked of storage.list(`packages/${key}/`)) await storage.remove(unpacked);
}

import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { SINGLE_PAGE, type PackageContents } from "@companion/core/contracts/files";
import { eq, sql } from "drizzle-orm";
import pLimit from "p-limit";
import { describePackage, interactiveContents, type PackageKind } from "../../formats/packages/readPackage";
import { withZipFiles, type ZipFiles } from "../../formats/packages/zipFiles";
import { UnreadableFile } from "../../formats/unreadableFile";
import { ApiError, notFound } from "../../platform/errors";
import type { Storage } from "../../platform/storage/storage";
import { findFile, removeUnpacked, storageKeyOf, unpackedKeyOf, type FileRow, type FileStore } from "./storedFiles";
import { files } from "./tables";

const WRITES_AT_ONCE = 8;

/**
 * Makes a stored zip, or a single HTML page, ready to be served as a package. It can take a while, so call it
 * outside any transaction. A second call does nothing, and a refusal leaves nothing unpacked.
 */
export async function unpackPackage(store: FileStore, key: string, kind: PackageKind): Promise<PackageContents> {
  const file = await findFile(store.db, key);
  if (!file) throw notFound("file");
  const known = file.packages[kind];
  if (known) return known;

  try {
    const isPage = kind === "interactive" && file.mime === "text/html";
    const contents = isPage ? await copyPage(store.storage, file) : await unpackZip(store, file, kind);
    const packages = sql`${files.packages} || ${JSON.stringify({ [kind]: contents })}::text::jsonb`;
    await store.db.update(files).set({ packages }).where(eq(files.key, key));
    return contents;
  } catch (error) {
    // It may be in use as another type of lesson.
    const { packages = {} } = (await findFile(store.db, key)) ?? {};
    if (Object.keys(packages).length === 0) await removeUnpacked(store.storage, key);
    throw error instanceof UnreadableFile
      ? new ApiError(422, "invalid_package", `${file.name}: ${error.message}`)
      : error;
  }
}

async function copyPage(storage: Storage, { key, size }: FileRow): Promise<PackageContents> {
  await storage.put(unpackedKeyOf(key, SINGLE_PAGE), await storage.read(storageKeyOf(key)), size);
  return interactiveContents(SINGLE_PAGE);
}

async function unpackZip(store: FileStore, { key }: FileRow, kind: PackageKind): Promise<PackageContents> {
  // A zip is read from its end and out of order, which storage cannot do cheaply.
  const copy = path.join(store.scratchDir, randomUUID());
  try {
    await writeFile(copy, await store.storage.read(storageKeyOf(key)));
    return await withZipFiles(copy, async (zipped) => {
      const { contents } = await describePackage(zipped, kind);
      await storeEach(store.storage, key, zipped);
      return contents;
    });
  } finally {
    await rm(copy, { force: true });
  }
}

/** After a failure it waits for the writes under way, so that none lands behind the clean-up. */
async function storeEach(storage: Storage, key: string, zipped: ZipFiles): Promise<void> {
  const failures: unknown[] = [];
  await pLimit(WRITES_AT_ONCE).map(zipped, async ([pathInPackage, file]) => {
    if (failures.length > 0) return;
    await storage.put(unpackedKeyOf(key, pathInPackage), file.open(), file.size).catch((error) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}

import { createHash, randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { limits } from "@companion/core/limits";
import { lookup } from "mime-types";
import { sizeInWords } from "../../formats/sizeInWords";
import { ApiError } from "../../platform/errors";
import { randomToken } from "../../platform/tokens";
import { findFilesByHash, storageKeyOf, storedFile, type FileStore, type StoredFile } from "./storedFiles";
import { files, type FilePurpose } from "./tables";

export interface NewFile {
  tenantId: string;
  purpose: FilePurpose;
  name: string;
  body: Readable | Uint8Array;
  ownerId?: string;
  /** By default, what the name's extension says. */
  mime?: string;
  maxBytes?: number;
}

/** Streams a file into storage. Published bytes are kept once per tenant: saving them again gives the same file. */
export async function saveFile({ db, storage, scratchDir }: FileStore, file: NewFile): Promise<StoredFile> {
  const { tenantId, purpose, name, ownerId, mime = lookup(name) || "application/octet-stream" } = file;
  const key = randomToken();
  const spool = path.join(scratchDir, randomUUID());
  try {
    const { size, sha256 } = await spoolTo(spool, file);
    await storage.put(storageKeyOf(key), createReadStream(spool), size);
    const [saved] = await db
      .insert(files)
      .values({ key, tenantId, purpose, ownerId, name, mime, size, sha256 })
      .onConflictDoNothing()
      .returning(storedFile);
    if (saved) return saved;

    await storage.remove(storageKeyOf(key));
    const earlier = (await findFilesByHash(db, tenantId, purpose, [sha256])).get(sha256);
    if (!earlier) throw new ApiError(409, "conflict", `${name} was removed while it was being saved. Try again.`);
    return earlier;
  } finally {
    await rm(spool, { force: true });
  }
}

/** Storage wants the size first, which a stream tells only at its end. */
async function spoolTo(spool: string, file: NewFile): Promise<Pick<StoredFile, "size" | "sha256">> {
  const { body, name, maxBytes = limits.publishedFileBytes } = file;
  const hash = createHash("sha256");
  let size = 0;
  async function* measured(): AsyncIterable<Uint8Array> {
    // Left open on a refusal, or the sender would see a broken connection and not the reason.
    for await (const chunk of body instanceof Uint8Array ? [body] : body.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > maxBytes)
        throw new ApiError(413, "too_large", `${name} is over the limit of ${sizeInWords(maxBytes)}.`);
      hash.update(chunk);
      yield chunk;
    }
  }
  await writeFile(spool, measured());
  return { size, sha256: hash.digest("hex") };
}

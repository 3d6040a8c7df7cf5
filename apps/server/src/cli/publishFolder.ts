import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import type { List } from "@companion/core/contracts/common";
import type { AlreadyPublished, ContentFile } from "@companion/core/contracts/publishing";
import type { PublishReport } from "@companion/core/contracts/publishReport";
import type { LocalFile } from "../formats/content/ContentFiles";
import { readContentFolder } from "../formats/content/readContentFolder";
import type { Finding } from "../formats/findings";
import { sizeInWords } from "../formats/sizeInWords";
import { ApiError } from "../platform/errors";
import type { AdminClient } from "./adminClient";
import { refuseIfFaulty } from "./refusal";

export interface PublishOptions {
  dryRun?: boolean;
  skipUnsupported?: boolean;
  encoding?: string;
  onProgress?: (text: string) => void;
}

export interface PublishedFolder extends PublishReport {
  notes: Finding[];
  /** The server had the others already. */
  newFiles: { count: number; bytes: number };
}

const WORTH_A_LINE_BYTES = 20 * 1024 * 1024;

/** Checks the whole folder, sends the files that the server lacks, then publishes in one call. */
export async function publishFolder(
  admin: AdminClient,
  folder: string,
  options: PublishOptions = {},
): Promise<PublishedFolder> {
  const { dryRun, skipUnsupported, encoding, onProgress = () => undefined } = options;
  const { publication, files, faults, notes } = await readContentFolder(folder, {
    published: await admin.request<AlreadyPublished>("GET", "/content"),
    skipUnsupported,
    encoding,
    onReading: ({ shownAs, size }) =>
      size > WORTH_A_LINE_BYTES && onProgress(`Reading ${shownAs} (${sizeInWords(size)})`),
  });
  refuseIfFaulty(faults, "Nothing was published.");

  const missing = await admin.request<List<ContentFile>>("POST", "/content/missing-files", {
    items: files.map(({ purpose, sha256 }) => ({ purpose, sha256 })),
  });
  const missingHashes = new Set(missing.items.map(({ sha256 }) => sha256));
  const toSend = files.filter(({ sha256 }) => missingHashes.has(sha256));
  const newFiles = { count: toSend.length, bytes: toSend.reduce((sum, { size }) => sum + size, 0) };
  try {
    for (const [index, file] of dryRun ? [] : toSend.entries()) {
      onProgress(`Sending ${index + 1} of ${toSend.length}: ${file.name} (${sizeInWords(file.size)})`);
      await upload(admin, file);
    }
    return { ...(await admin.request<PublishReport>("POST", "/content", publication)), notes, newFiles };
  } catch (error) {
    // If this fails too, the server removes them by itself within a day.
    if (error instanceof ApiError)
      await admin.request("POST", "/content/discard-files", missing).catch(() => undefined);
    throw error;
  }
}

function upload(admin: AdminClient, file: LocalFile): Promise<unknown> {
  const body = file.purpose === "lesson" ? createReadStream(file.path) : Readable.from([file.bytes]);
  return admin.request(
    "PUT",
    `/content/files/${file.purpose}/${file.sha256}?name=${encodeURIComponent(file.name)}`,
    body,
  );
}

import { limits } from "@companion/core/limits";
import { isUtf8 } from "node:buffer";
import { constants } from "node:fs";
import { Readable } from "node:stream";
import yauzl from "yauzl";
import { checkedBytes } from "../checkedBytes";
import { UnreadableFile } from "../unreadableFile";

/** Files by their path in the zip. Each opens as a stream that fails if it is not the size that it claimed. */
export type ZipFiles = ReadonlyMap<string, ZippedFile>;

interface ZippedFile {
  size: number;
  open(): Readable;
}

const UTF8_FLAG = 0x800;
const FINDER_LITTER = /(^|\/)(__MACOSX\/|\.DS_Store$)/;

/** Checks every entry of a zip against the limits, then hands over its files. Nothing is inflated before that. */
export async function withZipFiles<Result>(path: string, use: (files: ZipFiles) => Promise<Result>): Promise<Result> {
  const zip = await yauzl.openPromise(path, { autoClose: false, decodeStrings: false }).catch(unreadable);
  try {
    return await use(await listFiles(zip).catch(unreadable));
  } finally {
    zip.close();
  }
}

/** Turns what yauzl and zlib throw at a broken zip into a fault, and lets the file system's errors through. */
function unreadable(error: Error, place = ""): never {
  if (error instanceof UnreadableFile || "syscall" in error) throw error;
  throw new UnreadableFile(`The file is damaged or is not a zip (${place}${error.message}).`);
}

async function listFiles(zip: yauzl.ZipFile): Promise<ZipFiles> {
  const files = new Map<string, ZippedFile>();
  let fileCount = 0;
  let unpackedBytes = 0;
  if (zip.entryCount > 2 * limits.filesInPackage) throw tooManyFiles();
  for await (const entry of zip.eachEntry()) {
    const path = checkedPath(entry);
    if (path === "" || path.endsWith("/")) continue;
    if (++fileCount > limits.filesInPackage) throw tooManyFiles();
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > limits.unpackedPackageBytes) {
      throw new UnreadableFile(
        `The zip unpacks to more than the limit of ${limits.unpackedPackageBytes / 2 ** 30} GB.`,
      );
    }
    if (FINDER_LITTER.test(path)) continue;
    files.set(path, {
      size: entry.uncompressedSize,
      open: () => Readable.from(inflate(zip, entry), { objectMode: false }),
    });
  }
  return files;
}

async function* inflate(zip: yauzl.ZipFile, entry: yauzl.Entry): AsyncIterable<Buffer> {
  try {
    yield* checkedBytes(zip, entry);
  } catch (error) {
    unreadable(error as Error, `${entry.fileNameRaw}: `);
  }
}

function checkedPath(entry: yauzl.Entry): string {
  // macOS and Linux tools write UTF-8 names without saying so.
  const flags = entry.generalPurposeBitFlag | (isUtf8(entry.fileNameRaw) ? UTF8_FLAG : 0);
  const path = yauzl.getFileNameLowLevel(flags, entry.fileNameRaw, entry.extraFields, false);
  if (yauzl.validateFileName(path)) throw new UnreadableFile(`The zip holds a path that leaves its folder: ${path}`);
  if (((entry.externalFileAttributes >>> 16) & constants.S_IFMT) === constants.S_IFLNK) {
    throw new UnreadableFile(`The zip holds a link, ${path}. Zip the file that it points to instead.`);
  }
  if (entry.isEncrypted()) throw new UnreadableFile("The zip is protected by a password. Zip it again without one.");
  return path.replace(/^(\.\/)+/, "");
}

function tooManyFiles(): UnreadableFile {
  return new UnreadableFile(
    `The zip holds more than the limit of ${limits.filesInPackage.toLocaleString("en")} files.`,
  );
}

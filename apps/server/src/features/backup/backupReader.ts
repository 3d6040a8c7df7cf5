import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { openPromise, type Entry } from "yauzl";
import { checkedBytes } from "../../formats/checkedBytes";
import { UsageError } from "../../platform/errors";
import { fileListSha256, manifest, MANIFEST_ENTRY, type Manifest } from "./archive";

export interface BackupReader {
  manifest: Manifest;
  /** Each entry's size, by its name. */
  sizes: ReadonlyMap<string, number>;
  /** Fails at its end if the bytes are not those that were written. */
  read(name: string): Readable;
  close(): void;
}

export async function openBackup(file: string, shownAs = file): Promise<BackupReader> {
  function refuse(cause: Error): never {
    throw new UsageError(`${shownAs} is not a whole Learning Companion backup: ${cause.message}`);
  }
  const zip = await openPromise(file, { autoClose: false }).catch(refuse);
  const entries = new Map<string, Entry>();

  async function* bytesOf(name: string): AsyncGenerator<Buffer> {
    try {
      const entry = entries.get(name);
      if (!entry) throw new Error("it is missing");
      yield* checkedBytes(zip, entry);
    } catch (error) {
      throw new UsageError(`${shownAs} is damaged at ${name}: ${(error as Error).message}`);
    }
  }
  const read = (name: string): Readable => Readable.from(bytesOf(name), { objectMode: false });

  try {
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
    if (!entries.has(MANIFEST_ENTRY)) throw new Error(`it has no ${MANIFEST_ENTRY}`);
    const stated = manifest.parse(JSON.parse(await text(read(MANIFEST_ENTRY))));
    if (stated.fileListSha256 !== fileListSha256([...entries.keys()])) throw new Error("files are missing or renamed");
    return {
      manifest: stated,
      sizes: new Map([...entries].map(([name, entry]) => [name, entry.uncompressedSize])),
      read,
      close: () => zip.close(),
    };
  } catch (error) {
    zip.close();
    return refuse(error as Error);
  }
}

import { crc32 } from "node:zlib";
import type { Entry, ZipFile } from "yauzl";

/** An entry's bytes. They end in an error if they are not those that were zipped, which yauzl does not check. */
export async function* checkedBytes(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error("its checksum is wrong");
}

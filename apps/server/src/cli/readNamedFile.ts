import { readFile, stat } from "node:fs/promises";
import { sizeInWords } from "../formats/sizeInWords";
import { UsageError } from "../platform/errors";

/** A file named on the command line. One that is too large is refused unread. */
export async function readNamedFile(file: string, maxBytes: number): Promise<Buffer> {
  const found = await stat(file).catch(() => null);
  if (!found) throw new UsageError(`${file}: There is no such file.`);
  if (found.isDirectory()) throw new UsageError(`${file}: This is a folder. Name one file.`);
  if (found.size > maxBytes)
    throw new UsageError(`${file}: The file is larger than the limit of ${sizeInWords(maxBytes)}.`);
  return readFile(file);
}

import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { UnreadableFile } from "./unreadableFile";

/** Offered more code pages, the detector takes a list with a few accented names for Czech or Russian. */
const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "cp1252"];

/** A file's text, without a byte order mark and with `\n` at every line's end. */
export function readText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 });
  if (!encoding) throw new UnreadableFile("This is not a text file. Save it as UTF-8 text.");
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
}

/** Turns offsets into line numbers in one pass over the text, provided that the offsets never go back. */
export function lineCounter(text: string): (offset: number) => number {
  let line = 1;
  let nextBreak = text.indexOf("\n");
  return (offset) => {
    for (; nextBreak !== -1 && nextBreak < offset; nextBreak = text.indexOf("\n", nextBreak + 1)) line += 1;
    return line;
  };
}

import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { UnreadableFile } from "./unreadableFile";

/** Offered more code pages, the detector takes a list with a few accented names for Czech or Russian. */
const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "cp1252"];
const LETTERS_SHOWN = 20;

export const SAVE_AS_UTF8 = 'Save the file as UTF-8 ("CSV UTF-8" in Excel)';

export interface FileText {
  /** Without a byte order mark, and with `\n` at every line's end. */
  text: string;
  /** A file that is not Unicode does not say what its accented letters are, so its author has to check them. */
  codePageNote?: { line: number; reason: string };
}

export function readText(bytes: Uint8Array): FileText {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 });
  if (!encoding) throw new UnreadableFile("This is not a text file. Save it as UTF-8 text.");
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
  return { text, codePageNote: /^utf/i.test(encoding) ? undefined : noteOnLetters(text) };
}

function noteOnLetters(text: string): FileText["codePageNote"] {
  const first = text.search(/\P{ASCII}/u);
  if (first === -1) return undefined;
  const letters = [...new Set(text.replace(/[\p{ASCII}\s]+/gu, ""))].slice(0, LETTERS_SHOWN).join(" ");
  const reading = `The file is not UTF-8, and was read as Western European (Windows-1252), which gives ${letters}`;
  return { line: lineCounter(text)(first), reason: `${reading}. Are those wrong? ${SAVE_AS_UTF8}.` };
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

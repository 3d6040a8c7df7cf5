import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import type { Remark } from "./findings";
import { lineCounter } from "./lineCounter";
import { NOT_WESTERN } from "./notWestern";
import { UnreadableFile } from "./unreadableFile";

/** Offered more code pages, the detector reads one Western list in ten as Czech or Russian: Muñoz as Muńoz. */
const DETECTED = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];
const LETTERS_SHOWN = 20;
const WAY_OUT = 'Save it as UTF-8 ("CSV UTF-8" in Excel), or name its encoding, as in --encoding windows-1250.';

export interface FileText {
  /** Without a byte order mark, and with `\n` at every line's end. */
  text: string;
  /** Which letters were taken for Western European, in a file that does not say. */
  codePageNote?: Remark;
}

/** Unicode is known by its bytes. Any other file is in `codePage`, or else has to read well as Western European. */
export function readText(bytes: Uint8Array, codePage?: string): FileText {
  const { encoding } = chardet.detect(bytes, { includeEncodings: DETECTED, maxBytes: bytes.length + 1 });
  if (!encoding)
    throw new UnreadableFile("This is not a text file. Save it as UTF-8 text or, if it is a spreadsheet, as XLSX.");
  // The detector still says UTF-8 of a file with a bad byte at its very end.
  const isUnicode = /^utf-16/i.test(encoding) || isUtf8(bytes);
  // Behind a byte order mark it says only "UTF-16", which iconv takes for little-endian.
  const unicode = bytes[0] === 0xfe && bytes[1] === 0xff ? "utf-16be" : encoding;
  const text = iconv.decode(bytes, isUnicode ? unicode : (codePage ?? "cp1252")).replace(/\r\n?/g, "\n");
  // Some exports leave a NUL after a text, and no database stores one.
  if (isUnicode) return { text: text.replaceAll("\0", "") };

  const misread = (codePage ? [/\uFFFD/] : NOT_WESTERN).map((sign) => sign.exec(text)).find(Boolean);
  if (misread) {
    const reading = `The file is not UTF-8, and as ${codePage ?? "Western European (windows-1252)"} this line has`;
    throw new UnreadableFile(`${reading} "${misread[0]}". ${WAY_OUT}`, lineCounter(text)(misread.index));
  }
  return { text, codePageNote: codePage ? undefined : noteOnLetters(text) };
}

/** The code page that an XML file names. Latin-1 is left out: tools write that for Windows-1252, which is the default. */
export function declaredCodePage(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 200));
  const [, name] = /^\s*<\?xml[^>]*encoding=["'](?!utf|us-ascii|iso-8859-1\b)([\w-]+)/i.exec(start) ?? [];
  return name && iconv.encodingExists(name) ? name : undefined;
}

function noteOnLetters(text: string): Remark | undefined {
  const first = text.search(/\P{ASCII}/u);
  if (first === -1) return undefined;
  const letters = [...new Set(text.replace(/[\p{ASCII}\s]+/gu, ""))].slice(0, LETTERS_SHOWN).join(" ");
  const reading = `The file is not UTF-8, and was read as Western European (windows-1252), which gives ${letters}`;
  return { line: lineCounter(text)(first), reason: `${reading}. Are those wrong? ${WAY_OUT}` };
}

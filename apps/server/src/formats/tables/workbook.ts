import { buffer } from "node:stream/consumers";
import readWorkbook, { type CellValue } from "read-excel-file/node";
import yauzl from "yauzl";
import { ZipFile } from "yazl";
import { UnreadableFile } from "../unreadableFile";
import type { RawRow } from "./header";

const UNPACKED_MB = 400;
const ERROR_CELL = /(<(?:\w{1,9}:)?c\s[^<>]{0,200}?\bt=)"e"/g;

export interface Sheet {
  name: string;
  rows: RawRow[];
}

/** Each sheet of an XLSX file, with its filled rows as text. */
export async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const sheets = await withErrorsAsText(file)
    .then((copy) => readWorkbook(copy))
    .catch(refuse);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
      .filter((row) => row.cells.some(Boolean)),
  }));
}

function refuse(cause: Error): never {
  if (cause instanceof UnreadableFile) throw cause;
  throw new UnreadableFile(`This is not a readable XLSX workbook (${cause.message}). Save it again as XLSX or CSV.`);
}

/** The library reads a cell such as #N/A as empty, which in a staff list would take a person out of their groups. */
async function withErrorsAsText(file: Buffer): Promise<Buffer> {
  const zip = await yauzl.fromBufferPromise(file);
  const entries = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > UNPACKED_MB * 1024 * 1024) {
    throw new UnreadableFile(`The workbook unpacks to more than the limit of ${UNPACKED_MB} MB.`);
  }
  const copy = new ZipFile();
  for (const entry of entries.filter(({ fileName }) => /\.(xml|rels)$/i.test(fileName))) {
    const xml = (await buffer(await zip.openReadStreamPromise(entry))).toString("latin1");
    copy.addBuffer(Buffer.from(xml.replace(ERROR_CELL, '$1"str"'), "latin1"), entry.fileName, { compress: false });
  }
  copy.end();
  return buffer(copy.outputStream);
}

function cellText(cell: CellValue | null): string {
  if (cell instanceof Date) return cell.toISOString().replace(/(T00:00:00)?\.\d+Z$/, "");
  // A spreadsheet shows 15 digits, so 0.1 + 0.2 reads 0.3 there.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  if (typeof cell === "boolean") return cell ? "TRUE" : "FALSE";
  return String(cell ?? "")
    .replace(/\r\n?/g, "\n")
    .trim();
}

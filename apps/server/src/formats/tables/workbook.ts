import { promisify } from "node:util";
import readWorkbook, { type CellValue } from "read-excel-file/node";
import yauzl from "yauzl";
import { UnreadableFile } from "../unreadableFile";
import type { RawRow } from "./header";

const UNPACKED_MB = 400;

export interface Sheet {
  name: string;
  rows: RawRow[];
}

/** Each sheet of an XLSX file, with its filled rows as text. */
export async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if ((await unpackedBytes(file).catch(refuse)) > UNPACKED_MB * 1024 * 1024) {
    throw new UnreadableFile(`The workbook unpacks to more than the limit of ${UNPACKED_MB} MB.`);
  }
  const sheets = await readWorkbook(file).catch(refuse);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
      .filter((row) => row.cells.some(Boolean)),
  }));
}

function refuse(cause: Error): never {
  throw new UnreadableFile(`This is not a readable XLSX workbook (${cause.message}). Save it again as XLSX or CSV.`);
}

async function unpackedBytes(file: Buffer): Promise<number> {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(file);
  let total = 0;
  zip.on("entry", (entry: yauzl.Entry) => (total += entry.uncompressedSize));
  return new Promise((resolve, reject) => zip.on("end", () => resolve(total)).on("error", reject));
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

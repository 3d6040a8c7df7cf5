import type { Remark } from "../findings";
import { readText } from "../text";
import { UnreadableFile } from "../unreadableFile";
import { rowsOfCsv } from "./csv";
import { columnsOf, findHeader, type RawRow, type TableLayout } from "./header";
import { workbookSheets } from "./workbook";

export interface TableRow<Column extends string> {
  line: number;
  /** Trimmed text. An empty cell is "", and a column that the file lacks is absent. */
  cells: Partial<Record<Column, string>>;
  /** Why the row cannot be trusted: an unclosed quote, or more cells than the header has. */
  fault?: string;
}

export interface Table<Column extends string> {
  headerLine: number;
  rows: TableRow<Column>[];
  /** To tell the user: columns and sheets that were not read, and letters that may have been misread. */
  notes: Remark[];
}

export const isWorkbook = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;

/** Reads CSV with any usual separator, or XLSX. Title rows above the header and empty rows are passed over. */
export async function readTable<Column extends string>(
  bytes: Uint8Array,
  layout: TableLayout<Column>,
  codePage?: string,
): Promise<Table<Column>> {
  const csv = isWorkbook(bytes) ? undefined : readText(bytes, codePage);
  const sheets = csv ? [{ name: "", rows: rowsOfCsv(csv.text, layout) }] : await workbookSheets(bytes);
  const [first, ...others] = sheets.filter((sheet) => findHeader(sheet.rows, layout) !== -1);
  const [header, ...body] = first?.rows.slice(findHeader(first.rows, layout)) ?? [];
  if (!header) {
    const wanted = layout.required.map((column) => `a column named "${column}"`).join(" and ");
    throw new UnreadableFile(`No header row has ${wanted}.`, 1);
  }
  if (body.length > layout.maxRows) {
    throw new UnreadableFile(`The file is over the limit of ${layout.maxRows.toLocaleString("en")} rows.`);
  }
  const columns = columnsOf(header, layout);
  refuseRepeatedColumn(header, columns);
  const unread = [
    ...header.cells.filter((heading, at) => heading && !columns[at]).map((heading) => `The column "${heading}"`),
    ...others.map((sheet) => `The sheet "${sheet.name}"`),
  ];
  const isHeaderAgain = (row: RawRow): boolean => header.cells.every((heading, at) => row.cells[at] === heading);
  const notes = unread.map((part) => ({ line: header.line, reason: `${part} is not read.` }));
  if (csv?.codePageNote) notes.push(csv.codePageNote);
  return {
    headerLine: header.line,
    rows: body.filter((row) => !isHeaderAgain(row)).map((row) => named(row, columns)),
    notes,
  };
}

function refuseRepeatedColumn(header: RawRow, columns: (string | undefined)[]): void {
  const at = columns.findIndex((column, index) => column && columns.indexOf(column) < index);
  if (at === -1) return;
  const earlier = header.cells[columns.indexOf(columns[at])];
  throw new UnreadableFile(`The columns "${earlier}" and "${header.cells[at]}" mean the same. Keep one.`, header.line);
}

function named<Column extends string>(row: RawRow, columns: (Column | undefined)[]): TableRow<Column> {
  const cells: TableRow<Column>["cells"] = {};
  columns.forEach((column, at) => {
    if (column) cells[column] = row.cells[at] ?? "";
  });
  const spare = row.cells.slice(columns.length).find(Boolean);
  const fault =
    row.fault ?? (spare && `"${spare}" is past the last column. Put quotes around a cell that holds the separator.`);
  return fault ? { line: row.line, cells, fault } : { line: row.line, cells };
}

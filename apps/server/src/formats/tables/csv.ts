import Papa from "papaparse";
import { lineCounter } from "../lineCounter";
import { columnsOf, findHeader, type RawRow, type TableLayout, TITLE_ROWS } from "./header";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN = 100_000;
const STRAY_QUOTE = 'A quote (") is not closed. Inside a quoted cell, write each quote twice ("").';

/** The filled rows, split at the separator under which the header shows the most columns. None without a header. */
export function rowsOfCsv<Column extends string>(text: string, layout: TableLayout<Column>): RawRow[] {
  const separator = separatorOf(text, layout);
  return separator ? split(text, separator, TITLE_ROWS + 2 + layout.maxRows) : [];
}

export const hasHeader = (text: string, layout: TableLayout<string>): boolean =>
  separatorOf(text, layout) !== undefined;

function separatorOf<Column extends string>(text: string, layout: TableLayout<Column>): string | undefined {
  const widths = SEPARATORS.map((separator) => {
    const rows = split(text.slice(0, HEADER_WITHIN), separator, TITLE_ROWS + 1);
    const header = rows[findHeader(rows, layout)];
    return header ? columnsOf(header, layout).filter(Boolean).length : 0;
  });
  return widths.some(Boolean) ? SEPARATORS[widths.indexOf(Math.max(...widths))] : undefined;
}

function split(text: string, delimiter: string, most: number): RawRow[] {
  const rows: RawRow[] = [];
  const lineAt = lineCounter(text);
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line: lineAt(start), cells, fault: errors[0] && STRAY_QUOTE });
      start = meta.cursor;
      if (rows.length >= most) parser.abort();
    },
  });
  return rows;
}

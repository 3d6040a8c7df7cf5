import Papa from "papaparse";
import { lineCounter } from "../text";
import { findHeader, type RawRow, type TableLayout, TITLE_ROWS } from "./header";

const SEPARATORS = [",", ";", "\t", "|"];
const STRAY_QUOTE = 'A quote (") is not closed. Inside a quoted cell, write each quote twice ("").';

/** The filled rows, split at the separator under which the header shows. None if it shows under none. */
export function csvRows<Column extends string>(text: string, layout: TableLayout<Column>): RawRow[] {
  const separator = SEPARATORS.find((each) => findHeader(split(text, each, TITLE_ROWS + 1), layout) !== -1);
  return separator ? split(text, separator, TITLE_ROWS + 2 + layout.maxRows) : [];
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

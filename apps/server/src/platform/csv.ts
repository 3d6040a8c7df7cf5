import Papa from "papaparse";

export type Cell = string | number | boolean | null;

const BYTE_ORDER_MARK = "\uFEFF";

/** Rows in which no cell runs as a formula, each with its line end. */
export function csvRows(rows: readonly (readonly Cell[])[]): string {
  return rows.length === 0 ? "" : `${Papa.unparse([...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}

/** CSV that a spreadsheet opens as UTF-8, and in which no cell runs as a formula. */
export function spreadsheetCsv(columns: readonly string[], rows: readonly (readonly Cell[])[]): string {
  return BYTE_ORDER_MARK + csvRows([columns, ...rows]);
}

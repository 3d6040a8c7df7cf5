import Papa from "papaparse";

export type Cell = string | number | boolean | null;

const BYTE_ORDER_MARK = "\uFEFF";

/** CSV that a spreadsheet opens as UTF-8, and in which no cell runs as a formula. */
export function spreadsheetCsv(columns: readonly string[], rows: readonly (readonly Cell[])[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([columns, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}

import { pipeline } from "node:stream/promises";
import type { List } from "@companion/core/contracts/common";
import { csvRows, spreadsheetCsv, type Cell } from "../platform/csv";
import type { TenantOptions } from "./command";
import { connect } from "./connect";
import { printProgress } from "./output";

/** Each column's heading, and how a row fills it. */
export type ReportColumns<Row> = Record<string, (row: Row) => Cell>;

export interface Report<Row> {
  /** An admin route that answers `{ items }`, with `nextCursor` if it is paged. */
  path: string;
  query?: Record<string, string | undefined>;
  columns: ReportColumns<Row>;
}

const ROWS_PER_PROGRESS_LINE = 50_000;

async function* pagesOf<Row>(options: TenantOptions, { path, query = {} }: Report<Row>): AsyncIterable<Row[]> {
  const client = connect(options);
  let cursor: string | null | undefined;
  let count = 0;
  do {
    const given = Object.entries({ ...query, cursor }).filter((entry): entry is [string, string] => entry[1] != null);
    const page = await client.request<List<Row> & { nextCursor?: string | null }>(
      "GET",
      `${path}?${new URLSearchParams(given)}`,
    );
    yield page.items;
    cursor = page.nextCursor;
    count += page.items.length;
    if (cursor && count % ROWS_PER_PROGRESS_LINE < page.items.length) printProgress(`${count} rows so far…`);
  } while (cursor);
}

async function* asCsv<Row>(pages: AsyncIterable<Row[]>, columns: ReportColumns<Row>): AsyncIterable<string> {
  const fills = Object.values(columns);
  let heading = spreadsheetCsv(Object.keys(columns), []);
  for await (const rows of pages) {
    yield heading + csvRows(rows.map((row) => fills.map((fill) => fill(row))));
    heading = "";
  }
}

async function* asJson<Row>(pages: AsyncIterable<Row[]>): AsyncIterable<string> {
  let started = false;
  for await (const rows of pages) {
    if (rows.length === 0) continue;
    yield (started ? ",\n" : '{ "items": [\n') + rows.map((row) => JSON.stringify(row)).join(",\n");
    started = true;
  }
  yield started ? "\n] }\n" : '{ "items": [] }\n';
}

/** Prints a report page by page, so that its size does not matter: as CSV for a spreadsheet, or with `--json` as data. */
export function printReport<Row>(options: TenantOptions, report: Report<Row>): Promise<void> {
  const pages = pagesOf(options, report);
  return pipeline(options.json ? asJson(pages) : asCsv(pages, report.columns), process.stdout, { end: false });
}

export interface TableLayout<Column extends string> {
  /** Each column's other headings. Its own name always counts; case, accents, spaces and punctuation never matter. */
  columns: Record<Column, readonly string[]>;
  /** The header is the first row that has all of these. */
  required: readonly NoInfer<Column>[];
  maxRows: number;
}

/** A row as the file holds it. In a workbook, `line` is the row's number. */
export interface RawRow {
  line: number;
  cells: string[];
  /** Why the row cannot be trusted, when it cannot. */
  fault?: string;
}

/** How many filled rows may stand above the header. */
export const TITLE_ROWS = 50;

const folded = (heading: string): string =>
  heading
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

function columnReader<Column extends string>(layout: TableLayout<Column>): (row: RawRow) => (Column | undefined)[] {
  const byHeading = new Map<string, Column>();
  for (const column of Object.keys(layout.columns) as Column[]) {
    for (const heading of [column, ...layout.columns[column]]) byHeading.set(folded(heading), column);
  }
  return (row) => row.cells.map((cell) => byHeading.get(folded(cell)));
}

export function columnsOf<Column extends string>(row: RawRow, layout: TableLayout<Column>): (Column | undefined)[] {
  return columnReader(layout)(row);
}

/** The header's place among the rows, or -1. A lone cell that happens to name a column is a title, if a wider header follows. */
export function findHeader<Column extends string>(rows: RawRow[], layout: TableLayout<Column>): number {
  const candidates = rows
    .slice(0, TITLE_ROWS + 1)
    .map(columnReader(layout))
    .map((columns, at) => ({ at, known: columns.filter(Boolean) }))
    .filter(({ known }) => layout.required.every((column) => known.includes(column)));
  return (candidates.find(({ known }) => known.length > 1) ?? candidates[0])?.at ?? -1;
}

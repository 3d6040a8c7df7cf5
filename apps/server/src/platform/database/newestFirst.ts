import type { Page } from "@companion/core/contracts/common";
import { invalidField } from "../errors";

const PAGE_SIZE = 50;

/** One more than a page, which tells whether another follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

/** For lists that run down a `sequence` column: the page holds the rows below this. New rows shift nothing. */
export function pageStart(cursor: string | undefined): number {
  if (cursor === undefined) return Number.MAX_SAFE_INTEGER;
  if (!/^\d{1,15}$/.test(cursor)) throw invalidField("cursor", "Expected the nextCursor of an earlier page");
  return Number(cursor);
}

export function toPage<Row extends { sequence: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.sequence) : null };
}

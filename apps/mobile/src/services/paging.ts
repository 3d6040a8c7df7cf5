import type { Page } from "@companion/core/contracts/common";

/** The options of an infinite query over a list that pages by `nextCursor`. */
export const byCursor = {
  initialPageParam: "",
  getNextPageParam: (last: Page<unknown>): string | null => last.nextCursor,
};

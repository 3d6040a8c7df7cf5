import type { Enrollment } from "../../contracts/courses";
import type { Entry } from "./entries";
import { testFor, type Filter, type FilterContext } from "./filters";
import { matcherFor } from "./search";

export const chips = ["all", "in_progress", "completed", "not_started"] as const;
export type Chip = (typeof chips)[number];

export interface Narrowing {
  chip: Chip;
  query: string;
  filters: readonly Filter[];
}

export interface Browsed {
  shown: Enrollment[];
  /** How many courses each chip would show under the same search and filters. */
  counts: Record<Chip, number>;
  /** How many of those shown are overdue. */
  overdue: number;
}

/** Keeps the order that it is given, so a search or a filter can never disturb the sort. */
export function browse(sorted: readonly Entry[], narrowing: Narrowing, context: FilterContext): Browsed {
  const matches = matcherFor(narrowing.query);
  const passes = testFor(narrowing.filters, context);
  const found = sorted.filter((entry) => passes(entry) && matches(entry.text));
  const under = (chip: Chip): Entry[] => found.filter(({ enrollment }) => chip === "all" || enrollment.status === chip);
  const shown = under(narrowing.chip);
  return {
    shown: shown.map(({ enrollment }) => enrollment),
    counts: {
      all: found.length,
      in_progress: under("in_progress").length,
      completed: under("completed").length,
      not_started: under("not_started").length,
    },
    overdue: shown.filter(testFor(["overdue"], context)).length,
  };
}

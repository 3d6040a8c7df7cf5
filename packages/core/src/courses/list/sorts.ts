import { urgencyOf, type Calendar } from "./due";
import type { Entry } from "./entries";

const LAST = Number.MAX_SAFE_INTEGER;

const earliestFirst = (moment: number | null): number => moment ?? LAST;
const latestFirst = (moment: number | null): number => (moment === null ? LAST : -moment);

/** The first number leads and each of the others breaks ties. Titles break what ties are left. */
type SortKey = readonly [number, number, number?];

/** A path's courses share one due date, and only one of them can be started. */
const lockedLast = ({ lockedReason }: Entry["enrollment"]): number => Number(lockedReason !== null);

/** What is pressing, then what is begun, then what can be begun, then what is locked, then what is done. */
function upNext({ enrollment, due, lastOpened, completed }: Entry, calendar: Calendar): SortKey {
  if (due !== null && urgencyOf(due, calendar) !== "later") return [0, due, lockedLast(enrollment)];
  if (enrollment.status === "in_progress") return [1, latestFirst(lastOpened)];
  if (enrollment.status === "completed") return [4, latestFirst(completed)];
  return [2 + lockedLast(enrollment), earliestFirst(due)];
}

const completedLast = ({ enrollment }: Entry): number => Number(enrollment.status === "completed");

const keys = {
  up_next: upNext,
  due_date: (entry) => [completedLast(entry), earliestFirst(entry.due), lockedLast(entry.enrollment)],
  last_opened: ({ lastOpened }) => [latestFirst(lastOpened), 0],
  title: () => [0, 0],
  progress: ({ enrollment }) => [-enrollment.percent, Number(enrollment.status === "not_started")],
  time_left: (entry) => [completedLast(entry), entry.enrollment.minutesLeft],
} satisfies Record<string, (entry: Entry, calendar: Calendar) => SortKey>;

export type Sort = keyof typeof keys;

export const sorts = Object.keys(keys) as Sort[];

export function sortEntries(entries: readonly Entry[], sort: Sort, calendar: Calendar): Entry[] {
  return entries
    .map((entry) => ({ entry, key: keys[sort](entry, calendar) }))
    .sort(
      (a, b) =>
        a.key[0] - b.key[0] ||
        a.key[1] - b.key[1] ||
        (a.key[2] ?? 0) - (b.key[2] ?? 0) ||
        a.entry.titleRank - b.entry.titleRank,
    )
    .map(({ entry }) => entry);
}

import { urgencyOf, type Calendar } from "./due";
import type { Entry } from "./entries";

const LAST = Number.MAX_SAFE_INTEGER;

const earliestFirst = (moment: number | null): number => moment ?? LAST;
const latestFirst = (moment: number | null): number => (moment === null ? LAST : -moment);

/** The first number leads and the second breaks its ties. Titles break what ties are left. */
type SortKey = readonly [number, number];

/** What is pressing, then what is begun, then what can be begun, then what is locked, then what is done. */
function upNext({ enrollment, due, lastOpened, completed }: Entry, calendar: Calendar): SortKey {
  if (due !== null && urgencyOf(due, calendar) !== "later") return [0, due];
  if (enrollment.status === "in_progress") return [1, latestFirst(lastOpened)];
  if (enrollment.status === "completed") return [4, latestFirst(completed)];
  return [enrollment.lockedReason === null ? 2 : 3, earliestFirst(due)];
}

const completedLast = ({ enrollment }: Entry): number => Number(enrollment.status === "completed");

const keys = {
  up_next: upNext,
  due_date: (entry) => [completedLast(entry), earliestFirst(entry.due)],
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
    .sort((a, b) => a.key[0] - b.key[0] || a.key[1] - b.key[1] || a.entry.titleRank - b.entry.titleRank)
    .map(({ entry }) => entry);
}

import { urgencyOf, type Calendar } from "./due";
import type { Entry } from "./entries";

export interface FilterContext {
  calendar: Calendar;
  offlineCourseIds: ReadonlySet<string>;
}

const tests = {
  overdue: ({ due }, { calendar }) => due !== null && urgencyOf(due, calendar) === "overdue",
  due_soon: ({ due }, { calendar }) => due !== null && urgencyOf(due, calendar) === "soon",
  assigned: ({ enrollment }) => enrollment.source !== "self",
  self_enrolled: ({ enrollment }) => enrollment.source === "self",
  in_path: ({ enrollment }) => enrollment.inPath,
  certificate: ({ enrollment }) => enrollment.course.givesCertificate,
  starred: ({ enrollment }) => enrollment.starred,
  offline: ({ enrollment }, { offlineCourseIds }) => offlineCourseIds.has(enrollment.course.id),
} satisfies Record<string, (entry: Entry, context: FilterContext) => boolean>;

export type Filter = keyof typeof tests;

/** No course is both of a pair, so choosing both means either. */
const alternatives: Filter[][] = [
  ["overdue", "due_soon"],
  ["assigned", "self_enrolled"],
];

export const filters = Object.keys(tests) as Filter[];

/** A course must pass every filter chosen, or one of each pair of alternatives. */
export function testFor(chosen: readonly Filter[], context: FilterContext): (entry: Entry) => boolean {
  const demands = chosen.map((filter) => {
    const pair = alternatives.find((group) => group.includes(filter));
    return pair?.filter((other) => chosen.includes(other)) ?? [filter];
  });
  return (entry) => demands.every((anyOf) => anyOf.some((filter) => tests[filter](entry, context)));
}

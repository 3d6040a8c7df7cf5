import type { Chip } from "@companion/core/courses/list/browse";
import type { Filter } from "@companion/core/courses/list/filters";
import type { Sort } from "@companion/core/courses/list/sorts";
import { statusWords } from "./cardWords";

export const chipWords: Record<Chip, string> = { all: "All", ...statusWords };

export const filterWords: Record<Filter, string> = {
  overdue: "Overdue",
  due_soon: "Due within 7 days",
  assigned: "Assigned",
  self_enrolled: "Self-enrolled",
  in_path: "In a path",
  certificate: "Gives a certificate",
  starred: "Starred",
  offline: "Available offline",
};

export const sortWords: Record<Sort, { name: string; order: string }> = {
  up_next: { name: "Up next", order: "Overdue, due soon, then recently opened" },
  due_date: { name: "Due date", order: "Earliest first" },
  last_opened: { name: "Last opened", order: "Most recent first" },
  title: { name: "Title", order: "A to Z" },
  progress: { name: "Progress", order: "Furthest along first" },
  time_left: { name: "Time left", order: "Quickest to finish first" },
};

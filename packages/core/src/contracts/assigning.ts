// What `companion assign` and `unassign` send and receive.
import { z } from "zod";
import { instantInput } from "./common";

const names = z.array(z.string().trim().min(1).max(300)).default([]);

/** Who, and what. Courses and paths are named by key. */
export const assignees = z.strictObject({ courses: names, paths: names, groups: names, emails: names });
export type Assignees = z.infer<typeof assignees>;

/** A day ends by each learner's own clock. */
const dueDate = z.union([
  z.strictObject({ day: z.iso.date().refine((day) => day >= "2000" && day < "3000", "Expected a year from 2000") }),
  z.strictObject({ at: instantInput }),
  z.strictObject({ inDays: z.int().min(0).max(3_650) }),
]);
export type DueDate = z.infer<typeof dueDate>;

export const assignRequest = assignees.extend({ due: dueDate.optional() });
export type AssignRequest = z.infer<typeof assignRequest>;

export const assigned = z.object({
  changed: z.boolean(),
  people: z.number(),
  /** Enrollments made or brought back. */
  added: z.number(),
  /** Enrollments that were there, and have a new source or due date. */
  updated: z.number(),
});
export type Assigned = z.infer<typeof assigned>;

export const unassigned = z.object({
  changed: z.boolean(),
  people: z.number(),
  withdrawn: z.number(),
  /** Unfinished enrollments that stay, because a path or another group still requires them. */
  kept: z.number(),
});
export type Unassigned = z.infer<typeof unassigned>;

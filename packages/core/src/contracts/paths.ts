import { z } from "zod";
import { instant } from "./common";
import { enrollment } from "./courses";

/** A path that the learner is on. They are enrolled in every course of it. */
export const learningPath = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  dueAt: instant.nullable(),
  courseIds: z.array(z.string()),
  completedSteps: z.number(),
  /** The learner's enrollment in each course, in the path's order. */
  steps: z.array(enrollment),
});
export type LearningPath = z.infer<typeof learningPath>;

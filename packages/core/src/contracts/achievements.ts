import { z } from "zod";
import { instant } from "./common";

export const achievementCodes = [
  "first_lesson",
  "twenty_lessons",
  "first_course",
  "five_courses",
  "full_marks",
  "on_time",
  "five_day_streak",
  "ten_hours",
] as const;
export type AchievementCode = (typeof achievementCodes)[number];

const achievement = z.object({
  id: z.string(),
  userId: z.string(),
  code: z.enum(achievementCodes),
  earnedAt: instant,
});
export type Achievement = z.infer<typeof achievement>;

const week = z.object({
  /** Its Monday, in the learner's own calendar. */
  startsOn: z.string(),
  seconds: z.number(),
});
export type Week = z.infer<typeof week>;

export const effort = z.object({
  timeSpentSec: z.number(),
  /** The last eight, oldest first. */
  weeks: z.array(week),
  achievements: z.array(achievement),
});
export type Effort = z.infer<typeof effort>;

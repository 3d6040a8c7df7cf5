import type { AchievementCode } from "../contracts/achievements";
import { addDays, endOfDay, type Day } from "../time/zones";
import type { DayOfLearning } from "./weeks";

/** What one learner has done. Each list is oldest first. */
export interface LearningHistory {
  lessons: readonly { completedAt: string; fullMarks: boolean }[];
  courses: readonly { completedAt: string; dueAt: string | null }[];
  days: readonly DayOfLearning[];
  timezone: string;
}

interface AchievementRule {
  title: string;
  /** The rule, as the learner reads it. */
  rule: string;
  earnedAt(history: LearningHistory): string | undefined;
}

/** No day is listed twice, so a streak is where going back some places in the list goes back as many days. */
function dayEndingStreak(days: readonly DayOfLearning[], length: number): Day | undefined {
  const active = days.filter(({ seconds }) => seconds > 0).map(({ day }) => day);
  return active.find((day, index) => active[index - (length - 1)] === addDays(day, -(length - 1)));
}

function dayReaching(days: readonly DayOfLearning[], goalSeconds: number): Day | undefined {
  let sum = 0;
  return days.find(({ seconds }) => (sum += seconds) >= goalSeconds)?.day;
}

function endOf(day: Day | undefined, timezone: string): string | undefined {
  return day && endOfDay(day, timezone).toISOString();
}

export const achievementRules: Record<AchievementCode, AchievementRule> = {
  first_lesson: { title: "First step", rule: "Finish a lesson", earnedAt: ({ lessons }) => lessons[0]?.completedAt },
  twenty_lessons: {
    title: "Page turner",
    rule: "Finish 20 lessons",
    earnedAt: ({ lessons }) => lessons[19]?.completedAt,
  },
  first_course: { title: "Finisher", rule: "Complete a course", earnedAt: ({ courses }) => courses[0]?.completedAt },
  five_courses: {
    title: "All-rounder",
    rule: "Complete 5 courses",
    earnedAt: ({ courses }) => courses[4]?.completedAt,
  },
  full_marks: {
    title: "Full marks",
    rule: "Score 100% in a quiz",
    earnedAt: ({ lessons }) => lessons.find(({ fullMarks }) => fullMarks)?.completedAt,
  },
  on_time: {
    title: "On time",
    rule: "Complete a course by its due date",
    earnedAt: ({ courses }) => courses.find(({ completedAt, dueAt }) => dueAt && completedAt <= dueAt)?.completedAt,
  },
  five_day_streak: {
    title: "In the habit",
    rule: "Learn on 5 days in a row",
    earnedAt: ({ days, timezone }) => endOf(dayEndingStreak(days, 5), timezone),
  },
  ten_hours: {
    title: "Ten hours in",
    rule: "Spend 10 hours learning",
    earnedAt: ({ days, timezone }) => endOf(dayReaching(days, 10 * 3600), timezone),
  },
};

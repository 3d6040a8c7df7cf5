import type { Week } from "../contracts/achievements";
import { addDays, daysBetween, type Day } from "../time/zones";

const WEEKS_SHOWN = 8;

export interface DayOfLearning {
  day: Day;
  seconds: number;
}

export function totalSeconds(days: readonly DayOfLearning[]): number {
  return days.reduce((sum, { seconds }) => sum + seconds, 0);
}

/** Weeks run from Monday, and the last one holds `today`. */
export function recentWeeks(days: readonly DayOfLearning[], today: Day): Week[] {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const firstMonday = addDays(today, -daysSinceMonday - 7 * (WEEKS_SHOWN - 1));
  return Array.from({ length: WEEKS_SHOWN }, (_, index) => ({
    startsOn: addDays(firstMonday, 7 * index),
    seconds: totalSeconds(days.filter(({ day }) => Math.floor(daysBetween(firstMonday, day) / 7) === index)),
  }));
}

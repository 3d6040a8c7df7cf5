import fc from "fast-check";
import { expect, test } from "vitest";
import { achievementCodes } from "../contracts/achievements";
import { addDays } from "../time/zones";
import { achievementRules, type LearningHistory } from "./achievements";
import { overallCompletion } from "./completion";
import { recentWeeks } from "./weeks";

const nothing: LearningHistory = { lessons: [], courses: [], days: [], timezone: "UTC" };
const earned = (history: Partial<LearningHistory>) =>
  achievementCodes.filter((code) => achievementRules[code].earnedAt({ ...nothing, ...history }));
const onDays = (offsets: number[], seconds = 60) =>
  offsets.map((offset) => ({ day: addDays("2027-01-04", offset), seconds }));
const completedAt = "2027-01-04T10:00:00.000Z";

test("a new learner has earned nothing", () => {
  expect(earned({})).toEqual([]);
});

test("counts are earned on the lesson or course that reaches them", () => {
  const lessons = (count: number) => Array(count).fill({ completedAt, fullMarks: false });
  const courses = (count: number) => Array(count).fill({ completedAt, dueAt: null });
  expect(earned({ lessons: lessons(19), courses: courses(4) })).toEqual(["first_lesson", "first_course"]);
  expect(earned({ lessons: lessons(20), courses: courses(5) })).toEqual(achievementCodes.slice(0, 4));
});

test("a course is on time up to its due moment", () => {
  expect(earned({ courses: [{ completedAt, dueAt: completedAt }] })).toContain("on_time");
  expect(earned({ courses: [{ completedAt, dueAt: "2027-01-04T09:59:59.000Z" }] })).not.toContain("on_time");
});

test("a streak is earned exactly when five days follow one another", () => {
  fc.assert(
    fc.property(fc.subarray([...Array(12).keys()]), (offsets) => {
      const hasRun = offsets.some((first) => [1, 2, 3, 4].every((step) => offsets.includes(first + step)));
      expect(earned({ days: onDays(offsets) }).includes("five_day_streak")).toBe(hasRun);
    }),
    { numRuns: 500 },
  );
});

test("ten hours are earned on the day that reaches them", () => {
  const history = { ...nothing, days: onDays([0, 3, 9], 5 * 3600), timezone: "Asia/Tokyo" };
  expect(achievementRules.ten_hours.earnedAt(history)).toBe("2027-01-07T14:59:59.000Z");
});

test("the eight weeks start on Mondays, end with today's, and count each of their days once", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 800 }), (offset) => {
      const weeks = recentWeeks(
        onDays(
          [...Array(100).keys()].map((ago) => offset - ago),
          1,
        ),
        addDays("2027-01-04", offset),
      );
      expect(weeks.map((week) => week.seconds)).toEqual([7, 7, 7, 7, 7, 7, 7, (offset % 7) + 1]);
      expect(weeks.at(-1)!.startsOn).toBe(addDays("2027-01-04", offset - (offset % 7)));
    }),
  );
});

test("overall completion counts the lessons of unfinished courses, and none added to a completed one", () => {
  const begun = { status: "in_progress", completedLessons: 9, totalLessons: 10 } as const;
  const grown = { status: "completed", completedLessons: 2, totalLessons: 5 } as const;
  expect([[], [begun], [grown]].map((list) => overallCompletion(list).percent)).toEqual([0, 90, 100]);
  expect(overallCompletion([begun, grown])).toEqual({
    percent: 91,
    completedLessons: 11,
    totalLessons: 12,
    completedCourses: 1,
  });
});

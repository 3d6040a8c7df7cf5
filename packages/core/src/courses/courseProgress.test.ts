import fc from "fast-check";
import { expect, test } from "vitest";
import { progressStatuses } from "../contracts/progress";
import { lessonWith } from "../testing/courseFixtures";
import { courseProgressOf } from "./courseProgress";
import { lessonLocks, pathLock } from "./locks";
import { lessonMinutes } from "./minutes";
import { percentComplete } from "./percent";

const fresh = { completedAt: null, lastLessonId: null };
const opened = (lastLessonId: string) => ({ completedAt: null, lastLessonId });
const done = { status: "completed" } as const;

/** Lessons in any state, whose prerequisites point anywhere that makes no cycle. */
const anyLessons = fc
  .array(fc.tuple(fc.constantFrom(...progressStatuses), fc.option(fc.nat()), fc.integer({ min: 1, max: 90 })), {
    minLength: 1,
    maxLength: 30,
  })
  .map((rows) =>
    rows.map(([status, after, minutes], index) =>
      lessonWith(`${index}`, { status, minutes, prerequisiteLessonId: after && index ? `${after % index}` : null }),
    ),
  )
  .chain((lessons) => fc.shuffledSubarray(lessons, { minLength: lessons.length }));

test("percent is rounded down in whole numbers", () => {
  expect([percentComplete(29, 50), percentComplete(199, 200), percentComplete(0, 0)]).toEqual([58, 99, 0]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.nat(), (total, seed) => {
      const completed = seed % (total + 1);
      expect(percentComplete(completed, total)).toBe(Number((100n * BigInt(completed)) / BigInt(total)));
    }),
    { numRuns: 2000 },
  );
});

test("a course is completed, at 100% and with no minutes left, exactly when all its lessons are", () => {
  fc.assert(
    fc.property(anyLessons, fc.integer({ min: 1, max: 600 }), (lessons, estimate) => {
      const all = lessons.every(({ status }) => status === "completed");
      const { status, percent, minutesLeft } = courseProgressOf(lessons, estimate, opened("0"));
      expect([status === "completed", percent === 100, minutesLeft === 0]).toEqual([all, all, all]);
      expect(minutesLeft).toBeLessThanOrEqual(estimate);
    }),
  );
});

test("finishing a lesson never lowers the percent or adds minutes", () => {
  fc.assert(
    fc.property(anyLessons, (lessons) => {
      const before = courseProgressOf(lessons, 120, opened("0"));
      const finished = lessons.map((lesson) => (lesson.id === "0" ? { ...lesson, ...done } : lesson));
      const after = courseProgressOf(finished, 120, opened("0"));
      expect(after.percent).toBeGreaterThanOrEqual(before.percent);
      expect(after.minutesLeft).toBeLessThanOrEqual(before.minutesLeft);
    }),
  );
});

test("opening a lesson makes a course in progress at 0%", () => {
  const lessons = [lessonWith("a"), lessonWith("b")];
  expect(courseProgressOf(lessons, 40, fresh)).toMatchObject({ status: "not_started", minutesLeft: 40 });
  expect(courseProgressOf(lessons, 40, opened("a"))).toMatchObject({ status: "in_progress", percent: 0 });
});

test("a completed course stays at 100% when lessons are added, and leads to the new one", () => {
  const history = { completedAt: "2027-01-01T00:00:00.000Z", lastLessonId: "a" };
  expect(courseProgressOf([lessonWith("a", done), lessonWith("new")], 20, history)).toMatchObject({
    status: "completed",
    percent: 100,
    hasNewContent: true,
    nextLesson: { id: "new" },
  });
});

test("the watched part of a video is not counted as time left", () => {
  const video = lessonWith("a", { type: "video", durationSec: 3600, status: "in_progress", watched: [[0, 3000]] });
  expect(courseProgressOf([video], 60, opened("a")).minutesLeft).toBe(10);
});

test("a lesson's minutes come from its duration, pages or questions", () => {
  const lengths = [{ durationSec: 350 }, { durationSec: 4 }, { pageCount: 8 }, { questionCount: 5 }, {}];
  expect(lengths.map((length) => lessonMinutes(lessonWith("a", length)))).toEqual([6, 1, 16, 5, 10]);
  expect(lessonMinutes(lessonWith("a", { questionCount: 20, timeLimitSec: 300 }))).toBe(5);
});

test("an unfinished course always resumes at an open, unfinished lesson", () => {
  fc.assert(
    fc.property(anyLessons, fc.nat(40), (lessons, last) => {
      fc.pre(lessons.some(({ status }) => status !== "completed"));
      const { nextLesson } = courseProgressOf(lessons, 60, opened(`${last}`));
      const next = lessons.find(({ id }) => id === nextLesson?.id)!;
      expect(next.status).not.toBe("completed");
      expect(lessonLocks(lessons, null)(next)).toBeNull();
    }),
  );
});

test("Resume takes the last lesson opened, unless it is finished or gone", () => {
  const lessons = [lessonWith("a", done), lessonWith("b"), lessonWith("c", { status: "in_progress" })];
  const resume = (last: string) => courseProgressOf(lessons, 30, opened(last)).nextLesson?.id;
  expect(["c", "a", "gone"].map(resume)).toEqual(["c", "b", "b"]);
});

test("a lesson that the learner cannot act on shows on the card, and is resumed last", () => {
  const quiz = lessonWith("quiz", { status: "in_progress", standing: "out_of_attempts" });
  expect(courseProgressOf([quiz, lessonWith("b")], 20, opened("quiz"))).toMatchObject({
    standing: "out_of_attempts",
    nextLesson: { id: "b" },
  });
  expect(courseProgressOf([quiz, lessonWith("b", done)], 20, opened("b")).nextLesson?.id).toBe("quiz");
});

test("a lock names what to finish, and spares what is already done or begun", () => {
  const [a, b] = [lessonWith("a"), lessonWith("b", { prerequisiteLessonId: "a" })];
  expect(lessonLocks([a, b], null)(b)).toBe("Finish “Lesson a” first");
  expect(lessonLocks([a, b], null)({ ...b, ...done })).toBeNull();

  const courses = ["X", "Y", "Z"].map((title) => ({ id: title, title }));
  expect(pathLock("not_started", courses).lockedReason).toBe("Finish “X”, “Y” and “Z” first");
  expect(pathLock("in_progress", courses)).toEqual({ lockedBy: [], lockedReason: null });
});

test.each([
  [{ type: "pdf", pageCount: 10, lastPage: 8 }, [8, null]],
  [{ type: "pdf", pageCount: 3, lastPage: 8 }, [null, null]],
  [{ type: "video", durationSec: 200, lastPage: 8, lastPositionSec: 150 }, [null, 150]],
  [{ type: "video", durationSec: 60, lastPositionSec: 150 }, [null, null]],
  [{ type: "interactive", durationSec: 600, lastPositionSec: 150 }, [null, null]],
] as const)("a card names only a stop that the lesson still has: %j", (fields, stop) => {
  const { nextLesson } = courseProgressOf([lessonWith("a", { ...fields, status: "in_progress" })], 10, opened("a"));
  expect([nextLesson?.lastPage, nextLesson?.lastPositionSec]).toEqual(stop);
});

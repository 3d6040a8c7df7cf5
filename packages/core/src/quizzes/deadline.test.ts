import fc from "fast-check";
import { expect, test } from "vitest";
import { isExpired, isPastDeadline, secondsAfter } from "./deadline";

const startedAt = "2027-03-28T00:59:30.250Z";
const millisecondsIn = (count: number) => new Date(Date.parse(startedAt) + count);

test("time is up just after the limit, and answers count for exactly 30 seconds more", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 604_800 }), (limitSec) => {
      const deadlineAt = secondsAfter(startedAt, limitSec);
      const states = [0, 1, 30_000, 30_001]
        .map((late) => millisecondsIn(limitSec * 1000 + late))
        .map((now) => [isPastDeadline(deadlineAt, now), isExpired({ status: "in_progress", deadlineAt }, now)]);
      expect(states).toEqual([
        [false, false],
        [true, false],
        [true, false],
        [true, true],
      ]);
    }),
  );
});

test("an attempt with no limit, or one that is over, never expires", () => {
  const yearsLater = millisecondsIn(1e11);
  expect(isExpired({ status: "in_progress", deadlineAt: null }, yearsLater)).toBe(false);
  expect(isExpired({ status: "graded", deadlineAt: startedAt }, yearsLater)).toBe(false);
});

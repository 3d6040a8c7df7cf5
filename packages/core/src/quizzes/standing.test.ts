import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { holdUpOf, mayHaveSeenAnswers, standingOf } from "./standing";

const PASS_PERCENT = 60;

const anyRules = fc.record({
  maxAttempts: fc.integer({ min: 1, max: 4 }),
  showAnswers: fc.constantFrom("when_passed", "when_finished", "always", "never"),
});

const graded = (percent: number, counts = true) =>
  ({ id: "graded", status: "graded", percent, passed: percent >= PASS_PERCENT, counts }) as const;
const waiting = (percent: number) =>
  ({ id: "waiting", status: "awaiting_grading", percent, passed: null, counts: true }) as const;
const open = { id: "open", status: "in_progress", percent: null, passed: null, counts: true } as const;

const finishedAttempts = fc.array(
  fc.oneof(
    fc.tuple(fc.nat(100), fc.boolean()).map(([percent, counts]) => graded(percent, counts)),
    fc.nat(100).map(waiting),
  ),
  { maxLength: 5 },
);

describe("for any rules and attempts", () => {
  test("another attempt takes nothing away, and raises the best score only if it is graded and counts", () => {
    fc.assert(
      fc.property(anyRules, finishedAttempts, fc.nat(100), (rules, attempts, percent) => {
        const before = standingOf(rules, 0, attempts);
        const after = standingOf(rules, 0, [...attempts, graded(percent)]);
        expect(after.bestPercent).toBe(Math.max(before.bestPercent ?? 0, percent));
        expect(after.quizPassed).toBe(before.quizPassed || percent >= PASS_PERCENT);

        const { bestPercent, quizPassed } = before;
        for (const idle of [graded(percent, false), waiting(percent), open]) {
          expect(standingOf(rules, 0, [...attempts, idle])).toMatchObject({ bestPercent, quizPassed });
        }
      }),
    );
  });

  test("right answers never show beside an open attempt", () => {
    fc.assert(
      fc.property(anyRules, fc.nat(3), finishedAttempts, (rules, extra, attempts) => {
        expect(standingOf(rules, extra, [...attempts, open]).rightAnswers).not.toBe("shown");
      }),
    );
  });

  test("only `always` shows right answers to someone whose next attempt would count", () => {
    fc.assert(
      fc.property(anyRules, fc.nat(3), finishedAttempts, (rules, extra, attempts) => {
        const { rightAnswers, attemptsLeft, retakeCounts } = standingOf(rules, extra, attempts);
        fc.pre(rightAnswers === "shown" && attemptsLeft > 0 && retakeCounts);
        expect(rules.showAnswers).toBe("always");
      }),
    );
  });

  test("whoever was once shown the right answers is known to have seen them, whatever they start later", () => {
    fc.assert(
      fc.property(anyRules, fc.nat(3), finishedAttempts, (rules, extra, attempts) => {
        fc.pre(attempts.length > 0 && standingOf(rules, extra, attempts).rightAnswers === "shown");
        expect(mayHaveSeenAnswers(rules, [...attempts, open])).toBe(true);
      }),
    );
  });

  test("a learner is out of attempts only when nothing that is open, waiting or left could still pass", () => {
    fc.assert(
      fc.property(anyRules, fc.nat(3), finishedAttempts, fc.subarray([open]), (rules, extra, finished, unfinished) => {
        const attempts = [...finished, ...unfinished];
        const allFailed = attempts.every(({ status, passed, counts }) => status === "graded" && !(passed && counts));
        const isOut = holdUpOf(standingOf(rules, extra, attempts), attempts) === "out_of_attempts";
        expect(isOut).toBe(allFailed && attempts.length >= rules.maxAttempts + extra);
      }),
      { numRuns: 500 },
    );
  });
});

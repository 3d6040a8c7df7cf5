import fc from "fast-check";
import Fraction from "fraction.js";
import { expect, test } from "vitest";
import { exact, percentOf } from "./exact";
import { pointsShown } from "./pointsShown";

const shown = (score: Fraction, total: Fraction) =>
  pointsShown({ scoreSoFar: score.valueOf(), total: total.valueOf(), percent: percentOf(score, total) });

test.each([
  [new Fraction(14, 3).add(exact(2.33)), 10, 6.99],
  [new Fraction(8, 3), 4, 2.67],
  [new Fraction(7), 10, 7],
  [new Fraction(0), 0.5, 0],
])("%s of %d points reads %d", (score, total, expected) => expect(shown(score, exact(total))).toBe(expected));

test("the points shown are within a hundredth, and never make a higher percent than the one beside them", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 0, max: 3000 }), (tenths, share) => {
      const total = new Fraction(tenths, 10);
      const score = total.mul(share).div(3000);
      const points = exact(shown(score, total));
      expect(points.sub(score).abs().valueOf()).toBeLessThan(0.01);
      expect(percentOf(points, total)).toBeLessThanOrEqual(percentOf(score, total));
    }),
  );
});

import Fraction from "fraction.js";

export const ZERO = new Fraction(0);

/** The decimal that was typed: 0.7 is seven tenths, not the float nearest to it. */
export function exact(decimal: number): Fraction {
  return new Fraction(Number.isInteger(decimal) ? decimal : decimal.toFixed(9));
}

export function sum(parts: Fraction[]): Fraction {
  return parts.reduce((total, part) => total.add(part), ZERO);
}

/** Rounded down, so that it never reads as the pass mark beside "Not passed". */
export function percentOf(score: Fraction, total: Fraction): number {
  return score.mul(100).div(total).floor().valueOf();
}

export function reaches(passPercent: number, score: Fraction, total: Fraction): boolean {
  return score.mul(100).gte(total.mul(passPercent));
}

/** Rounded up, so that earning this many more would truly pass. */
export function pointsShortOf(passPercent: number, score: Fraction, total: Fraction): number {
  return total.mul(passPercent).div(100).sub(score).ceil(2).valueOf();
}

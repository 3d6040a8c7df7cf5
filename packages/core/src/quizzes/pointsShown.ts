import type { AttemptResult } from "../contracts/quizzes";

/** Smaller than any hundredth of a point, and larger than a float's error. */
const SLACK = 1e-6;

/** To the nearest hundredth, but never up into the next percent: 6.997 of 10 is not "7" beside a pass mark of 70%. */
export function pointsShown({
  scoreSoFar,
  total,
  percent,
}: Pick<AttemptResult, "scoreSoFar" | "total" | "percent">): number {
  const nearest = Math.round(scoreSoFar * 100);
  return (nearest + SLACK >= (percent + 1) * total ? nearest - 1 : nearest) / 100;
}

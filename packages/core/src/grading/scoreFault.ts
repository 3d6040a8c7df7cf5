/** Why a grader's score cannot be given, or null if it can. */
export function scoreFault(score: number, maxScore: number): string | null {
  return score >= 0 && score <= maxScore ? null : `Give a score from 0 to ${maxScore}`;
}

import type { AttemptResult, Outcome, RightAnswerState } from "@companion/core/contracts/quizzes";
import { pointsShown } from "@companion/core/quizzes/pointsShown";
import type { PillProps } from "@/components/common/Pill";
import { countOf, formatNumber } from "@/format/quantities";
import type { Tone } from "@/theme/tones";

export const outcomePills: Record<Outcome, PillProps> = {
  correct: { label: "Correct", tone: "success", icon: "checkmark-circle" },
  partial: { label: "Partly correct", tone: "warning", icon: "remove-circle" },
  incorrect: { label: "Incorrect", tone: "danger", icon: "close-circle" },
  unanswered: { label: "Not answered", tone: "muted", icon: "ellipse-outline" },
  awaiting_grading: { label: "Awaiting grading", tone: "primary", icon: "hourglass" },
};

export const rightAnswersNote: Record<RightAnswerState, string | null> = {
  shown: null,
  after_pass: "Right answers show once you pass.",
  after_pass_or_last: "Right answers show once you pass, or after your last attempt.",
  after_open_attempt: "Right answers show again once you finish your open attempt.",
  never: "This quiz doesn’t show its right answers.",
};

interface Verdict {
  title: string;
  tone: Tone;
  points: string;
  detail: string;
}

export function verdictOf(result: AttemptResult): Verdict {
  const { highestPossible, passPercent, percent, pointsShort } = result;
  const points = `${formatNumber(pointsShown(result))} of ${countOf(result.total, "point")}`;
  if (highestPossible) {
    const detail = `You will end between ${percent}% and ${highestPossible.percent}%. The pass mark is ${passPercent}%.`;
    return { title: "Awaiting grading", tone: "primary", points: `${points} so far`, detail };
  }
  if (result.passed) return { title: "Passed", tone: "success", points, detail: `The pass mark is ${passPercent}%.` };
  return {
    title: "Not passed",
    tone: "warning",
    points,
    detail: `${countOf(pointsShort ?? 0, "point")} short of the ${passPercent}% pass mark.`,
  };
}

export function changeOf({ status, percent, previousPercent }: AttemptResult): PillProps | null {
  if (previousPercent === null || status !== "graded") return null;
  if (percent > previousPercent) return { label: `Up from ${previousPercent}%`, tone: "success", icon: "trending-up" };
  if (percent < previousPercent)
    return { label: `Down from ${previousPercent}%`, tone: "muted", icon: "trending-down" };
  return { label: "Same as last time", tone: "muted" };
}

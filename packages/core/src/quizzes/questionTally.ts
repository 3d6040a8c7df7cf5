import type { QuestionRow } from "../contracts/quizAdmin";
import type { Outcome } from "../contracts/quizzes";
import { exact, percentOf, ZERO } from "./exact";
import type { KeyedQuestion } from "./quizContent";
import type { Mark } from "./scoring";

/** How one question has fared over many attempts. An essay enters the rates once it is graded. */
export class QuestionTally {
  private readonly counts: Record<Outcome, number> = {
    correct: 0,
    partial: 0,
    incorrect: 0,
    unanswered: 0,
    awaiting_grading: 0,
  };
  private earned = ZERO;
  private onOffer = ZERO;

  constructor(
    private readonly question: KeyedQuestion,
    private readonly number: number | null,
  ) {}

  add({ outcome, earned, points }: Mark): void {
    this.counts[outcome] += 1;
    if (outcome === "awaiting_grading") return;
    this.earned = this.earned.add(earned);
    this.onOffer = this.onOffer.add(points);
  }

  row(): Omit<QuestionRow, "quiz"> {
    const { name = null, type, prompt } = this.question;
    const { awaiting_grading: awaitingGrading, ...outcomes } = this.counts;
    const marked = Object.values(outcomes).reduce((total, count) => total + count);
    return {
      number: this.number,
      name,
      type,
      prompt,
      asked: marked + awaitingGrading,
      ...outcomes,
      awaitingGrading,
      successPercent: marked > 0 ? percentOf(exact(outcomes.correct), exact(marked)) : null,
      pointsPercent: marked > 0 ? percentOf(this.earned, this.onOffer) : null,
    };
  }
}

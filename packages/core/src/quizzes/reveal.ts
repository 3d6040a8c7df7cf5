import type { KeyLine, MarkedQuestion } from "../contracts/quizzes";
import { kindOf } from "./authoredQuestion";
import type { Mark } from "./scoring";

/**
 * A marked question as the learner may see it. Points, outcome and feedback always show. The right
 * answer waits, and so do the marks on single picks and the sum behind the credit, which give it away.
 */
export function reveal(mark: Mark, rightAnswersShow: boolean): MarkedQuestion {
  const { question, outcome, earned, lines, working = null, grade } = mark;
  const pictured = <Line extends KeyLine>(line: Line): Line => {
    const imageUrl = question.choices.find((choice) => choice.text === line.text)?.imageUrl;
    return imageUrl ? { ...line, imageUrl } : line;
  };
  return {
    id: question.id,
    type: question.type,
    prompt: question.prompt,
    points: question.points,
    imageUrl: question.image ?? null,
    outcome,
    earned: earned.valueOf(),
    feedback: question.feedback || null,
    answer: lines.map((line) => pictured(rightAnswersShow ? line : { ...line, mark: null })),
    rightAnswer: rightAnswersShow ? (kindOf(question).key?.(question).map(pictured) ?? null) : null,
    working: rightAnswersShow ? working : null,
    review: question.reviewLink,
    grader: grade ? { name: grade.graderName, comment: grade.comment } : null,
  };
}

/** Practice asks again whatever lost points and can be marked without a grader. */
export function isWorthPractising({ question, outcome }: Mark): boolean {
  return outcome !== "correct" && kindOf(question).key !== undefined;
}

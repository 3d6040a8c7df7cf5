import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { pointsShortOf, exact, reaches, sum } from "./exact";
import { dealPaper, questionsOn } from "./paper";
import type { KeyedQuestion } from "./quizContent";
import { markAnswer, scoreAttempt } from "./scoring";
import { answeredQuiz, publish, seededRandom, valueFor, type Answered } from "./testing/sampleQuizzes";

const passMark = fc.integer({ min: 0, max: 100 });

function score(rows: Answered[], passPercent: number, arrange = (questions: KeyedQuestion[]) => questions) {
  const { questions } = publish(rows.map((row) => row.question));
  const answers = new Map(questions.map((question, index) => [question.id, valueFor(question, rows[index]!.texts)]));
  return scoreAttempt(arrange(questions), passPercent, answers);
}

describe("for any quiz and answers", () => {
  test("the order of questions, options and picks never changes a score", () => {
    fc.assert(
      fc.property(answeredQuiz, passMark, fc.integer(), (rows, passPercent, seed) => {
        const picksReversed = rows.map((row) =>
          row.question.type === "multiple" ? { ...row, texts: [...row.texts].reverse() } : row,
        );
        const plain = score(rows, passPercent);
        const shuffled = score(picksReversed, passPercent, (questions) => {
          const quiz = { ...publish([]), questions };
          return questionsOn(dealPaper(quiz, seededRandom(seed)), quiz);
        });
        expect(shuffled.soFar.toFraction()).toBe(plain.soFar.toFraction());
        expect([shuffled.percent, shuffled.passed]).toEqual([plain.percent, plain.passed]);
      }),
    );
  });

  test("a score stays within 0 and the total, and its rows add up", () => {
    fc.assert(
      fc.property(answeredQuiz, (rows) => {
        const { marks, soFar, total } = score(rows, 80);
        expect(marks.every(({ earned, points }) => earned.gte(0) && earned.lte(points))).toBe(true);
        expect(soFar.gte(0) && soFar.lte(total)).toBe(true);
        expect(marks.reduce((shown, mark) => shown + mark.earned.valueOf(), 0)).toBeCloseTo(soFar.valueOf(), 9);
        expect(sum(marks.map((mark) => mark.points)).equals(total)).toBe(true);
      }),
    );
  });

  test("the percent and the verdict match integer arithmetic", () => {
    fc.assert(
      fc.property(answeredQuiz, (rows) => {
        // Every credit's denominator, 1 to 7, divides 420.
        const earned = rows.reduce((n, { hundredths, credit: [won, of] }) => n + hundredths * won * (420 / of), 0);
        const total = rows.reduce((n, { hundredths }) => n + hundredths * 420, 0);
        const percent = Number((BigInt(earned) * 100n) / BigInt(total));
        expect(score(rows, percent)).toMatchObject({ percent, passed: true });
        expect(score(rows, percent + 1).passed).toBe(false);
      }),
    );
  });

  test("the points said to be short would pass, and a hundredth less would not", () => {
    fc.assert(
      fc.property(answeredQuiz, passMark, (rows, passPercent) => {
        const { soFar, total, passed } = score(rows, passPercent);
        fc.pre(!passed);
        const enough = soFar.add(exact(pointsShortOf(passPercent, soFar, total)));
        expect(reaches(passPercent, enough, total)).toBe(true);
        expect(reaches(passPercent, enough.sub(1, 100), total)).toBe(false);
      }),
    );
  });
});

describe("a short answer", () => {
  const outcome = (accepted: string, typed: string) =>
    markAnswer(publish([{ type: "short_answer", correct: [accepted] }]).questions[0]!, typed).outcome;

  test.each([
    ["driver's licence", "Driver’s\u00a0 licence\n"],
    ["the “red” door", 'THE "RED" DOOR'],
    ["Straße", "STRASSE"],
    ["ΟΔΟΣ", "οδοσ"],
    ["café", "CAFE\u0301"],
    ["72", "７２"],
  ])("%s is matched by %s", (accepted, typed) => expect(outcome(accepted, typed)).toBe("correct"));

  test("is matched however its letters are cased, its accents composed and its words spaced", () => {
    const word = fc.string({ unit: fc.constantFrom(..."aéñßİıσςж字1'+"), minLength: 1, maxLength: 6 });
    const gap = fc.constantFrom(" ", "  ", "\t", "\n", "\u00a0", "\u3000");
    fc.assert(
      fc.property(fc.array(word, { minLength: 1 }), gap, fc.constantFrom("NFC", "NFD"), (words, space, form) => {
        const typed = ["", ...words, ""].join(space).toUpperCase().normalize(form);
        expect(outcome(words.join(" "), typed)).toBe("correct");
      }),
    );
  });

  test.each([
    ["año", "ano"],
    ["C++", "C"],
    ["1.10", "1.1"],
    ["fire exit", "fireexit"],
  ])("%s is not matched by %s", (accepted, typed) => expect(outcome(accepted, typed)).toBe("incorrect"));
});

test("an attempt waits for each written essay, and says what it can still reach", () => {
  const { questions } = publish([
    { type: "true_false", correct: true, points: 2 },
    ...["One", "Two", "Blank"].map((prompt) => ({ type: "essay", prompt, points: 4 })),
  ]);
  const [truth, one, two] = questions as [KeyedQuestion, KeyedQuestion, KeyedQuestion];
  const answers = new Map([
    [truth.id, valueFor(truth, "True")],
    [one.id, "Words"],
    [two.id, "More words"],
  ]);
  const grade = { score: 2.5, graderName: "Dana", comment: "" };

  const half = scoreAttempt(questions, 50, answers, new Map([[one.id, grade]]));
  expect(half).toMatchObject({ status: "awaiting_grading", passed: null });
  expect([half.auto, half.soFar, half.highestPossible].map(Number)).toEqual([2, 4.5, 8.5]);
  expect(half.marks.map((mark) => mark.outcome)).toEqual(["correct", "partial", "awaiting_grading", "unanswered"]);

  const whole = scoreAttempt(questions, 50, answers, new Map([one, two].map(({ id }) => [id, grade])));
  expect(whole).toMatchObject({ status: "graded", passed: true, percent: 50 });
});

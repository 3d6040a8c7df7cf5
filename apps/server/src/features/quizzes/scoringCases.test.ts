import Fraction from "fraction.js";
import { expect, test } from "vitest";
import cases from "../../testing/fixtures/scoringCases.json";
import { publishContent } from "../../testing/publishContent";
import { quizTaker, type Said } from "../../testing/quizzes";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const company = await server.company();
const learner = await company.addPerson();

const { courses } = await publishContent(company, {
  courses: Object.fromEntries(
    cases.map(({ passPercent, questions }, index) => {
      const authored = questions.map(({ answer, ...question }, number) => ({ ...question, prompt: `Q${number}` }));
      const quiz = { key: "quiz", type: "quiz" as const, passPercent, questions: authored };
      return [`case-${index}`, { selfEnroll: true, lessons: [quiz] }];
    }),
  ),
});

const shown = (fraction: string) => new Fraction(fraction).valueOf();

test.each(cases.map((scoringCase, index) => ({ ...scoringCase, index })))(
  "$name",
  async ({ index, questions, expect: expected }) => {
    const taker = await quizTaker(learner, courses[`case-${index}`]!.id);
    const result = await taker.take(Object.fromEntries(questions.map(({ answer }, n) => [`Q${n}`, answer as Said])));

    const earned = questions.map((_, n) => result.questions.find(({ prompt }) => prompt === `Q${n}`)!.earned);
    expect(earned).toEqual(expected.earned.map(shown));
    expect(result).toMatchObject({
      scoreAuto: shown(expected.scoreAuto),
      scoreFinal: expected.status === "graded" ? shown(expected.scoreAuto) : null,
      total: shown(expected.total),
      percent: expected.percent,
      status: expected.status,
      passed: expected.passed,
    });
    expect(await taker.show(result)).toEqual(result);
  },
);

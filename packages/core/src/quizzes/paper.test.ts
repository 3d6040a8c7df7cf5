import fc from "fast-check";
import { expect, test } from "vitest";
import { ask, dealPaper, questionsOn } from "./paper";
import { withCorrectedKeys, type KeyedQuestion, type QuizContent } from "./quizContent";
import { answeredQuiz, publish, seededRandom } from "./testing/sampleQuizzes";

const deal = (quiz: QuizContent, seed: number) => questionsOn(dealPaper(quiz, seededRandom(seed)), quiz);
const seeds = Array.from({ length: 120 }, (_, seed) => seed);
const ordersOf = (quiz: QuizContent) =>
  new Set(
    seeds.map((seed) =>
      deal(quiz, seed)[0]!
        .choices.map((choice) => choice.text)
        .join("|"),
    ),
  );
const pairs = (...rights: string[]) => rights.map((right, row) => ({ left: `Row ${row}`, right }));
const bank = Array.from({ length: 9 }, (_, index) => ({ type: "essay", prompt: `${index}` }));

test("options come in every order, the author's included", () => {
  expect(ordersOf(publish([{ type: "single", options: ["A", "B", "C"], correct: "A" }])).size).toBe(6);
});

test.each(["All of the above", "None of these", "neither of the two above.", "Todas las anteriores"])(
  "“%s” keeps its place",
  (last) => {
    const orders = ordersOf(publish([{ type: "single", options: ["A", "B", last], correct: "A" }]));
    expect(orders).toEqual(new Set([`A|B|${last}`, `B|A|${last}`]));
  },
);

test.each(["Both A and C", "a & b", "(A), (B) and (C) are correct.", "Neither A nor B", "A y C"])(
  "“%s” keeps every option in its place",
  (last) => {
    const options = ["Heat", "Fuel", "Air", last];
    expect(ordersOf(publish([{ type: "single", options, correct: last }]))).toEqual(new Set([options.join("|")]));
  },
);

test.each([
  ["A and D", "B and C", "C and E"],
  ["Width", "Height", "x and y"],
  ["O", "B", "A and B"],
])("%s, %s and %s name no options, and are shuffled", (...options) => {
  expect(ordersOf(publish([{ type: "single", options, correct: options[0] }])).size).toBe(6);
});

test("True and False keep their places", () => {
  expect(ordersOf(publish([{ type: "true_false", correct: false }]))).toEqual(new Set(["True|False"]));
  expect(ordersOf(publish([{ type: "single", options: ["True", "False"], correct: "True" }])).size).toBe(1);
});

test("without shuffle, options stay put but the right side of a matching question still moves", () => {
  const unshuffled = (question: object) => ordersOf(publish([question], { shuffle: false }));
  expect(unshuffled({ type: "multiple", options: ["B", "A"], correct: "A" })).toEqual(new Set(["B|A"]));
  expect(unshuffled({ type: "matching", pairs: pairs("X", "Y", "X"), distractors: ["Z"] }).size).toBe(6);
});

test("a draw gives that many different questions, in the author's order unless shuffled", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), fc.boolean(), fc.integer(), (draw, shuffle, seed) => {
      const prompts = deal(publish(bank, { draw, shuffle }), seed).map((question) => question.prompt);
      expect(new Set(prompts).size).toBe(draw);
      expect(prompts).toHaveLength(draw);
      if (!shuffle) expect(prompts).toEqual([...prompts].sort());
    }),
  );
  expect(new Set(seeds.map((seed) => deal(publish(bank, { draw: 1 }), seed)[0]!.id)).size).toBe(9);
});

test("what is asked is the same, ids included, whichever answer is the right one", () => {
  const asked = (key: string, other: string) =>
    publish([
      { type: "single", options: ["A", "B"], correct: key, feedback: key, optionFeedback: { [key]: "Yes" } },
      { type: "multiple", options: ["A", "B"], correct: key },
      { type: "true_false", correct: key === "A" },
      { type: "matching", pairs: pairs(key, other) },
      { type: "short_answer", correct: key, name: key },
    ]).questions.map((question) =>
      ask({ ...question, choices: [...question.choices].sort((a, b) => a.text.localeCompare(b.text)) }),
    );
  expect(asked("A", "B")).toEqual(asked("B", "A"));
});

test("two questions that look the same get different ids", () => {
  const [first, second] = publish([bank[0]!, bank[0]!]).questions;
  expect(first!.id).not.toBe(second!.id);
});

test("a corrected key reaches only the questions that still read the same", () => {
  const single = (prompt: string, correct: string) => ({ type: "single", prompt, options: ["A", "B"], correct });
  const given = publish([single("Kept", "A"), single("Reworded", "A"), { type: "essay", points: 5 }]);
  const current = publish([{ type: "essay", points: 1 }, single("New words", "B"), single("Kept", "B")], {
    passPercent: 10,
  });
  expect(withCorrectedKeys(given, current)).toMatchObject({
    settings: { passPercent: 80 },
    questions: [{ correct: ["B"] }, { correct: ["A"] }, { points: 5 }],
  });
});

test("a paper has each question once, and each with all its choices once", () => {
  const contents = (questions: KeyedQuestion[]) =>
    questions.map(({ id, choices }) => [id, ...choices.map((choice) => choice.id).sort()]).sort();
  fc.assert(
    fc.property(answeredQuiz, fc.boolean(), fc.integer(), (rows, shuffle, seed) => {
      const quiz = publish(
        rows.map(({ question }) => question),
        { shuffle },
      );
      const dealt = dealPaper(quiz, seededRandom(seed)).map(([id, ...choiceIds]) => [id, ...choiceIds.sort()]);
      expect(dealt.sort()).toEqual(contents(quiz.questions));
    }),
  );
});

import { expect, test } from "vitest";
import { authoredQuestion, questionFaults } from "./authoredQuestion";
import { quizFaults, quizSettings } from "./quizSettings";

const read = (question: object) => authoredQuestion.parse({ prompt: "Which?", ...question });
const single = { type: "single", options: ["A", "B"], correct: ["A"] };
const pair = { left: "Paper", right: "Water" };

test("scalars kept as typed are read by the field that holds them", () => {
  expect(read({ type: "true_false", correct: "False", points: "0,5" })).toMatchObject({ correct: false, points: 0.5 });
  expect(read({ type: "true_false", correct: ["true"] })).toMatchObject({ correct: true });
  expect(read({ ...single, options: ["No", "007"], correct: "007" })).toMatchObject({ correct: ["007"], points: 1 });
  expect(quizSettings.parse({ passPercent: "75", shuffle: "no" })).toEqual({
    passPercent: 75,
    maxAttempts: 3,
    timeLimitSec: null,
    shuffle: false,
    showAnswers: "when_passed",
    draw: null,
  });
});

test("a misspelt field is an error", () => {
  expect(() => read({ ...single, fedback: "Well done" })).toThrow("fedback");
});

test.each([
  [{ ...single, correct: [] }, "No right answer is given"],
  [{ ...single, correct: ["C"] }, "The right answer “C” is not among the options"],
  [{ ...single, options: ["A", "é", "e\u0301"] }, "The option “é” is there twice"],
  [{ ...single, options: ["A", " "] }, "An option is empty"],
  [{ ...single, options: ["A"] }, "It needs at least two options"],
  [{ ...single, points: 0 }, "Points must be more than 0"],
  [{ ...single, points: "-1" }, "Points must be more than 0"],
  [{ ...single, prompt: " " }, "The prompt is empty"],
  [{ ...single, optionFeedback: { C: "No" } }, "optionFeedback names “C”"],
  [{ ...single, options: ["A", ...Array.from({ length: 50 }, (_, n) => `${n}`)] }, "the limit is 50"],
  [{ type: "matching", pairs: [] }, "It has no pairs"],
  [{ type: "matching", pairs: [pair, { ...pair, right: "Foam" }] }, "“Paper” is there twice"],
  [{ type: "matching", pairs: [{ ...pair, right: "" }] }, "is empty"],
  [{ type: "short_answer" }, "No right answer is given"],
  [{ type: "short_answer", correct: "x".repeat(501) }, "longer than the 500 characters"],
])("a question that cannot be answered rightly says why: %#", (question, fault) => {
  expect(questionFaults(read(question))).toEqual([expect.stringContaining(fault)]);
});

test("options that differ in letter case, and rows that share a right side, are sound", () => {
  expect(questionFaults(read({ ...single, options: ["A", "a"] }))).toEqual([]);
  expect(questionFaults(read({ type: "matching", pairs: [pair, { ...pair, left: "Wood" }] }))).toEqual([]);
});

test("a quiz needs between 1 and 500 questions, and enough to draw from", () => {
  expect(quizFaults({ draw: 500 }, 500)).toEqual([]);
  expect(quizFaults({ draw: null }, 0)).toEqual(["The quiz has no questions"]);
  expect(quizFaults({ draw: null }, 501)).toEqual(["The quiz has 501 questions, and the limit is 500"]);
  expect(quizFaults({ draw: 4 }, 3)).toEqual(["The quiz draws 4 questions, but has only 3"]);
});

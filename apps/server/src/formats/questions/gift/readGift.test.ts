import { expect, test } from "vitest";
import { readQuestionBank } from "../readQuestionBank";

const read = (text: string) => readQuestionBank(Buffer.from(text), "bank.txt");

test.each([
  [
    "Who? {~Ann =Bo#Yes ####Because.}",
    { type: "single", options: ["Ann", "Bo"], correct: ["Bo"], optionFeedback: { Bo: "Yes" }, feedback: "Because." },
  ],
  ["Which? {~%50%A ~%50%B ~%-50%C}", { type: "multiple", correct: ["A", "B"] }],
  [
    "Lifts are safe.{F#Think again#Right}",
    { type: "true_false", correct: false, optionFeedback: { True: "Think again", False: "Right" } },
  ],
  [
    "Where? {=yard =the yard#Good}",
    { type: "short_answer", correct: ["yard", "the yard"], optionFeedback: { "the yard": "Good" } },
  ],
  [
    "Match {=a -> 1 =b -> 1 = -> 2}",
    {
      pairs: [
        { left: "a", right: "1" },
        { left: "b", right: "1" },
      ],
      distractors: ["2"],
    },
  ],
  ["::Way out::Describe it. {}", { type: "essay", name: "Way out", prompt: "Describe it." }],
  ["Pull the {=pin ~hose} first.", { prompt: "Pull the _____ first." }],
  [String.raw`a\:b \{c\}\nd \\ {=1\=1 ~\~2 \# 3}`, { prompt: "a:b {c}\nd \\", options: ["1=1", "~2 # 3"] }],
  ["Red? {=#f00#Yes ~ #0f0}", { options: ["#f00", "#0f0"], optionFeedback: { "#f00": "Yes" } }],
  ["Note: 2 + 2 = ? {=4 ~5}", { prompt: "Note: 2 + 2 = ?" }],
  ["What does if (x) { go(); } do? {=Goes ~Stays}", { prompt: "What does if (x) { go(); } do?" }],
  ["::T::\n\nOne.\n\nTwo?\n\n{\n\n=A\n\n~B\n\n}", { prompt: "One.\n\nTwo?", options: ["A", "B"] }],
  ["// a comment\n$CATEGORY: top/Fire\nHot?{T}", { prompt: "Hot?", correct: true }],
  ["[markdown]Call **now**, 2 ** 3 ** 4? {T}", { prompt: "Call now, 2 ** 3 ** 4?" }],
])("%j is read as its author meant", async (text, question) => {
  expect(await read(text)).toMatchObject({ questions: [question], skipped: [], notes: [] });
});

test("an = inside an answer's line stays text, with a note", async () => {
  const { questions, notes } = await read("Solve {\n=x = 5\n~x=6\n}");
  expect(questions).toMatchObject([{ options: ["x = 5", "x=6"], correct: ["x = 5"] }]);
  expect(notes).toEqual([{ line: 1, reason: expect.stringContaining("read as text") }]);
});

test("titled questions need no blank line between them", async () => {
  expect((await read("::A::One{T}\n::B::Two{F}")).questions.map(({ name }) => name)).toEqual(["A", "B"]);
});

test.each([
  ["Q {=A ~%50%B}", "all or nothing"],
  ["Q {~%70%A ~%30%B ~C}", "a wrong pick cancels a right one"],
  ["Q {=A =B ~C}", "any of them scores"],
  ["Q {=yard =%50%yrad}", '"yrad" is worth 50%'],
  ["Q {\n=about ~5 km\n~far\n}", "starts another option"],
  ["Q {=fire*}", "wildcard"],
  ['<img src="https://example.com/a.png">Q {T}', "never fetched"],
  ['<img src="@@PLUGINFILE@@/a%20b.png">Q {T}', '"a b.png" is missing'],
])("%j is kept, with a note on what differs", async (text, difference) => {
  const { questions, notes } = await read(`\n${text}`);
  expect(questions).toHaveLength(1);
  expect(notes).toEqual([{ line: 2, reason: expect.stringContaining(difference) }]);
});

test.each([
  ["::Year::When? {#1822:1}", '"Year": The question type "numerical"'],
  ["Read this first.", "description"],
  ["A {1:MULTICHOICE:=x~y}", "cloze"],
  ["A {=x ~y} and {=z ~w}", "several sets"],
  ["Q {=A ~B", "never closed"],
  ["Q {~A ~B}", "No right answer"],
  ["Q {=A ~A}", "twice"],
])("%j is skipped by line and cause, and the next question is still read", async (text, cause) => {
  expect(await read(`First{T}\n\n${text}\n\nLast{F}`)).toMatchObject({
    questions: [{ prompt: "First" }, { prompt: "Last" }],
    skipped: [{ line: 3, reason: expect.stringContaining(cause) }],
  });
});

import { expect, test } from "vitest";
import { readQuestionBank } from "../readQuestionBank";

const read = (text: string) => readQuestionBank(Buffer.from(text), "bank.txt");
const plain = { type: "single", prompt: "Who?", options: ["Ann", "Bo"], correct: ["Bo"] };

test.each([
  "Who?\nA) Ann\nB) Bo\nANSWER: B",
  "Who?\r\n\r\n a. Ann\r\n\r\n b.Bo\r\n\r\nAnswer : b.\r\n",
  "Who?\n(A) Ann\n(B) Bo\nANSWER: B) Bo",
])("%j reads like the clean form", async (text) => {
  expect(await read(text)).toMatchObject({ questions: [plain], skipped: [], notes: [] });
});

test("a prompt and an option may run over lines, and markup stays as typed", async () => {
  const kept = await read("Lee wrote:\nI. <b>Hi</b>\nA) One\nmore\nB) Two\nANSWER: A, B\nFEEDBACK: Both.");
  expect(kept.questions).toMatchObject([
    { type: "multiple", prompt: "Lee wrote:\nI. <b>Hi</b>", correct: ["One\nmore", "Two"], feedback: "Both." },
  ]);
});

test("code in a prompt keeps its indents", async () => {
  const { questions } = await read("  What prints?\n  if x:\n      print(1)\n  A) 1\n  B) Nothing\n  ANSWER: A");
  expect(questions[0]?.prompt).toBe("What prints?\nif x:\n    print(1)");
});

test.each([
  ["Q\nA) x\nB) y", 'no line such as "ANSWER: A"'],
  ["Q\nA) x\nB) y\nANSWER: C", "not the letter of an option"],
  ["Q\nA) x\nB) y\nB) z\nANSWER: A", "same letter"],
  ["A) x\nB) y\nANSWER: A", "No question"],
  ["Q\nA) x\nB) y\nC: z\nD) w\nANSWER: B", "B seems to hold option C"],
  ["Q\nA) x\nB) y\n*C) z\nANSWER: B", "B seems to hold option C"],
  ["Q\nA) x\tB) y\nC) z\tD) w\nANSWER: C", "A seems to hold option B"],
])("%j is skipped, and the next question is still read", async (text, cause) => {
  expect(await read(`${text}\nWho?\nA) Ann\nB) Bo\nANSWER: B`)).toMatchObject({
    questions: [plain],
    skipped: [{ line: 1, reason: expect.stringContaining(cause) }],
  });
});

test("an abbreviation at the start of a line is no option", async () => {
  const { questions } = await read("A.I. is new.\nWhat now?\nA) Ask,\ne.g. Ann\nB) Wait\nANSWER: A");
  expect(questions).toMatchObject([{ prompt: "A.I. is new.\nWhat now?", options: ["Ask,\ne.g. Ann", "Wait"] }]);
});

test.each([
  "ANSWER: B\nFEEDBACK: Bo did.\nAsk him.",
  "FEEDBACK: Bo did.\nAsk him.\nANSWER: B",
  "\nANSWER: B\n\nExplanation:\nBo did.\nAsk him.",
])("the feedback in %j stays out of the options and the next prompt", async (ending) => {
  expect(await read(`Who?\nA) Ann\nB) Bo\n${ending}\n\nWho?\nA) Ann\nB) Bo\nANSWER: B`)).toMatchObject({
    questions: [{ ...plain, feedback: "Bo did.\nAsk him." }, plain],
    skipped: [],
    notes: [],
  });
});

test("a line under the answer is named, and stays out of the next prompt", async () => {
  expect(await read("Who?\nA) Ann\nB) Bo\nANSWER: B\nBo did.\n\nWho?\nA) Ann\nB) Bo\nANSWER: B")).toMatchObject({
    questions: [plain, plain],
    skipped: [{ line: 5, reason: expect.stringContaining('Start it with "FEEDBACK:"') }],
  });
});

test("braces in code do not make a bank GIFT", async () => {
  const { questions } = await read("What is {}?\nA) A dict, like dict()\nB) A set, like {}\nANSWER: A");
  expect(questions).toMatchObject([{ type: "single", prompt: "What is {}?" }]);
});

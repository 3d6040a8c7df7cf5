import { expect, test } from "vitest";
import { readQuestionBank } from "./readQuestionBank";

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
])("%j is skipped, and the next question is still read", async (text, cause) => {
  expect(await read(`${text}\nWho?\nA) Ann\nB) Bo\nANSWER: B`)).toMatchObject({
    questions: [plain],
    skipped: [{ line: 1, reason: expect.stringContaining(cause) }],
  });
});

import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { readQuestionBank } from "../readQuestionBank";

const HEADER = "Type,Question,Option A,Option B,Option C,Correct,Points,Feedback,Feedback B";
const read = (rows: string, header = HEADER) => readQuestionBank(Buffer.from(`${header}\n${rows}`), "bank.csv");

test.each([
  [
    "single,Q,No,1.10,007,B,2,Why,Yes",
    {
      options: ["No", "1.10", "007"],
      correct: ["1.10"],
      points: 2,
      feedback: "Why",
      optionFeedback: { "1.10": "Yes" },
    },
  ],
  [',Q,Heat,Fuel,Water,"A, b","1,5"', { type: "multiple", correct: ["Heat", "Fuel"], points: 1.5 }],
  ['Multiple choice,Q,"Lee, Ann",Bo,,"lee, ann"', { type: "single", correct: ["Lee, Ann"] }],
  ["single,Q,Java,C,Go,Option C", { correct: ["Go"] }],
  ["single,Q,3,1,2,1", { correct: ["1"] }],
  ["True/False,Q,,,,FALSE", { type: "true_false", correct: false }],
  ["true_false,Q,True,False,,B", { correct: false }],
  [
    "matching,Q,a -> 1,b -> 2,-> 3",
    {
      pairs: [
        { left: "a", right: "1" },
        { left: "b", right: "2" },
      ],
      distractors: ["3"],
    },
  ],
  ["Short answer,Q,,,,yard | the yard", { type: "short_answer", correct: ["yard", "the yard"] }],
  ["essay,<b>Q</b>", { type: "essay", prompt: "<b>Q</b>" }],
])("the row %j is read", async (row, question) => {
  expect(await read(row)).toMatchObject({ questions: [question], skipped: [], notes: [] });
});

test.each([
  ["single,Q,Java,C,Go,C", 'Write "Option C" or "Option B"'],
  ["single,Q,x,y,,z", "not among the options"],
  ["single,Q,x,y,,A,two", "not a number"],
  ["single,Q,x,y,,A,0", "more than 0"],
  ["true_false,Q,,,,maybe", "neither true nor false"],
  [",Q", 'write "essay"'],
  ["ranking,Q", '"ranking" is not supported'],
])("the row %j is skipped with its cause", async (row, cause) => {
  expect(await read(row)).toMatchObject({
    questions: [],
    skipped: [{ line: 2, reason: expect.stringContaining(cause) }],
  });
});

test("options may be numbered, or share one cell", async () => {
  const question = { options: ["x", "y"], correct: ["y"] };
  expect((await read("Q;x;y;2", "prompt;option 1;option 2;answer")).questions).toMatchObject([question]);
  expect((await read("Q,x|y,B", "question,options,correct")).questions).toMatchObject([question]);
});

test("a workbook with a title reads like the CSV", async () => {
  const rows = [["Questions"], [], HEADER.split(","), ["single", "Q", 10, 20, null, "B", 1.5]];
  const fromWorkbook = await readQuestionBank(await writeWorkbook(rows).toBuffer(), "bank.xlsx");
  expect(fromWorkbook).toEqual(await read("single,Q,10,20,,B,1.5"));
  expect(fromWorkbook.questions).toHaveLength(1);
});

test("a key that a spreadsheet has translated is still true or false", async () => {
  const csv = "type;question;correct\ntrue_false;A?;WAHR\n;B?;FAUX\n;Say true in French;Vrai\n";
  expect((await readQuestionBank(Buffer.from(csv), "bank.csv")).questions).toMatchObject([
    { type: "true_false", correct: true },
    { type: "true_false", correct: false },
    { type: "short_answer", correct: ["Vrai"] },
  ]);
});

import { expect, test } from "vitest";
import { readQuestionBank } from "../readQuestionBank";

const read = (xml: string) => readQuestionBank(Buffer.from(xml), "bank.xml");
const text = (name: string, value: string) => `<${name}><text>${value}</text></${name}>`;
const answer = (fraction: number, value: string, more = "") =>
  `<answer fraction="${fraction}"><text>${value}</text>${more}</answer>`;
const question = (type: string, body: string, prompt = text("questiontext", "Q")) =>
  `<question type="${type}">${prompt}${body}</question>`;
const quiz = (...questions: string[]) => `<?xml version="1.0"?>\n<quiz>\n${questions.join("\n")}\n</quiz>`;
const AB = answer(100, "A") + answer(0, "B");

test.each([
  [
    question(
      "multichoice",
      `<defaultgrade>2.5000</defaultgrade>${text("generalfeedback", "Why")}${answer(100, "A", text("feedback", "Yes"))}${answer(0, "B")}`,
    ),
    { type: "single", points: 2.5, feedback: "Why", correct: ["A"], optionFeedback: { A: "Yes" } },
  ],
  [
    question(
      "multichoice",
      text("correctfeedback", "Your answer is correct.") + text("incorrectfeedback", "See page 2") + AB,
    ),
    { optionFeedback: { B: "See page 2" } },
  ],
  [
    question("multichoice", `<single>false</single>${answer(50, "A")}${answer(50, "B")}${answer(-50, "C")}`),
    { type: "multiple", correct: ["A", "B"] },
  ],
  [
    question("truefalse", answer(100, "false") + answer(0, "true", text("feedback", "No"))),
    { correct: false, optionFeedback: { True: "No" } },
  ],
  [question("truefalse", answer(0, "Wahr") + answer(100, "Falsch")), { correct: false }],
  [question("shortanswer", answer(100, "&lt;br&gt;")), { type: "short_answer", correct: ["<br>"] }],
  [
    question(
      "matching",
      ["a", "b", ""]
        .map((left, at) => `<subquestion><text>${left}</text>${text("answer", `${at}`)}</subquestion>`)
        .join(""),
    ),
    {
      pairs: [
        { left: "a", right: "0" },
        { left: "b", right: "1" },
      ],
      distractors: ["2"],
    },
  ],
  [question("essay", "", text("questiontext", "Say <b>why</b> now")), { type: "essay", prompt: "Say why now" }],
])("question %# keeps its key, points and feedback", async (xml, expected) => {
  expect(await read(quiz(xml))).toMatchObject({ questions: [expected], skipped: [], notes: [] });
});

test("two pictures of the same name stay two pictures", async () => {
  const pictured = (content: string) =>
    question(
      "essay",
      "",
      `<questiontext format="html"><text><![CDATA[<img src="@@PLUGINFILE@@/my%20sign.png?time=1">Q]]></text><file name="my sign.png" encoding="base64">${btoa(content)}</file></questiontext>`,
    );
  const { questions, pictures } = await read(quiz(pictured("one"), pictured("two")));
  expect(questions.map(({ image }) => String(pictures.get(image!)))).toEqual(["one", "two"]);
});

test("what quizzes cannot hold is noted", async () => {
  const { notes } = await read(
    quiz(question("shortanswer", `<usecase>1</usecase>${text("hint", "Think")}${answer(100, "A")}`)),
  );
  expect(notes).toEqual([
    { line: 3, reason: '"Q": Letter case does not count here.' },
    { line: 3, reason: '"Q": Its hints are left out.' },
  ]);
});

test("a file that is cut short keeps its whole questions and names the broken one", async () => {
  const xml = quiz(
    question("category", ""),
    question("multichoice", AB),
    question("numerical", ""),
    question("multichoice", AB),
  );
  expect(await read(xml.slice(0, -25))).toMatchObject({
    questions: [{ type: "single" }],
    skipped: [{ line: 5 }, { line: 6, reason: expect.stringContaining("cut short") }],
  });
});

test("an option whose text is never closed does not swallow its feedback", async () => {
  const open = `<answer fraction="100"><text>Call<text><feedback><text>Well done</text></feedback></answer>`;
  const xml = quiz(
    question("multichoice", open + answer(0, "Wait")),
    question("multichoice", `${AB}<generalfeedback><text/></generalfeedback>`),
  );
  expect(await read(xml)).toMatchObject({
    questions: [{ type: "single" }],
    skipped: [{ line: 3, reason: expect.stringContaining("</text> is missing") }],
  });
});

test("other XML, and XML nested without end, is refused", async () => {
  await expect(read("<manifest></manifest>")).rejects.toThrow("not Moodle XML");
  await expect(read(`<quiz>${"<a>".repeat(300)}`)).rejects.toThrow("limit of 200");
});

test.each([
  [answer(100, "Falso") + answer(0, "Verdadero"), false, 0],
  [answer(100, "F"), false, 0],
  [answer(100, "Igaz") + answer(0, "Hamis"), true, 1],
])("true or false goes by the word, and by the place only with a note: %s", async (answers, correct, notes) => {
  const bank = await read(quiz(question("truefalse", answers)));
  expect(bank.questions).toMatchObject([{ correct }]);
  expect(bank.notes).toHaveLength(notes);
});

test.each([text("questiontext", "<![CDATA[<b>Say</b>]]> <i>why</i>"), "<questiontext><b>Say</b> why</questiontext>"])(
  "no word of %s is lost",
  async (prompt) => {
    expect((await read(quiz(question("essay", "", prompt)))).questions).toMatchObject([{ prompt: "Say why" }]);
  },
);

test.each([
  ["</quiz> is missing", quiz(question("essay", "")).replace("</quiz>", "")],
  ["<!-- is never closed", quiz(question("essay", ""), "<!-- old", question("essay", ""))],
  ["]]>", quiz(...["Q", "<![CDATA[R", "<![CDATA[S]]>"].map((q) => question("essay", "", text("questiontext", q))))],
])("questions are not lost in silence: %s", async (cause, xml) => {
  expect(await read(xml)).toMatchObject({
    questions: [{ prompt: "Q" }],
    skipped: [{ reason: expect.stringContaining(cause) }],
  });
});

import { readFileSync } from "node:fs";
import { authoredQuestion, questionFaults, type AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import fc from "fast-check";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { sharedCases } from "../../testing/sharedCases";
import { UnreadableFile } from "../unreadableFile";
import { readQuestionBank } from "./readQuestionBank";

const PROMPT = "Qui a téléphoné à l’accueil ?";
const banks = {
  GIFT: `${PROMPT} {\n~Ann\n=Bo\n}\n`,
  Aiken: `${PROMPT}\nA) Ann\nB) Bo\nANSWER: B\n`,
  XML: `<quiz>\n<question type="multichoice"><questiontext><text>${PROMPT}</text></questiontext>\n<answer fraction="0"><text>Ann</text></answer><answer fraction="100"><text>Bo</text></answer></question></quiz>`,
  table: `question\tA\tB\tcorrect\n${PROMPT}\tAnn\tBo\tB\n`,
};

test.each(Object.entries(banks))("%s in a .txt file reads the same however it was saved", async (_format, text) => {
  const question = { type: "single", prompt: PROMPT, points: 1, options: ["Ann", "Bo"], correct: ["Bo"] };
  for (const encoding of ["utf8", "utf16le", "windows-1252"]) {
    for (const lineEnd of ["\n", "\r\n", "\r"]) {
      const bytes = iconv.encode(text.replaceAll("\n", lineEnd), encoding, { addBOM: true });
      expect((await readQuestionBank(bytes, "bank.txt")).questions).toEqual([question]);
    }
  }
});

test.each(Object.values(banks))("bank %# in another code page is refused until that is named", async (text) => {
  const bytes = iconv.encode(text.replace(PROMPT, "Кто звонил?"), "cp1251");
  await expect(readQuestionBank(bytes, "bank.txt")).rejects.toThrow("--encoding");
  expect(await readQuestionBank(bytes, "bank.txt", "cp1251")).toMatchObject({ questions: [{ prompt: "Кто звонил?" }] });
});

test.each(["windows-1251", "utf8"])("XML that says windows-1251 needs no option, saved as %s", async (encoding) => {
  const text = `<?xml version="1.0" encoding="windows-1251"?>${banks.XML.replace(PROMPT, "Кто звонил?")}`;
  const bank = await readQuestionBank(iconv.encode(text, encoding), "bank.xml");
  expect(bank).toMatchObject({ questions: [{ prompt: "Кто звонил?" }], notes: [] });
});

test("a question with a million answers is skipped unread", async () => {
  const { skipped } = await readQuestionBank(Buffer.from(`Which? {${"~".repeat(1e6)}}`), "bank.gift");
  expect(skipped).toMatchObject([{ reason: expect.stringContaining("thousands of answers") }]);
});

test("whatever is spliced into a bank, the readers give sound questions or a reason", async () => {
  const signs = String.raw`{ } = ~ # #### :: -> % %50% \ // [html] [markdown] < > </ <p> <b> </b> <br> <sup> </sup> <![CDATA[ ]]> <text> </question> & &#0; " , | T A) ANSWER: __proto__`;
  const splice = fc.tuple(
    fc.nat(300),
    fc.nat(4),
    fc.constantFrom(...signs.split(" "), "\n", "\n\n", "\t", '<img src="%">'),
  );
  const spliced = fc.tuple(fc.constantFrom(...Object.values(banks)), fc.array(splice, { maxLength: 12 }));
  await fc.assert(
    fc.asyncProperty(spliced, async ([original, splices]) => {
      const text = splices.reduce((all, [place, cut, sign]) => {
        const at = place % (all.length + 1);
        return all.slice(0, at) + sign + all.slice(at + cut);
      }, original);
      const bank = await readQuestionBank(Buffer.from(text), "bank.txt").catch((error) => error);
      if (bank instanceof Error) return void expect(bank).toBeInstanceOf(UnreadableFile);
      for (const question of bank.questions) expect(questionFaults(authoredQuestion.parse(question))).toEqual([]);
      for (const { line } of [...bank.skipped, ...bank.notes])
        expect(line).toBeLessThanOrEqual(text.split("\n").length);
    }),
    { numRuns: 1_000 },
  );
});

describe.skipIf(sharedCases.absent)(`banks that other people wrote (${sharedCases.whySkipped})`, () => {
  const file = (name: string) => readFileSync(sharedCases.path("questions", name));
  const expected: Record<string, any> = sharedCases.absent ? { none: {} } : JSON.parse(String(file("expected.json")));

  test.each(Object.entries(expected))("%s holds what it is known to hold", async (name, known) => {
    const { questions, skipped } = await readQuestionBank(file(name), name);
    for (const [type, count] of Object.entries(known.counts)) {
      expect(
        questions.filter((question: AuthoredQuestion) => question.type === type),
        type,
      ).toHaveLength(count as number);
    }
    expect(skipped).toHaveLength(known.total - questions.length + (known.errors ?? 0));
  });
});

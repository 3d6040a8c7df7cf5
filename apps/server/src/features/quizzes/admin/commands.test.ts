import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import type { Company } from "../../../testing/company";
import { essay, learnerWithQuiz, publishQuizCourse, quizTaker, single } from "../../../testing/quizzes";
import { auditedIn, resultsToldTo } from "../../../testing/records";
import { startTestServer } from "../../../testing/testServer";

const server = await startTestServer();
const address = { course: "safety", quiz: "check" };

const companion = (company: Company, command: string, ...more: string[]) =>
  server.cli(...command.split(" "), "--tenant", company.key, "--course", "safety", "--quiz", "check", ...more);

describe("another attempt", () => {
  test("is given once, however often the command runs, and is audited", async () => {
    const { ana, company } = await learnerWithQuiz(server, { questions: [single("One")], maxAttempts: 1 });
    const give = (...flags: string[]) =>
      companion(company, "quiz extra-attempt", "--email", ana.person.email.toUpperCase(), ...flags);
    await ana.take();

    expect((await give("--dry-run")).stdout).toContain("dry run");
    expect(await ana.intro()).toMatchObject({ attemptsLeft: 0 });
    expect((await give()).stdout).toMatch(/has used 1 and now has 1 left.\n$/);
    expect((await give()).stdout).toContain("Nothing was changed");

    expect(await ana.card()).toMatchObject({ standing: null });
    expect(await ana.take({ One: "Right" })).toMatchObject({ number: 2, passed: true, attemptsLeft: 0 });
    expect(await auditedIn(server, company, /^quiz/)).toMatchObject([
      { action: "quiz.extra_attempt", details: { ...address, email: ana.person.email } },
    ]);
  });

  test("warns the administrator about someone who has seen the answers", async () => {
    const quiz = { questions: [single("One")], maxAttempts: 1, showAnswers: "when_finished" };
    const { ana, company } = await learnerWithQuiz(server, quiz);
    await ana.take();
    const { warnings } = await company.admin.post("/quizzes/extra-attempt", { ...address, email: ana.person.email });
    expect(warnings).toEqual([expect.stringContaining("has been shown the right answers")]);
  });
});

test("a command names what it could not find or do", async () => {
  const { ana, company } = await learnerWithQuiz(server, {});
  const refusal = async (fields: object) =>
    (
      await company.admin.send("POST", "/quizzes/extra-time", {
        ...address,
        email: ana.person.email,
        minutes: 5,
        ...fields,
      })
    ).body.message;
  const stranger = await (await server.company()).addPerson();

  expect(await refusal({ course: "fire" })).toBe("No course has the key “fire”.");
  expect(await refusal({ quiz: "final" })).toBe("The course “safety” has no quiz “final”. It has: check.");
  expect(await refusal({ email: stranger.email })).toContain("Nobody in this company");
  expect(await companion(company, "quiz extra-time", "--email", ana.person.email, "--minutes", "5")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("This quiz has no time limit to extend."),
  });
});

describe("a regrade", () => {
  async function wrongKeyCorrected() {
    const quiz = (key: string, third: string) => ({
      questions: [single("One", { correct: [key] }), single("Two"), single(third)],
      passPercent: 60,
      maxAttempts: 1,
    });
    const { ana, company, course } = await learnerWithQuiz(server, quiz("Wrong", "Three"));
    const join = async (name: string) => quizTaker(await company.addPerson({ name }), course.id);
    const [ben, cleo, dev] = [await join("Ben"), await join("Cleo"), await join("Dev")];
    const wronged = await ana.take({ One: "Right", Two: "Right" });
    const lucky = await ben.take({ One: "Wrong", Two: "Right" });
    await cleo.take({ One: "Other", Three: "Right" });
    const open = await dev.start();
    await publishQuizCourse(company, quiz("Right", "Three, reworded"));
    server.travel(3_600_000);
    return { company, ana, ben, cleo, dev, wronged, lucky, open };
  }

  test("previews whose result would change, and changes nothing", async () => {
    const { company, ana, ben, wronged } = await wrongKeyCorrected();
    expect((await companion(company, "quiz regrade", "--dry-run")).stdout.split("\n")).toEqual([
      "Attempts checked: 4. Scores that change: 2.",
      `  Ana Silva <${ana.person.email}>, attempt 1: 33% (not passed) → 66% (passed)`,
      `  Ben <${ben.person.email}>, attempt 1: 66% (passed) → 33% (not passed)`,
      "These passes would now fail. Their completions and certificates stay:",
      `  Ben <${ben.person.email}>`,
      "These questions were reworded or removed, so they keep their marks:",
      "  Three",
      "This was a dry run: nothing was changed.",
      "",
    ]);
    expect(await ana.show(wronged)).toEqual(wronged);
    expect(await resultsToldTo(ana.person)).toEqual([]);
  });

  test("completes a lesson as of its submission, withdraws no completion, and tells those it touched", async () => {
    const { company, ana, ben, cleo, dev, wronged, lucky, open } = await wrongKeyCorrected();
    await company.admin.post("/quizzes/regrade", address);

    expect(await ana.show(wronged)).toMatchObject({ percent: 66, passed: true, rightAnswers: "shown" });
    expect(await ana.card()).toMatchObject({ status: "completed", completedAt: wronged.submittedAt, standing: null });
    expect(await ben.show(lucky)).toMatchObject({ percent: 33, passed: false });
    expect(await ben.card()).toMatchObject({ status: "completed", completedAt: lucky.submittedAt });
    expect(await dev.submit(open, { One: "Right" })).toMatchObject({ percent: 33 });
    expect(await resultsToldTo(ana.person)).toMatchObject([{ title: "Regraded: Knowledge check" }]);
    expect(await resultsToldTo(cleo.person)).toEqual([]);

    expect(await company.admin.post("/quizzes/regrade", address)).toMatchObject({ changed: false, changes: [] });
    expect(await auditedIn(server, company, /^quiz/)).toMatchObject([
      {
        action: "quiz.regrade",
        details: { outcome: { changes: [{ before: { percent: 33 } }, { after: { percent: 33 } }] } },
      },
    ]);
  });
});

test("the reports give each attempt and each question's success rate, as CSV in which nothing runs", async () => {
  const many = single("=Many", { type: "multiple", correct: ["Right", "Other"], points: 2 });
  const { ana, company, course } = await learnerWithQuiz(server, {
    questions: [single("One"), many, essay("Why?")],
    passPercent: 75,
  });
  const ben = await quizTaker(await company.addPerson({ name: "=SUM(A1)" }), course.id);
  await ana.take({ One: "Wrong", "=Many": ["Right"] });
  await ana.take({ One: "Right", "=Many": ["Right", "Other"] });
  await ana.take({ One: "Right" });
  await ben.take({ "Why?": "Because." });
  await ben.start();
  const report = async (name: string) =>
    Papa.parse((await companion(company, `report ${name}`)).stdout, { header: true, skipEmptyLines: true }).data;

  expect(await report("results")).toMatchObject([
    { Email: ana.person.email, Attempt: "1", Score: "1", Total: "4", Percent: "25", Passed: "no" },
    { Attempt: "2", Percent: "75", Passed: "yes", Counts: "yes" },
    { Attempt: "3", Counts: "no" },
    { Name: "'=SUM(A1)", Status: "awaiting grading", Score: "0", Passed: "" },
    { Status: "in progress", Submitted: "", Score: "" },
  ]);
  expect(await report("questions")).toMatchObject([
    { Number: "1", Asked: "3", Correct: "1", Incorrect: "1", Unanswered: "1", "Success percent": "33" },
    { Prompt: "'=Many", "Partly correct": "1", "Success percent": "33", "Points percent": "50" },
    { Type: "essay", Unanswered: "2", "Awaiting grading": "1", "Success percent": "0" },
  ]);
});

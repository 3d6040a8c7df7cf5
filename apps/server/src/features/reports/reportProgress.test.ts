import { dayIn } from "@companion/core/time/zones";
import Papa from "papaparse";
import { expect, test } from "vitest";
import type { Person } from "../../testing/company";
import { cardIn, finish, lessonsIn, linkedPages } from "../../testing/learning";
import { publishCourse } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

test("the report gives each person's status, dates and quiz record, as CSV that is safe to open", async () => {
  const company = await server.company();
  const questions = [
    { type: "short_answer", prompt: "Where do you gather?", correct: ["outside"] },
    { type: "essay", prompt: "Describe your way out." },
  ];
  const quiz = { key: "check", type: "quiz", maxAttempts: 2, passPercent: 50, questions } as const;
  const course = await publishCourse(company, "fire", { title: "Fire, safety", lessons: [...linkedPages("a"), quiz] });
  const add = (key: string, name = key) =>
    company.addPerson({ email: `${key}@${company.key}.example`, name, groups: ["Staff"], timezone: "America/Denver" });
  const [done, failed, gone, left] = [
    await add("done", '=HYPERLINK("x")'),
    await add("failed"),
    await add("gone"),
    await add("left"),
  ];
  const waiting = await add("waiting", "Łukasz Żółć");
  await company.admin.post("/assign", { courses: ["fire"], groups: ["Staff"], due: { day: "2020-05-31" } });

  const { quizId } = (await lessonsIn(done, course))[1]!;
  async function attempt(learner: Person, values: Record<string, string>) {
    const { id, questions: asked } = await learner.post(`/quizzes/${quizId}/attempts`);
    const answers = asked.map((question: any) => ({ questionId: question.id, value: values[question.type] ?? "" }));
    await learner.post(`/attempts/${id}/submit`, { answers });
  }
  await finish(done, course.lessons.a);
  await attempt(done, { short_answer: "outside" });
  await attempt(failed, { short_answer: "inside" });
  await attempt(failed, { short_answer: "upstairs" });
  await attempt(waiting, { essay: "By the stairs." });
  await company.admin.put("/people/standing", { emails: [gone.email], standing: "deactivated" });
  await company.admin.post("/unassign", { courses: ["fire"], emails: [left.email] });

  const { stdout } = await server.cli("report", "progress", "--tenant", company.key, "--course", "fire");
  const today = dayIn(Date.now(), "America/Denver");
  expect(Papa.parse(stdout, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      Name: `'=HYPERLINK("x")`,
      Status: "Completed",
      Completed: today,
      Overdue: "no",
      "Best score": "50",
      Attempts: "1",
    },
    { Status: "Out of attempts", Assigned: today, Due: "2020-05-31", Overdue: "yes", "Best score": "0", Attempts: "2" },
    { Account: "deactivated", Status: "Not started", Overdue: "no", "Best score": "", Attempts: "0" },
    { Status: "Withdrawn", Overdue: "no", "Course title": "Fire, safety" },
    { Name: "Łukasz Żółć", Status: "Awaiting grading" },
  ]);
  expect((await cardIn(failed, course))?.standing).toBe("out_of_attempts");
  expect((await cardIn(waiting, course))?.standing).toBe("awaiting_grading");
});

test("a report longer than a page holds each member of the group once", async () => {
  const company = await server.company();
  await publishCourse(company, "fire", { lessons: linkedPages("a") });
  const people = Array.from({ length: 500 }, (_, index) => ({
    email: `p${index}@${company.key}.example`,
    name: "Ana",
    groups: [index % 2 ? "Odd" : "Even"],
  }));
  await company.admin.post("/people", { people });
  await company.admin.post("/assign", { courses: ["fire"], groups: ["Odd", "Even"] });

  const report = (...args: string[]) => server.cli("report", "progress", "--tenant", company.key, ...args);
  const [odd, unknown] = await Promise.all([report("--group", "odd", "--json"), report("--group", "Nobody")]);
  const emails = JSON.parse(odd.stdout).items.map((row: any) => row.email);
  expect(emails.sort()).toEqual(people.flatMap(({ email }, index) => (index % 2 ? email : [])).sort());
  expect(unknown).toMatchObject({ exitCode: 1, stdout: "", stderr: expect.stringContaining('no group "Nobody"') });
});

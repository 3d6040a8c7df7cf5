import { sql, type SQL } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { rowsOf } from "../../platform/database/database";
import { onPostgres } from "../../testing/postgres";
import { essay, learnerWithQuiz, publishQuizCourse, single } from "../../testing/quizzes";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();
const address = { course: "safety", quiz: "check" };
const timed = { questions: [single("One"), single("Two")], timeLimitSec: 60 };
const wronglyKeyed = { ...timed, questions: [single("One", { correct: ["Wrong"] }), single("Two")] };
const allRight = { One: "Right", Two: "Right" };

/** Stalls a back-office change at its last step, with all its locks held, as a large one would be. */
const auditLog = sql`lock table audit_log in exclusive mode`;
const enrollmentOf = ({ id }: { id: string }) => sql`select from enrollments where user_id = ${id} for no key update`;

/** Holds a lock while the steps queue up behind it, in order, and gives their replies once it is let go. */
async function behind(lock: SQL, ...steps: (() => Promise<unknown>)[]) {
  const waiters = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const replies: Promise<unknown>[] = [];
  await server.platform.transaction(async (tx) => {
    await tx.execute(lock);
    for (const step of steps) {
      replies.push(step());
      await expect.poll(() => rowsOf(server.platform.db, waiters), { timeout: 20_000 }).toHaveLength(replies.length);
    }
  });
  return Promise.all(replies);
}

// The embedded database has one connection, so nothing there can wait for a lock.
describe.skipIf(!onPostgres)("writers that meet", () => {
  test.each([
    ["submit", "regrade"],
    ["save", "regrade"],
    ["submit", "republish"],
  ])("a %s that came in time counts, though the attempt expires behind a %s", async (call, change) => {
    const { ana, company } = await learnerWithQuiz(server, change === "regrade" ? wronglyKeyed : timed);
    const attempt = await ana.start();
    await publishQuizCourse(company, timed);
    await behind(
      auditLog,
      () =>
        change === "regrade"
          ? company.admin.post("/quizzes/regrade", address)
          : publishQuizCourse(company, { ...timed, maxAttempts: 4 }),
      () => (call === "save" ? ana.save(attempt, 1, allRight) : ana.submit(attempt, allRight)),
      () => {
        server.travel(95_000);
        return ana.show(attempt);
      },
    );
    expect(await ana.show(attempt)).toMatchObject({ percent: 100, lateAnswers: false });
  });

  test("a submit keeps the answer that was being saved when it read the attempt", async () => {
    const { ana } = await learnerWithQuiz(server, timed);
    const attempt = await ana.start();
    const [, result] = await behind(
      sql`select from quiz_attempts where id = ${attempt.id} for update`,
      () => ana.save(attempt, 1, { Two: "Right" }),
      () => ana.submit(attempt, { One: "Right" }),
    );
    expect(result).toMatchObject({ percent: 100 });
  });

  test.each([
    ["regrade", {}],
    ["extra-time", { minutes: 5 }],
  ])("a retake in the middle of `%s` deadlocks nothing", async (command, fields) => {
    const { ana, company } = await learnerWithQuiz(server, wronglyKeyed);
    const first = await ana.take({ One: "Right" });
    await publishQuizCourse(company, timed);
    const learner = command === "regrade" ? {} : { email: ana.person.email };
    const replies = await behind(
      sql`select from quiz_attempts where id = ${first.id} for update`,
      () => company.admin.send("POST", `/quizzes/${command}`, { ...address, ...learner, ...fields }),
      async () => {
        const second = await ana.start();
        await ana.submit(second);
        // A repeat takes the locks, where the first submit needs none.
        return ana.person.send("POST", `/attempts/${second.id}/submit`);
      },
    );
    expect(replies).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  test.each(["grade", "sweep", "submit"])("a raised limit frees a learner during their last %s", async (writer) => {
    const quiz = { questions: [single("One"), essay("Why?")], timeLimitSec: 60 };
    const { ana, company } = await learnerWithQuiz(server, { ...quiz, maxAttempts: 1 });
    const dana = await company.addPerson({ role: "instructor" });
    const attempt = await ana.start();
    if (writer === "grade") await ana.submit(attempt, { "Why?": "Because" });
    if (writer === "sweep") server.travel(120_000);
    const [item] = (await dana.get("/grading")).items;
    const write = {
      grade: () => dana.post(`/grading/${item.id}/grade`, { score: 0 }),
      sweep: () => server.sweep("expired attempts"),
      submit: () => ana.submit(attempt),
    }[writer]!;
    await behind(enrollmentOf(ana.person), () => publishQuizCourse(company, { ...quiz, maxAttempts: 3 }), write);
    expect([await ana.intro(), await ana.card()]).toMatchObject([{ attemptsLeft: 2 }, { standing: null }]);
  });

  test("an extra attempt given during the last submit shows on the result and on the card", async () => {
    const { ana, company } = await learnerWithQuiz(server, { ...timed, maxAttempts: 1 });
    const attempt = await ana.start();
    const [, result] = await behind(
      auditLog,
      () => company.admin.post("/quizzes/extra-attempt", { ...address, email: ana.person.email }),
      () => ana.submit(attempt),
    );
    expect([result, await ana.card()]).toMatchObject([{ attemptsLeft: 1 }, { standing: null }]);
  });

  test.each(["before", "after"])("extra time given just %s a start reaches its attempt", async (when) => {
    const { ana, company } = await learnerWithQuiz(server, timed);
    const give = () => company.admin.post("/quizzes/extra-time", { ...address, email: ana.person.email, minutes: 5 });
    await behind(enrollmentOf(ana.person), ...(when === "before" ? [give, ana.start] : [ana.start, give]));
    const { startedAt, deadlineAt } = await ana.start();
    expect(Date.parse(deadlineAt!) - Date.parse(startedAt)).toBe(360_000);
  });
});

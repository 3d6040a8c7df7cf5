import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { rowsOf, type Tx } from "../../platform/database/database";
import { onPostgres } from "../../testing/postgres";
import { answersTo, learnerWithQuiz, single } from "../../testing/quizzes";
import { startTestServer } from "../../testing/testServer";
import { lockSitting } from "./sitting";
import { reportStanding } from "./storeScore";
import { quizAllowances, quizAttempts } from "./tables";

const server = await startTestServer();
const two = { questions: [single("One"), single("Two")] };

/** Sends a request that has to wait for the locks of `write`, whose changes it could not see when it read. */
async function overtaken<Reply>(
  request: () => Promise<Reply>,
  write: (tx: Tx) => Promise<unknown>,
  meanwhile?: () => unknown,
): Promise<Reply> {
  const waiters = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const { reply } = await server.platform.transaction(async (tx) => {
    await write(tx);
    const reply = request();
    await expect.poll(() => rowsOf(server.platform.db, waiters), { timeout: 20_000 }).toHaveLength(1);
    meanwhile?.();
    return { reply };
  });
  return reply;
}

// The embedded database has one connection, so nothing there can overtake a statement.
const racing = test.skipIf(!onPostgres);

racing.each(["submit", "save"])("a %s keeps the answer that another phone saved while it waited", async (call) => {
  const { ana } = await learnerWithQuiz(server, two);
  const attempt = await ana.start();
  const sheet = { answers: answersTo(attempt, { Two: "Right" }), flagged: { questionIds: [] }, newest: [] };
  await overtaken<unknown>(
    () => (call === "submit" ? ana.submit(attempt, { One: "Right" }) : ana.save(attempt, 1, { One: "Right" })),
    (tx) => tx.update(quizAttempts).set({ sheet }).where(eq(quizAttempts.id, attempt.id)),
  );
  expect(await ana.submit(attempt)).toMatchObject({ percent: 100, lateAnswers: false });
});

racing("an extra attempt that comes during the last submit shows on the result and on the card", async () => {
  const { ana } = await learnerWithQuiz(server, { ...two, maxAttempts: 1 });
  const [userId, attempt] = [ana.person.id, await ana.start()];
  const result = await overtaken(
    () => ana.submit(attempt),
    async (tx) => {
      const { record } = await lockSitting(tx, userId, attempt.id);
      await tx.insert(quizAllowances).values({ quizId: ana.quizId, userId, extraAttempts: 1 });
      await reportStanding(tx, userId, { ...record, extraAttempts: 1 }, new Date());
    },
  );
  expect(result).toMatchObject({ passed: false, attemptsLeft: 1 });
  expect(await ana.card()).toMatchObject({ standing: null });
});

racing("answers that came in time count, however long they then wait", async () => {
  const { ana } = await learnerWithQuiz(server, { ...two, timeLimitSec: 60 });
  const attempt = await ana.start();
  const result = await overtaken(
    () => ana.submit(attempt, { One: "Right", Two: "Right" }),
    (tx) => tx.update(quizAttempts).set({ counts: true }).where(eq(quizAttempts.id, attempt.id)),
    () => server.travel(120_000),
  );
  expect(result).toMatchObject({ percent: 100, timedOut: false, lateAnswers: false });
});

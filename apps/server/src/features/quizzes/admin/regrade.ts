import type { QuizAddress, RegradeOutcome, Verdict } from "@companion/core/contracts/quizAdmin";
import { withCorrectedKeys } from "@companion/core/quizzes/quizContent";
import type { Score } from "@companion/core/quizzes/scoring";
import { desc, eq, inArray, and, sql } from "drizzle-orm";
import type { Tx } from "../../../platform/database/database";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { users } from "../../accounts/tables";
import { adminChange } from "../../audit/adminChange";
import { standingIn, type AttemptRow } from "../quizRecord";
import { addVersion, isSameContent, loadVersion } from "../quizVersions";
import { lockSitting } from "../sitting";
import { storeScore, tellLearner } from "../storeScore";
import { quizAttempts } from "../tables";
import { findQuiz, type FoundQuiz } from "./findQuiz";
import { scoredAttempts } from "./scoredAttempts";

interface Correction extends Pick<RegradeOutcome, "attemptsChecked" | "notRegraded"> {
  versionIds: string[];
}

/** Moves the attempts of each older version to a copy of it that has today's keys. */
async function correctVersions(tx: Tx, quiz: FoundQuiz): Promise<Correction> {
  const ofQuiz = eq(quizAttempts.quizId, quiz.id);
  const attempts = await tx
    .select({ versionId: quizAttempts.versionId })
    .from(quizAttempts)
    .where(ofQuiz)
    .orderBy(desc(quizAttempts.number))
    .for("update");
  const current = await loadVersion(tx, quiz.versionId);
  const stillAsked = new Set(current.questions.map((question) => question.id));
  const versionIds: string[] = [];
  const notRegraded = new Set<string>();
  let attemptsChecked = 0;

  for (const givenId of new Set(attempts.map((attempt) => attempt.versionId))) {
    const given = await loadVersion(tx, givenId);
    for (const { id, prompt } of given.questions) if (!stillAsked.has(id)) notRegraded.add(prompt);
    const corrected = withCorrectedKeys(given, current);
    if (isSameContent(given, corrected)) continue;

    const versionId = await addVersion(tx, corrected);
    await tx
      .update(quizAttempts)
      .set({ versionId })
      .where(and(ofQuiz, eq(quizAttempts.versionId, givenId)));
    versionIds.push(versionId);
    attemptsChecked += attempts.filter((attempt) => attempt.versionId === givenId).length;
  }
  return { versionIds, attemptsChecked, notRegraded: [...notRegraded] };
}

function verdictOf({ score, total, percent, passed }: AttemptRow): Verdict {
  return { score: score ?? 0, total: total ?? 0, percent: percent ?? 0, passed };
}

function differs(attempt: AttemptRow, { soFar, total }: Score): boolean {
  return attempt.score !== soFar.valueOf() || attempt.total !== total.valueOf();
}

async function rescore(
  tx: Tx,
  versionIds: string[],
  now: Date,
): Promise<Pick<RegradeOutcome, "changes" | "passesLost">> {
  const changes: { userId: string; attempt: number; before: Verdict; after: Verdict }[] = [];
  const passing = new Map<string, { before: boolean; after: boolean }>();

  for await (const { attempt, score } of scoredAttempts(tx, inArray(quizAttempts.versionId, versionIds))) {
    if (!differs(attempt, score)) continue;
    const { id, userId, number } = attempt;
    const sitting = await lockSitting(tx, userId, id);
    const scored = await storeScore(tx, sitting, score, now);
    await tellLearner(tx, scored, "Regraded");
    changes.push({ userId, attempt: number, before: verdictOf(attempt), after: verdictOf(scored.attempt) });
    const before = passing.get(userId)?.before ?? standingIn(sitting.record).quizPassed;
    passing.set(userId, { before, after: standingIn(scored.record).quizPassed });
  }

  const learners = await tx
    .select({ id: users.id, name: users.displayName, email: users.email })
    .from(users)
    .where(sql`${users.id} = any(${sql.param([...passing.keys()])}::uuid[])`);
  const byId = new Map(learners.map(({ id, ...learner }) => [id, learner]));
  const named = (userId: string): RegradeOutcome["passesLost"] => [byId.get(userId) ?? []].flat();
  return {
    changes: changes
      .flatMap(({ userId, ...change }) => named(userId).map((learner) => ({ ...learner, ...change })))
      .sort((one, other) => one.email.localeCompare(other.email) || one.attempt - other.attempt),
    passesLost: [...passing].flatMap(([userId, { before, after }]) => (before && !after ? named(userId) : [])),
  };
}

/** Marks past attempts by the keys as they are published now. It completes lessons, but withdraws no completion. */
export function regrade(admin: Admin, address: QuizAddress, platform: Platform): Promise<RegradeOutcome> {
  return adminChange(admin, { action: "quiz.regrade", details: address }, platform, async (tx) => {
    const { versionIds, ...correction } = await correctVersions(tx, await findQuiz(tx, admin.tenantId, address));
    return { changed: versionIds.length > 0, ...correction, ...(await rescore(tx, versionIds, platform.now())) };
  });
}

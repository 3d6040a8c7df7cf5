import type { QuizAddress, RegradeOutcome, Verdict } from "@companion/core/contracts/quizAdmin";
import type { Score } from "@companion/core/quizzes/scoring";
import { eq, inArray, sql } from "drizzle-orm";
import { onlyRow, prepared, type Tx } from "../../../platform/database/database";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { users } from "../../accounts/tables";
import { adminChange } from "../../audit/adminChange";
import { standingIn, type AttemptRow } from "../quizRecord";
import { lockSitting, withScore } from "../sitting";
import { storeScore } from "../storeScore";
import { quizAttempts } from "../tables";
import { tellLearner } from "../tellLearner";
import { correctVersions } from "./correctVersions";
import { findQuiz } from "./findQuiz";
import { scoredAttempts } from "./scoredAttempts";

type Learner = RegradeOutcome["passesLost"][number];

const learnerById = prepared((db) =>
  db
    .select({ name: users.displayName, email: users.email })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("regraded_learner"),
);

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
  const changes: RegradeOutcome["changes"] = [];
  const byUserId = new Map<string, { learner: Learner; hadPassed: boolean; hasPassed: boolean }>();

  for await (const { attempt, score } of scoredAttempts(tx, inArray(quizAttempts.versionId, versionIds))) {
    if (!differs(attempt, score)) continue;
    const { id, userId, number } = attempt;
    const sitting = await lockSitting(tx, userId, id);
    const scored = withScore(sitting, score);
    await storeScore(tx, scored, now);
    await tellLearner(tx, scored, "Regraded");

    // Someone with several attempts is met several times, and only the first shows how they stood before.
    const { learner, hadPassed } = byUserId.get(userId) ?? {
      learner: onlyRow(await learnerById(tx).execute({ userId })),
      hadPassed: standingIn(sitting.record).quizPassed,
    };
    byUserId.set(userId, { learner, hadPassed, hasPassed: standingIn(scored.record).quizPassed });
    changes.push({ ...learner, attempt: number, before: verdictOf(attempt), after: verdictOf(scored.attempt) });
  }

  const nowFailing = [...byUserId.values()].filter(({ hadPassed, hasPassed }) => hadPassed && !hasPassed);
  return {
    changes: changes.sort((one, other) => one.email.localeCompare(other.email) || one.attempt - other.attempt),
    passesLost: nowFailing.map(({ learner }) => learner),
  };
}

/** Marks past attempts by the keys as they are published now. It completes lessons, but withdraws no completion. */
export function regrade(admin: Admin, address: QuizAddress, platform: Platform): Promise<RegradeOutcome> {
  return adminChange(admin, { action: "quiz.regrade", details: address }, platform, async (tx) => {
    const { versionIds, ...correction } = await correctVersions(tx, await findQuiz(tx, admin.tenantId, address));
    return { changed: versionIds.length > 0, ...correction, ...(await rescore(tx, versionIds, platform.now())) };
  });
}

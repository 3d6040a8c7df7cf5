import type { RegradeOutcome } from "@companion/core/contracts/quizAdmin";
import { withCorrectedKeys } from "@companion/core/quizzes/quizContent";
import { and, eq } from "drizzle-orm";
import type { Tx } from "../../../platform/database/database";
import { addVersion, isSameContent, loadVersion } from "../quizVersions";
import { quizAttempts } from "../tables";
import type { FoundQuiz } from "./findQuiz";

interface Correction extends Pick<RegradeOutcome, "attemptsChecked" | "notRegraded"> {
  versionIds: string[];
}

/** Moves the attempts of each older version to a copy of it that has today's keys. */
export async function correctVersions(tx: Tx, quiz: FoundQuiz): Promise<Correction> {
  const ofQuiz = eq(quizAttempts.quizId, quiz.id);
  // Oldest first, as every writer locks them.
  const attempts = await tx
    .select({ versionId: quizAttempts.versionId })
    .from(quizAttempts)
    .where(ofQuiz)
    .orderBy(quizAttempts.number)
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

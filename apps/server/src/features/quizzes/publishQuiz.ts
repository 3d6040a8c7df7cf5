import { hash } from "node:crypto";
import { questionFaults, type AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { identifyQuestions, type ReviewLink } from "@companion/core/quizzes/quizContent";
import { quizFaults, type QuizSettings } from "@companion/core/quizzes/quizSettings";
import { quoted } from "@companion/core/quizzes/quoted";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import { lessons } from "../courses/tables";
import { restartWrites } from "../progress/storeWrite";
import { lessonProgress } from "../progress/tables";
import { addVersion, isSameContent, loadVersion } from "./quizVersions";
import { quizAllowances, quizAttempts, quizzes } from "./tables";

export interface QuizToPublish {
  settings: QuizSettings;
  /** Their pictures are already addresses on this server. */
  questions: AuthoredQuestion[];
}

const ID_CHARACTERS = 12;

function refuseFaults({ settings, questions }: QuizToPublish): void {
  const named = (question: AuthoredQuestion): string[] =>
    questionFaults(question).map((fault) => `Question ${quoted(question.name ?? question.prompt)}: ${fault}`);
  const [fault] = [...quizFaults(settings, questions.length), ...questions.flatMap(named)];
  if (fault) throw new ApiError(400, "invalid_request", fault);
}

async function reviewLinks(tx: Tx, courseId: string, questions: AuthoredQuestion[]): Promise<Map<string, ReviewLink>> {
  const keys = [...new Set(questions.flatMap((question) => question.review ?? []))];
  if (keys.length === 0) return new Map();
  const found = await tx
    .select({ key: lessons.key, lessonId: lessons.id, title: lessons.title })
    .from(lessons)
    .where(and(eq(lessons.courseId, courseId), inArray(lessons.key, keys)));
  return new Map(found.map(({ key, ...link }) => [key, link]));
}

/** A new limit on attempts frees some learners and stops others. It is `holdUpOf`, for all of them at once. */
async function markWhoIsOutOfAttempts(tx: Tx, quizId: string, lessonId: string, maxAttempts: number): Promise<void> {
  await tx.execute(sql`
    update ${lessonProgress} as progress
    set standing = case when tried.stuck and tried.used >= ${maxAttempts} + coalesce(allowance.extra_attempts, 0)
                        then 'out_of_attempts' end
    from (select user_id, count(*) as used, bool_and(status = 'graded' and not (passed and counts)) as stuck
          from ${quizAttempts} where quiz_id = ${quizId} group by user_id) as tried
    left join ${quizAllowances} as allowance on allowance.quiz_id = ${quizId} and allowance.user_id = tried.user_id
    where progress.lesson_id = ${lessonId} and progress.user_id = tried.user_id
      and progress.completed_at is null and progress.standing is distinct from 'awaiting_grading'`);
}

/**
 * Gives new attempts a new version, and leaves earlier ones theirs. Call it once the course's lessons are
 * stored, and recompute the enrollments after it. Returns whether anything changed.
 */
export async function publishQuiz(
  tx: Tx,
  { courseId, lessonId }: { courseId: string; lessonId: string },
  quiz: QuizToPublish,
): Promise<boolean> {
  refuseFaults(quiz);
  const { settings } = quiz;
  const digest = (text: string): string => hash("sha256", `${lessonId} ${text}`, "base64url").slice(0, ID_CHARACTERS);
  const questions = identifyQuestions(quiz.questions, digest, await reviewLinks(tx, courseId, quiz.questions));

  const [published] = await tx.select().from(quizzes).where(eq(quizzes.lessonId, lessonId));
  const before = published && (await loadVersion(tx, published.versionId));
  if (before && isSameContent(before, { settings, questions })) return false;

  const fields = {
    versionId: await addVersion(tx, { settings, questions }),
    questionCount: settings.draw ?? questions.length,
    timeLimitSec: settings.timeLimitSec,
  };
  await tx
    .insert(quizzes)
    .values({ lessonId, ...fields })
    .onConflictDoUpdate({ target: quizzes.lessonId, set: fields });
  if (published && before?.settings.maxAttempts !== settings.maxAttempts) {
    await restartWrites(tx, courseId);
    await markWhoIsOutOfAttempts(tx, published.id, lessonId, settings.maxAttempts);
  }
  return true;
}

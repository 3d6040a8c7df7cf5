import type { Page } from "@companion/core/contracts/common";
import type { ResultRow, ResultsQuery } from "@companion/core/contracts/quizAdmin";
import { and, eq, exists, gt, inArray, sql } from "drizzle-orm";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { users } from "../../accounts/tables";
import { lessons } from "../../courses/tables";
import { quizAttempts, quizzes } from "../tables";
import { findQuizzes } from "./findQuiz";

const PEOPLE_PER_PAGE = 1_000;

/** A row for each attempt, by email. */
export async function reportResults(admin: Admin, query: ResultsQuery, { db }: Platform): Promise<Page<ResultRow>> {
  const quizIds = (await findQuizzes(db, admin.tenantId, query)).map((quiz) => quiz.id);
  const isTheirs = and(inArray(quizAttempts.quizId, quizIds), eq(quizAttempts.userId, users.id));
  const people = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(
      and(
        gt(users.email, query.cursor ?? ""),
        exists(db.select({ id: quizAttempts.id }).from(quizAttempts).where(isTheirs)),
      ),
    )
    .orderBy(users.email)
    .limit(PEOPLE_PER_PAGE);

  const { number, status, startedAt, submittedAt, score, total, percent, passed, counts, timedOut } = quizAttempts;
  const attempt = { attempt: number, status, startedAt, submittedAt, score, total, percent, passed, counts, timedOut };
  const items = await db
    .select({ name: users.displayName, email: users.email, account: users.standing, quiz: lessons.key, ...attempt })
    .from(users)
    .innerJoin(quizAttempts, isTheirs)
    .innerJoin(quizzes, eq(quizzes.id, quizAttempts.quizId))
    .innerJoin(lessons, eq(lessons.id, quizzes.lessonId))
    .where(sql`${users.id} = any(${sql.param(people.map(({ id }) => id))}::uuid[])`)
    .orderBy(users.email, lessons.key, number);
  return { items, nextCursor: people[PEOPLE_PER_PAGE - 1]?.email ?? null };
}

import type { QuizAddress, QuizReportQuery } from "@companion/core/contracts/quizAdmin";
import { and, eq } from "drizzle-orm";
import { onlyRow, type Db } from "../../../platform/database/database";
import { ApiError } from "../../../platform/errors";
import { users } from "../../accounts/tables";
import { courses, lessons } from "../../courses/tables";
import { quizzes } from "../tables";

export interface FoundQuiz {
  id: string;
  key: string;
  versionId: string;
}

const missing = (message: string): ApiError => new ApiError(404, "not_found", message);

/** The named quiz, or all of the course's. Archived ones are found too, as their records stay. */
export async function findQuizzes(db: Db, tenantId: string, { course, quiz }: QuizReportQuery): Promise<FoundQuiz[]> {
  const [found] = await db
    .select({ id: courses.id })
    .from(courses)
    .where(and(eq(courses.tenantId, tenantId), eq(courses.key, course)));
  if (!found) throw missing(`No course has the key “${course}”.`);

  const all = await db
    .select({ id: quizzes.id, key: lessons.key, versionId: quizzes.versionId })
    .from(quizzes)
    .innerJoin(lessons, eq(lessons.id, quizzes.lessonId))
    .where(eq(lessons.courseId, found.id))
    .orderBy(lessons.key);
  if (all.length === 0) throw missing(`The course “${course}” has no quiz.`);

  const named = all.filter(({ key }) => quiz === undefined || key === quiz);
  if (named.length > 0) return named;
  throw missing(`The course “${course}” has no quiz “${quiz}”. It has: ${all.map(({ key }) => key).join(", ")}.`);
}

export async function findQuiz(db: Db, tenantId: string, address: QuizAddress): Promise<FoundQuiz> {
  return onlyRow(await findQuizzes(db, tenantId, address));
}

export async function findLearnerId(db: Db, tenantId: string, email: string): Promise<string> {
  const [found] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.tenantId, tenantId), eq(users.email, email)));
  if (!found) throw missing(`Nobody in this company has the email ${email}.`);
  return found.id;
}

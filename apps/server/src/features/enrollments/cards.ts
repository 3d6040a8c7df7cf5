import type { Enrollment } from "@companion/core/contracts/courses";
import { pathLock } from "@companion/core/courses/locks";
import { and, eq, getTableColumns, ne, sql, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { prepared, type Db } from "../../platform/database/database";
import { estimatedMinutes } from "../access/lessonRecords";
import { pathLinks } from "../access/pathLinks";
import { certificates } from "../certificates/tables";
import { courses } from "../courses/tables";
import { enrollments } from "./tables";

export const courseSummaryFields = {
  id: courses.id,
  title: courses.title,
  summary: courses.summary,
  coverUrl: courses.coverUrl,
  selfEnroll: courses.selfEnroll,
  estimatedMinutes,
  givesCertificate: sql<boolean>`${courses.certificateTemplateId} is not null`,
};

const { revision, dueRule, ...enrollmentFields } = getTableColumns(enrollments);

export const cardFields = {
  enrollment: enrollmentFields,
  course: courseSummaryFields,
  certificateId: certificates.id,
  inPath: sql<boolean>`${pathLinks.courseId} is not null`,
  waitingFor: pathLinks.waitingFor,
};

/** How the tables of a card meet, for the learner `userId`. */
export const cardJoins = {
  enrollment: and(
    eq(enrollments.courseId, courses.id),
    eq(enrollments.userId, sql.placeholder("userId")),
    ne(enrollments.status, sql`'withdrawn'`),
  ),
  certificate: and(
    eq(certificates.userId, sql.placeholder("userId")),
    eq(certificates.courseId, courses.id),
    sql`not ${certificates.revoked}`,
  ),
  pathLinks: eq(pathLinks.courseId, courses.id),
};

type CardRow = Omit<SelectResultFields<typeof cardFields>, "certificateId"> & Pick<Enrollment, "certificateId">;

export function cardOf({ enrollment, course, certificateId, inPath, waitingFor }: CardRow): Enrollment {
  const status = enrollment.status as Enrollment["status"];
  return { ...enrollment, ...pathLock(status, waitingFor ?? []), status, course, certificateId, inPath };
}

function cardsWhere(name: string, condition?: SQL): (db: Db, values: Record<string, string>) => Promise<Enrollment[]> {
  const statement = prepared((db) =>
    db
      .select(cardFields)
      .from(courses)
      .innerJoin(enrollments, cardJoins.enrollment)
      .leftJoin(certificates, cardJoins.certificate)
      .leftJoin(pathLinks, cardJoins.pathLinks)
      .where(condition)
      // Any fixed order will do: the app sorts for itself, and the list's ETag has to hold.
      .orderBy(enrollments.courseId)
      .prepare(name),
  );
  return async (db, values) => (await statement(db).execute(values)).map(cardOf);
}

/** Each takes `{ userId }` and is one statement. */
export const allCards = cardsWhere("all_cards");
export const cardsOnPaths = cardsWhere("cards_on_paths", cardFields.inPath);
/** This one also takes `courseId`. */
export const cardsOfCourse = cardsWhere("cards_of_course", eq(courses.id, sql.placeholder("courseId")));

import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Db } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { estimatedMinutes } from "./lessonRecords";
import { courses } from "../courses/tables";

const CACHED_CHARACTERS = 4_000_000;

/** A course as one publishing left it: any change gives it a new outline. */
export interface Edition {
  courseId: string;
  outlineId: string;
}

/** The columns of a CourseSummary, of the row `course`. */
export const courseSummary = sql`course.id, course.title, course.summary, course.cover_url "coverUrl",
  course.self_enroll "selfEnroll", ${estimatedMinutes} "estimatedMinutes",
  course.certificate_template_id is not null "givesCertificate"`;

const latestSummaries = preparedSql<{ courseIds: string[] }, Edition & { json: string }>(
  "latest_summaries",
  sql`select course.id "courseId", course.outline_id "outlineId", row_to_json(shown)::text as json
      from ${courses} course cross join lateral (select ${courseSummary}) shown
      where course.id = any(${sql.placeholder("courseIds")}::uuid[])`,
);

const byOutline = new LRUCache<string, string>({ maxSize: CACHED_CHARACTERS, sizeCalculation: (json) => json.length });

/** The JSON of each course's CourseSummary, in the order asked for. It is written once for all of its learners. */
export async function summariesJson(db: Db, editions: readonly Edition[]): Promise<(string | undefined)[]> {
  const cached = editions.map(({ outlineId }) => byOutline.get(outlineId));
  if (!cached.includes(undefined)) return cached;

  const courseIds = editions.filter((_, index) => !cached[index]).map(({ courseId }) => courseId);
  const read = new Map<string, string>();
  for (const { courseId, outlineId, json } of await latestSummaries(db, { courseIds })) {
    byOutline.set(outlineId, json);
    read.set(courseId, json);
  }
  return editions.map(({ courseId }, index) => cached[index] ?? read.get(courseId));
}

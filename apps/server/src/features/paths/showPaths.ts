import type { List } from "@companion/core/contracts/common";
import type { LearningPath } from "@companion/core/contracts/paths";
import { eq, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { cardsOnPaths } from "../enrollments/cards";
import { pathEnrollments, paths, pathSteps } from "./tables";

const pathsOfLearner = prepared((db) =>
  db
    .select({
      id: paths.id,
      title: paths.title,
      summary: paths.summary,
      dueAt: pathEnrollments.dueAt,
      courseIds: sql<
        string[]
      >`(select json_agg(course_id order by "order") from ${pathSteps} where path_id = ${paths.id})`,
    })
    .from(pathEnrollments)
    .innerJoin(paths, eq(paths.id, pathEnrollments.pathId))
    .where(eq(pathEnrollments.userId, sql.placeholder("userId")))
    .orderBy(paths.title, paths.id)
    .prepare("paths_of_learner"),
);

export async function showPaths(caller: Caller, { db }: Platform): Promise<List<LearningPath>> {
  const learner = { userId: caller.id };
  const [joined, cards] = await Promise.all([pathsOfLearner(db).execute(learner), cardsOnPaths(db, learner)]);
  const byCourse = new Map(cards.map((card) => [card.courseId, card]));
  const items = joined.map((path) => {
    const steps = path.courseIds.flatMap((courseId) => byCourse.get(courseId) ?? []);
    return { ...path, steps, completedSteps: steps.filter(({ status }) => status === "completed").length };
  });
  return { items };
}

export async function showPath(caller: Caller, pathId: string, platform: Platform): Promise<LearningPath> {
  const path = (await showPaths(caller, platform)).items.find(({ id }) => id === pathId.toLowerCase());
  if (!path) throw notFound("learning path");
  return path;
}

import type { List } from "@companion/core/contracts/common";
import type { LearningPath } from "@companion/core/contracts/paths";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { cards, withLock } from "../enrollments/cards";
import { pathEnrollments, paths, pathSteps } from "./tables";

type PathRow = Omit<LearningPath, "courseIds" | "completedSteps">;

function completePath(path: PathRow): LearningPath {
  const steps = path.steps.map(withLock);
  return {
    ...path,
    dueAt: path.dueAt && new Date(path.dueAt).toISOString(),
    courseIds: steps.map(({ courseId }) => courseId),
    completedSteps: steps.filter(({ status }) => status === "completed").length,
    steps,
  };
}

function pathsWhere(name: string, condition: SQL): (db: Db, values: object) => Promise<LearningPath[]> {
  const read = preparedSql<object, PathRow>(
    name,
    // Materialized, or the planner may gather the learner's path links anew for every step.
    sql`with step as (
          select path_id, course_id, "order", due_at from ${pathEnrollments} join ${pathSteps} using (path_id)
          where user_id = ${sql.placeholder("userId")} and ${condition}
        ), card as materialized (
          select * from ${cards} card where "courseId" = any(array(select course_id from step))
        )
        select path.id, path.title, path.summary, to_json(step.due_at) "dueAt",
          json_agg(card order by step."order") as steps
        from step
        join card on card."courseId" = step.course_id
        join ${paths} path on path.id = step.path_id
        group by path.id, step.due_at order by path.title, path.id`,
  );
  return async (db, values) => (await read(db, values)).map(completePath);
}

const allPaths = pathsWhere("all_paths", sql`true`);
const onePath = pathsWhere("one_path", sql`path_id = ${sql.placeholder("pathId")}`);

export async function showPaths(caller: Caller, { db }: Platform): Promise<List<LearningPath>> {
  return { items: await allPaths(db, { userId: caller.id }) };
}

export async function showPath(caller: Caller, pathId: string, { db }: Platform): Promise<LearningPath> {
  const [path] = await onePath(db, { userId: caller.id, pathId });
  if (!path) throw notFound("learning path");
  return path;
}

import type { List } from "@companion/core/contracts/common";
import type { Enrollment } from "@companion/core/contracts/courses";
import type { LearningPath } from "@companion/core/contracts/paths";
import { sql, type SQL } from "drizzle-orm";
import { onlyRow, type Db } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { cardRows, cardsOf, type CardRow } from "../enrollments/cards";
import { pathEnrollments, paths, pathSteps } from "./tables";

type PathRow = Omit<LearningPath, "steps" | "completedSteps">;

function withSteps(path: PathRow, byCourse: ReadonlyMap<string, Enrollment>): LearningPath {
  const steps = path.courseIds.flatMap((courseId) => byCourse.get(courseId) ?? []);
  const completedSteps = steps.filter(({ status }) => status === "completed").length;
  return { ...path, dueAt: path.dueAt && new Date(path.dueAt).toISOString(), steps, completedSteps };
}

function pathsWhere(name: string, condition: SQL): (db: Db, values: object) => Promise<LearningPath[]> {
  const read = preparedSql<object, { joined: PathRow[] | null; steps: CardRow[] | null }>(
    name,
    sql`with joined as (
          select id, title, summary, due_at "dueAt",
            array(select course_id from ${pathSteps} where path_id = path.id order by "order") "courseIds"
          from ${pathEnrollments} join ${paths} path on path.id = path_id
          where user_id = ${idParam("userId")} and ${condition}
        )
        select (select json_agg(joined order by title, id) from joined) as joined,
          (select json_agg(card) from ${cardRows} card
           where "courseId" = any(array(select unnest("courseIds") from joined))) as steps`,
  );
  return async (db, values) => {
    const { joined, steps } = onlyRow(await read(db, values));
    const byCourse = new Map((await cardsOf(db, steps ?? [])).map((card) => [card.courseId, card]));
    return joined?.map((path) => withSteps(path, byCourse)) ?? [];
  };
}

const allPaths = pathsWhere("all_paths", sql`true`);
const onePath = pathsWhere("one_path", sql`path_id = ${idParam("pathId")}`);

export async function showPaths(caller: Caller, { db }: Platform): Promise<List<LearningPath>> {
  return { items: await allPaths(db, { userId: caller.id }) };
}

export async function showPath(caller: Caller, pathId: string, { db }: Platform): Promise<LearningPath> {
  const [path] = await onePath(db, { userId: caller.id, pathId });
  if (!path) throw notFound("learning path");
  return path;
}

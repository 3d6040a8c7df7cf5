import { sql } from "drizzle-orm";
import { idParam } from "../../platform/database/preparedSql";
import { courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { pathEnrollments, pathSteps } from "../paths/tables";

/** A row for each course on the paths of the learner `userId`. `waiting_for` names its unfinished predecessors. */
export const pathLinks = sql`(
  select step.course_id,
    jsonb_agg(distinct jsonb_build_object(
      'id', previous.course_id, 'title', (select title from ${courses} where id = previous.course_id)
    )) filter (where previous.id is not null) as waiting_for
  from ${pathEnrollments} joined
  join ${pathSteps} step using (path_id)
  left join ${enrollments} previous on previous.user_id = joined.user_id
    and previous.course_id = step.previous_course_id and previous.status <> 'completed'
  where joined.user_id = ${idParam("userId")}
  group by step.course_id)`;

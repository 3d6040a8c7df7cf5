import { limits } from "@companion/core/limits";
import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { ApiError } from "../../platform/errors";
import { users } from "../accounts/tables";
import { courses } from "../courses/tables";
import { enrollments } from "./tables";

const limit = limits.enrollmentsOfLearner;

const firstOverLimit = preparedSql<{ userIds: readonly string[] }, { email: string }>(
  "first_over_enrollment_limit",
  sql`select (select email from ${users} where id = learner) from unnest(${sql.placeholder("userIds")}::uuid[]) as learner
      -- Nobody can be over the limit until there are that many courses, so most servers count no enrollments.
      where (select count(*) from ${courses}) > ${limit}
        and (select count(*) from ${enrollments} where user_id = learner and status <> 'withdrawn') > ${limit}
      limit 1`,
);

export async function refuseTooMany(tx: Tx, userIds: readonly string[]): Promise<void> {
  const [over] = await firstOverLimit(tx, { userIds });
  if (over) throw new ApiError(409, "too_many_enrollments", `${over.email} is at the limit of ${limit} enrollments.`);
}

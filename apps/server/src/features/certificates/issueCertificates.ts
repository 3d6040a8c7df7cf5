import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { tenants, users } from "../accounts/tables";
import { certificateTemplates, courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { certificates } from "./tables";
import { newVerifyCode } from "./verifyCode";

export const PDF_SWEEP = "certificate PDFs";

const param = sql.placeholder;

const insertMissing = preparedSql<{ courseId: string; userIds: readonly string[]; codes: string[] }, unknown>(
  "issue_certificates",
  sql`insert into ${certificates} (user_id, course_id, verify_code, issued_at, pdf_due_at, heading, issuer,
        learner_name, course_title, timezone, signer, signer_title)
      select learner.id, course.id, earner.code, enrollment.completed_at, enrollment.completed_at, template.title,
        coalesce(template.issuer, tenant.name), learner.display_name, course.title, learner.timezone,
        template.signer, template.signer_title
      from ${courses} course
      join ${certificateTemplates} template on template.id = course.certificate_template_id
      join ${tenants} tenant on tenant.id = course.tenant_id
      cross join unnest(${param("userIds")}::uuid[], ${param("codes")}::text[]) as earner(id, code)
      join ${users} learner on learner.id = earner.id
      join ${enrollments} enrollment on enrollment.user_id = earner.id and enrollment.course_id = course.id
      where course.id = ${idParam("courseId")}
      on conflict (user_id, course_id) do nothing
      returning id`,
);

/** Gives each of these people the certificate of a course that they completed, if it has one and they lack it. */
export async function issueCertificates(tx: Tx, courseId: string, userIds: readonly string[]): Promise<void> {
  const issued = await insertMissing(tx, { courseId, userIds, codes: userIds.map(newVerifyCode) });
  if (issued.length > 0) tx.wake(PDF_SWEEP);
}

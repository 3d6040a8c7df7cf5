import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { isoText } from "../../platform/database/jsonText";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { studyInCourse, withLessons, type StudyRow } from "../access/readStudy";
import { signedInRead } from "../accounts/signedInRead";
import { courses, lessons } from "../courses/tables";
import type { AttemptRow, Focus, QuizRecord } from "./quizRecord";
import { loadVersion } from "./quizVersions";
import { quizAllowances, quizAttempts, quizzes } from "./tables";

/** Which record to read. Its focus is the attempt named, or else the open one. */
export type RecordKey = { quizId: string } | { attemptId: string };

interface RecordRow extends Pick<QuizRecord, "quiz" | "extraAttempts" | "extraTimeSec"> {
  attempts: (Focus | (AttemptRow & { paper: null }))[];
  study: StudyRow | null;
}

const userId = idParam("userId");
const attemptId = idParam("attemptId");
const moment = (column: string): SQL => sql.raw(isoText(column));

// Only the attempt in focus brings its paper and sheet, which are large. `xmin` is the transaction that last wrote it.
const attemptsWith = (inFocus: SQL): SQL => sql`(
  select coalesce(json_agg(attempt), '[]') from (
    select id, quiz_id "quizId", user_id "userId", number, version_id "versionId", status, counts,
      ${moment("started_at")} "startedAt", ${moment("deadline_at")} "deadlineAt",
      ${moment("submitted_at")} "submittedAt", timed_out "timedOut", late_answers "lateAnswers",
      score, total, percent, passed, xmin as stamp,
      case when ${inFocus} then paper end as paper, case when ${inFocus} then sheet end as sheet
    from ${quizAttempts} where quiz_id = quiz.id and user_id = ${userId} order by number
  ) attempt)`;

const recordSql = (quizId: SQL, inFocus: SQL): SQL => sql`
  select json_build_object('id', quiz.id, 'versionId', quiz.version_id, 'lessonId', lesson.id, 'courseId', course.id,
      'tenantId', course.tenant_id, 'title', lesson.title, 'courseTitle', course.title) as quiz,
    coalesce(extra_attempts, 0) "extraAttempts", coalesce(extra_time_sec, 0) "extraTimeSec",
    ${attemptsWith(inFocus)} as attempts, ${studyInCourse} as study
  from ${quizzes} quiz
  join ${lessons} lesson on lesson.id = quiz.lesson_id
  join ${courses} course on course.id = lesson.course_id
  left join ${quizAllowances} allowance on allowance.quiz_id = quiz.id and allowance.user_id = ${userId}
  where quiz.id = ${quizId}`;

interface Reads {
  /** What a 404 says is missing. */
  what: string;
  ofLearner: (db: Db, values: RecordKey & { userId: string }) => Promise<RecordRow[]>;
  ofCaller: (caller: Caller, key: RecordKey, platform: Platform) => Promise<RecordRow[]>;
}

function readsBy(what: string, statement: SQL): Reads {
  const name = `record_by_${what}`;
  return { what, ofLearner: preparedSql(name, statement), ofCaller: signedInRead(`own_${name}`, statement) };
}

const quizOfAttempt = sql`(select quiz_id from ${quizAttempts} where id = ${attemptId} and user_id = ${userId})`;
const byAttempt = readsBy("attempt", recordSql(quizOfAttempt, sql`id = ${attemptId}`));
const byQuiz = readsBy("quiz", recordSql(idParam("quizId"), sql`status = 'in_progress'`));

async function recordFrom(db: Db, key: RecordKey, read: (reads: Reads) => Promise<RecordRow[]>): Promise<QuizRecord> {
  const reads = "attemptId" in key ? byAttempt : byQuiz;
  const [row] = await read(reads);
  if (!row) throw notFound(reads.what);
  const study = row.study ? await withLessons(db, row.study) : undefined;
  if (row.study && !study) return recordFrom(db, key, read);

  const focus = row.attempts.find((attempt) => attempt.paper !== null) ?? null;
  return Object.assign(row, { study, focus, current: await loadVersion(db, row.quiz.versionId) });
}

/** In one statement, and with no check of access. */
export function readRecord(db: Db, userId: string, key: RecordKey): Promise<QuizRecord> {
  return recordFrom(db, key, ({ ofLearner }) => ofLearner(db, { ...key, userId }));
}

/** The same for the caller, whose sign-in it checks. */
export function readOwnRecord(caller: Caller, key: RecordKey, platform: Platform): Promise<QuizRecord> {
  return recordFrom(platform.db, key, ({ ofCaller }) => ofCaller(caller, key, platform));
}

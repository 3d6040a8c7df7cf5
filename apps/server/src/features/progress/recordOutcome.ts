import type { LessonStanding } from "@companion/core/contracts/courses";
import type { Tx } from "../../platform/database/database";
import type { LessonRecord } from "../access/lessonRecords";
import { readStudy, type Study } from "../access/readStudy";
import { planWrite, recordOf, type LessonWrite } from "./lessonWrite";
import { storeWrite } from "./storeWrite";

/** What a quiz, an assignment or a SCORM package has to say about its lesson. Fields left out stay as they are. */
export interface LessonOutcome {
  userId: string;
  lessonId: string;
  now: Date;
  /** The learner is in the lesson now, so this is where Resume leads. */
  opened?: boolean;
  /** Completes the lesson as of this moment. Nothing undoes a completion. */
  completedAt?: string | null;
  bestPercent?: number | null;
  standing?: LessonStanding | null;
}

function withOutcome(record: LessonRecord, outcome: LessonOutcome): LessonRecord {
  const { bestPercent = record.bestPercent, standing = record.standing } = outcome;
  const completedAt = record.completedAt ?? outcome.completedAt ?? null;
  return {
    ...record,
    status: completedAt === null ? "in_progress" : "completed",
    completedAt,
    bestPercent: bestPercent === null ? null : Math.floor(bestPercent),
    standing: completedAt === null ? standing : null,
    updatedAt: outcome.now.toISOString(),
  };
}

export function planOutcome(study: Study, outcome: LessonOutcome): LessonWrite {
  const record = withOutcome(recordOf(study, outcome.lessonId.toLowerCase(), outcome.now), outcome);
  return planWrite(study, { record, openedAt: outcome.opened ? outcome.now : undefined });
}

/**
 * Stores the outcome and the course's figures, and issues what completing the course earns. It checks no access, and
 * accepts a withdrawn enrollment or an archived lesson. Passing the `study` of an access check saves a statement.
 */
export async function recordOutcome(tx: Tx, outcome: LessonOutcome, known?: Study): Promise<void> {
  const study = known ?? (await readStudy(tx, outcome));
  if (!study) return;
  if (!(await storeWrite(tx, planOutcome(study, outcome)))) await recordOutcome(tx, outcome);
}

import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openLesson } from "../access/lessonAccess";
import { readSettledRecord } from "./expireAttempts";
import type { QuizRecord } from "./quizRecord";

export async function openQuiz(caller: Caller, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await readSettledRecord(caller.id, quizId, platform);
  const { study } = await openLesson(platform.db, caller, record.quiz.lessonId);
  return { ...record, study };
}

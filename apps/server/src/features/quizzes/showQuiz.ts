import type { QuizIntro } from "@companion/core/contracts/quizzes";
import { totalOfAnyPaper } from "@companion/core/quizzes/paper";
import { picturesOf } from "@companion/core/quizzes/pictures";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { standingView } from "./attemptViews";
import { openQuiz } from "./openQuiz";
import { timeLimitIn } from "./quizRecord";

export async function showQuiz(caller: Caller, quizId: string, platform: Platform): Promise<QuizIntro> {
  const record = await openQuiz(caller, quizId, platform);
  const { id, lessonId, courseId, title, courseTitle } = record.quiz;
  const { settings, questions } = record.current;
  return {
    id,
    lessonId,
    courseId,
    title,
    courseTitle,
    ...(await standingView(platform.db, record)),
    questionCount: settings.draw ?? questions.length,
    total: totalOfAnyPaper(record.current),
    timeLimitSec: timeLimitIn(record),
    extraTimeSec: settings.timeLimitSec ? record.extraTimeSec : 0,
    passPercent: settings.passPercent,
    shuffle: settings.shuffle,
    // Sorted, since authors tend to put the right option's picture first.
    imageUrls: [...new Set(questions.flatMap(picturesOf))].sort(),
    serverTime: platform.now().toISOString(),
    attempts: record.attempts,
  };
}

import { DraftSaving } from "@/components/quizzes/DraftSaving";
import { GradeScreen } from "@/screens/instructor/GradeScreen";
import { GradingQueueScreen } from "@/screens/instructor/GradingQueueScreen";
import { QuizIntroScreen } from "@/screens/learner/quizzes/QuizIntroScreen";
import { QuizPracticeScreen } from "@/screens/learner/quizzes/QuizPracticeScreen";
import { QuizResultScreen } from "@/screens/learner/quizzes/QuizResultScreen";
import { QuizRunnerScreen } from "@/screens/learner/quizzes/QuizRunnerScreen";
import type { Area } from "../area";

export type QuizRoutes = {
  QuizIntro: { quizId: string };
  QuizRunner: { attemptId: string };
  QuizResult: { attemptId: string };
  QuizPractice: { attemptId: string };
  GradingQueue: undefined;
  Grade: { itemId: string };
};

export const quizzes: Area<QuizRoutes> = {
  screens: {
    QuizIntro: { component: QuizIntroScreen, path: "quizzes/:quizId", title: "Quiz" },
    QuizRunner: { component: QuizRunnerScreen, path: "attempts/:attemptId/questions", title: "Questions" },
    // The runner has drawn the score already, so it must not slide in a second time.
    QuizResult: {
      component: QuizResultScreen,
      path: "attempts/:attemptId",
      title: "Result",
      options: { animation: "fade" },
    },
    QuizPractice: { component: QuizPracticeScreen, path: "attempts/:attemptId/practice", title: "Practice" },
    GradingQueue: { component: GradingQueueScreen, path: "grading", title: "Grading Queue", instructorsOnly: true },
    Grade: { component: GradeScreen, path: "grading/:itemId", title: "Grade", instructorsOnly: true },
  },
  Background: DraftSaving,
};

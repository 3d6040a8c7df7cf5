import type { Area } from "../area";

export type QuizRoutes = {
  QuizIntro: { quizId: string };
  QuizRunner: { attemptId: string };
  QuizResult: { attemptId: string };
  QuizPractice: { attemptId: string };
  GradingQueue: undefined;
};

export const quizzes: Area<QuizRoutes> = {
  screens: {},
};

import type { Area } from "../area";

export type LessonRoutes = {
  Lesson: { lessonId: string; courseId?: string };
};

export const lessons: Area<LessonRoutes> = {
  screens: {},
};

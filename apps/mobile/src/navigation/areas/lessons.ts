import { LessonScreen } from "@/screens/learner/lessons/LessonScreen";
import type { Area } from "../area";

export type LessonRoutes = {
  Lesson: { lessonId: string; courseId?: string };
};

export const lessons: Area<LessonRoutes> = {
  screens: {
    Lesson: {
      component: LessonScreen,
      path: "lessons/:lessonId",
      title: "Lesson",
      // From iOS 26 a swipe anywhere goes back, and here it should turn a page or drag something in a package.
      options: { fullScreenGestureEnabled: false },
    },
  },
};

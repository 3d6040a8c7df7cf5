import { advance, type PlaceReport } from "@companion/core/progress/place";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAppDispatch } from "@/store/hooks";
import { saveLesson } from "@/store/lessons/saveLesson";
import type { LessonInCourse } from "../courses/useLesson";
import { PULSE_MS, Sitting } from "./Sitting";
import { useBeforeStoreCloses } from "./useBeforeStoreCloses";

export interface ProgressSaves {
  /** Notes where the learner is. It is saved within 10 s, or at once if it completes the lesson. */
  report(place: PlaceReport): void;
  saveNow(): void;
}

/**
 * While `isOpen`, counts foreground time and saves: on opening, every 10 s, on going to the background, on
 * leaving and when the session ends. It stays with the lesson that it was mounted with.
 */
export function useProgressSaves({ course, lesson }: LessonInCourse, isOpen: boolean): ProgressSaves {
  const dispatch = useAppDispatch();
  const isShown = useIsFocused() && isOpen;
  const [sitting] = useState(() => {
    const name = { courseId: course.id, lessonId: lesson.id, title: lesson.title };
    return new Sitting((place, seconds) => dispatch(saveLesson(name, place, seconds)));
  });

  useEffect(() => {
    if (!isShown) return;
    let isInFront = AppState.currentState !== "background";
    function leave(): void {
      if (isInFront) sitting.pulse();
      sitting.save();
    }
    sitting.resume();
    sitting.save();
    const timer = setInterval(() => isInFront && sitting.pulse(), PULSE_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") sitting.resume();
      else if (isInFront) leave();
      isInFront = state === "active";
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
      leave();
    };
  }, [isShown, sitting]);
  useBeforeStoreCloses(() => isShown && sitting.save());

  return {
    report(place) {
      const unsaved = sitting.note(place);
      // A playing video proves that the learner is here: Android's full screen stops timers and counts as background.
      if (place.watched) sitting.pulse();
      if (lesson.status !== "completed" && advance(lesson, lesson, unsaved).status === "completed") sitting.save();
    },
    saveNow: () => sitting.save(),
  };
}

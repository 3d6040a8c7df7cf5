import type { Course, Lesson } from "@companion/core/contracts/courses";
import { isDownloadable, type Download } from "@/store/downloads/download";
import { downloadsRequested } from "@/store/downloads/slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface LessonDownload {
  download: Download | undefined;
  canStart: boolean;
  start(): void;
}

export function useLessonDownload(course: Course, lesson: Lesson): LessonDownload {
  const dispatch = useAppDispatch();
  return {
    download: useAppSelector(({ downloads }) => downloads.lessons[lesson.id]),
    canStart: isDownloadable(lesson) && lesson.lockedReason === null,
    start: () => dispatch(downloadsRequested({ course, lessonId: lesson.id })),
  };
}

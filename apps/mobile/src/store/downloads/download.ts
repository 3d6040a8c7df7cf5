import type { Course, Lesson, LessonType } from "@companion/core/contracts/courses";
import { downloadPort } from "@/device/downloads";

type Failure = "connection" | "space" | "refused";

/** A whole copy of one version of a lesson's file. */
export interface Copy {
  folder: string;
  fileKey: string;
  fileName: string;
  bytes: number;
}

/** A lesson that the user wants on this device. */
export interface Download {
  lessonId: string;
  courseId: string;
  title: string;
  type: LessonType;
  /** The lesson's current file, and its size. */
  fileKey: string;
  bytes: number;
  /** The server serves no locked lesson, so a `locked` one is fetched when it opens. */
  status: "queued" | "locked" | "failed" | "outdated" | "done";
  failure?: { kind: Failure; message: string };
  /** An outdated copy stays playable until its successor is whole. */
  copy?: Copy;
}

export type DownloadableLesson = Lesson & { contentKey: string };

export function isDownloadable(lesson: Lesson): lesson is DownloadableLesson {
  return lesson.contentKey !== null && downloadPort.lessonTypes.includes(lesson.type);
}

export function downloadableLessons({ modules }: Course): DownloadableLesson[] {
  return modules.flatMap(({ lessons }) => lessons).filter(isDownloadable);
}

export function factsOf(lesson: DownloadableLesson): Pick<Download, "title" | "type" | "fileKey" | "bytes"> {
  return { title: lesson.title, type: lesson.type, fileKey: lesson.contentKey, bytes: lesson.contentBytes ?? 0 };
}

import { createSelector } from "@reduxjs/toolkit";
import type { Download } from "./download";
import type { DownloadsState } from "./slice";

interface WithDownloads {
  downloads: DownloadsState;
}

export interface CourseDownloads {
  courseId: string;
  title: string;
  downloads: Download[];
  /** What its copies take up. */
  bytes: number;
  /** Every lesson that can be downloaded is here, but for those that are still locked. */
  isWhole: boolean;
}

export const selectDownloadsByCourse = createSelector(
  [({ downloads }: WithDownloads) => downloads.lessons, ({ downloads }: WithDownloads) => downloads.courses],
  (lessons, courses): CourseDownloads[] => {
    const all = Object.values(lessons);
    return Object.entries(courses).flatMap(([courseId, { title, lessonIds }]) => {
      const downloads = all.filter((download) => download.courseId === courseId);
      const bytes = downloads.reduce((sum, { copy }) => sum + (copy?.bytes ?? 0), 0);
      const isWhole =
        downloads.some(({ copy }) => copy) &&
        lessonIds.every((id) => lessons[id]?.copy ?? lessons[id]?.status === "locked");
      return downloads.length > 0 ? { courseId, title, downloads, bytes, isWhole } : [];
    });
  },
);

export const selectOfflineCourseIds = createSelector(
  selectDownloadsByCourse,
  (courses): ReadonlySet<string> => new Set(courses.filter(({ isWhole }) => isWhole).map(({ courseId }) => courseId)),
);

export const selectCoursesAwaitingUnlock = createSelector(selectDownloadsByCourse, (courses) =>
  courses
    .filter(({ downloads }) => downloads.some(({ status }) => status === "locked"))
    .map(({ courseId }) => courseId),
);

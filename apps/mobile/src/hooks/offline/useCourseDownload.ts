import type { Course } from "@companion/core/contracts/courses";
import { countOf, formatBytes } from "@/format/quantities";
import { downloadableLessons } from "@/store/downloads/download";
import { downloadsRequested } from "@/store/downloads/slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { toast } from "../toast";
import { useIsOnline } from "../useIsOnline";

export type CourseDownloadState = "impossible" | "missing" | "downloading" | "failed" | "downloaded";

export function useCourseDownload(course: Course): { state: CourseDownloadState; start(): void } {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const downloads = useAppSelector((state) => state.downloads.lessons);
  const lessons = downloadableLessons(course);
  const statuses = new Set(lessons.map(({ id }) => downloads[id]?.status));

  function stateOfCourse(): CourseDownloadState {
    if (lessons.every(({ lockedReason }) => lockedReason !== null)) return "impossible";
    if (statuses.has("failed")) return "failed";
    if (statuses.has(undefined) || statuses.has("outdated")) return "missing";
    return statuses.has("queued") || !statuses.has("done") ? "downloading" : "downloaded";
  }

  function start(): void {
    const missing = lessons.filter(({ id }) => downloads[id]?.status !== "done");
    const open = missing.filter(({ lockedReason }) => lockedReason === null);
    const size = formatBytes(open.reduce((sum, { contentBytes }) => sum + (contentBytes ?? 0), 0));
    const now = `Downloading ${countOf(open.length, "lesson")} (${size})${isOnline ? "" : " once you’re online"}.`;
    const later = "Locked lessons follow when they unlock.";
    dispatch(downloadsRequested({ course }));
    toast.success([open.length > 0 && now, open.length < missing.length && later].filter(Boolean).join(" "));
  }

  return { state: stateOfCourse(), start };
}

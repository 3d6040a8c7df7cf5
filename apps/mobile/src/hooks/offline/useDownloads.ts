import { formatBytes } from "@/format/quantities";
import type { Download } from "@/store/downloads/download";
import { selectDownloadsByCourse, type CourseDownloads } from "@/store/downloads/selectors";
import { downloadCancelled, downloadRetried, downloadsDeleted } from "@/store/downloads/slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useConfirm } from "../useConfirm";

export type { CourseDownloads, Download };

export function useDownloadsByCourse(): CourseDownloads[] {
  return useAppSelector(selectDownloadsByCourse);
}

/** How far this lesson's transfer has come, or null if it is not the one on its way. */
export function useTransferPercent(lessonId: string): number | null {
  return useAppSelector(({ downloads: { active } }) => (active?.lessonId === lessonId ? active.percent : null));
}

interface DownloadActions {
  retry(download: Download): void;
  cancel(download: Download): void;
  /** Asks first, since a download cannot be fetched again without a connection. */
  remove(title: string, downloads: Download[]): Promise<void>;
}

export function useDownloadActions(): DownloadActions {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return {
    retry: ({ lessonId }) => dispatch(downloadRetried(lessonId)),
    cancel: ({ lessonId }) => dispatch(downloadCancelled(lessonId)),
    async remove(title, downloads) {
      const bytes = downloads.reduce((sum, { copy }) => sum + (copy?.bytes ?? 0), 0);
      const question = {
        title: `Delete “${title}” from this device?`,
        message: `This frees ${formatBytes(bytes)}. Your progress is kept.`,
        confirmLabel: "Delete",
        destructive: true,
      };
      if (bytes === 0 || (await confirm(question)))
        dispatch(downloadsDeleted(downloads.map(({ lessonId }) => lessonId)));
    },
  };
}

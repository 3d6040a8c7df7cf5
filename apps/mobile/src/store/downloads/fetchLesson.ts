import type { FileLink } from "@companion/core/contracts/files";
import { isPassing, isRequestError } from "@/api/requestError";
import { DiskFull, type DownloadFolders } from "@/device/downloadPort";
import { newId } from "@/device/newId";
import { formatBytes } from "@/format/quantities";
import { serverUrl } from "@/format/serverUrl";
import type { AppThunk } from "../types";
import type { Download } from "./download";
import { installPackage } from "./installPackage";
import { downloadFinished, downloadStopped, transferMoved } from "./slice";

function outcomeOf(error: unknown, { bytes }: Download): Pick<Download, "status" | "failure"> {
  if (error instanceof DiskFull) {
    const message = `Not enough space on this device for ${formatBytes(bytes)}. Free some up and retry.`;
    return { status: "failed", failure: { kind: "space", message } };
  }
  if (isRequestError(error) && error.code === "locked") return { status: "locked" };
  // After a 401 it goes on at the next sign-in.
  if (isRequestError(error) && !isPassing(error) && error.status !== 401) {
    return { status: "failed", failure: { kind: "refused", message: error.message } };
  }
  return { status: "failed", failure: { kind: "connection", message: "The download was interrupted." } };
}

/** Fetches into a new folder, which counts only once the file is whole and, if it is a package, unpacked. */
export const fetchLesson =
  (download: Download, folders: DownloadFolders, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client, sendOutbox }) => {
    const { lessonId, fileKey } = download;
    const folder = newId();
    const report = (percent: number): void => {
      if (percent !== getState().downloads.active?.percent) dispatch(transferMoved({ lessonId, percent }));
    };

    report(0);
    try {
      // Progress that is still waiting may be what unlocks this lesson.
      await sendOutbox();
      const { data } = await client.get<FileLink>(`/files/${fileKey}`, { signal });
      const link = { ...data, url: serverUrl(data.url) };
      const onBytes = (received: number): void => report(Math.min(99, Math.floor((100 * received) / link.size)));
      const file = await folders.fetch(folder, link, { signal, onBytes });
      await dispatch(installPackage(lessonId, link, file));
      const copy = { folder, fileKey, fileName: link.name, bytes: link.size };
      if (!signal.aborted) dispatch(downloadFinished({ lessonId, copy }));
    } catch (error) {
      if (!signal.aborted) dispatch(downloadStopped({ lessonId, ...outcomeOf(error, download) }));
    }
    dispatch(transferMoved(null));
    if (getState().downloads.lessons[lessonId]?.copy?.folder !== folder) await folders.remove(folder);
  };

import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { downloadPort } from "@/device/downloads";
import { selectUser } from "../account";
import { cameToForeground, selectIsOnline, wentOnline } from "../deviceSignals";
import type { AppThunk, RootState } from "../types";
import type { Download } from "./download";
import { fetchLesson } from "./fetchLesson";
import { downloadsResumed } from "./slice";

const foldersInUse = ({ downloads }: RootState): Set<string> =>
  new Set(Object.values(downloads.lessons).flatMap(({ copy }) => copy?.folder ?? []));

const nextInQueue = (state: RootState): Download | undefined =>
  selectIsOnline(state) ? Object.values(state.downloads.lessons).find(({ status }) => status === "queued") : undefined;

/** Until the store closes, fetches what is queued, one lesson at a time, and deletes the files of what is gone. */
export const runDownloads =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { closed, saveNow }) => {
    const folders = downloadPort.foldersOf(selectUser(getState()).id);
    let current: { download: Download; transfer: AbortController } | null = null;
    let wakings = 0;

    async function removeUnused(candidates: Iterable<string>): Promise<void> {
      const inUse = foldersInUse(getState());
      const unused = [...candidates].filter((folder) => !inUse.has(folder));
      // The record goes first, so that a crash never leaves one with no file behind it.
      if (unused.length > 0) await saveNow();
      await Promise.allSettled(unused.map(folders.remove));
    }

    async function work(): Promise<void> {
      const download = nextInQueue(getState());
      if (current || !download || closed.aborted) return;
      current = { download, transfer: new AbortController() };
      const wakingsBefore = wakings;
      await dispatch(fetchLesson(download, folders, current.transfer.signal)).catch(() => undefined);
      current = null;
      // A phone may report a transfer that died in its sleep only after it has woken.
      if (wakings > wakingsBefore) dispatch(downloadsResumed());
      void work();
    }

    function wake(): void {
      wakings += 1;
      dispatch(downloadsResumed());
    }

    function abortIfUnwanted(): void {
      const wanted = current && getState().downloads.lessons[current.download.lessonId];
      if (wanted?.status !== "queued" || wanted.fileKey !== current?.download.fileKey) current?.transfer.abort();
    }

    dispatch(downloadsResumed());
    // Whatever was half fetched when the app last closed.
    await removeUnused(await folders.list());

    closed.addEventListener("abort", () => current?.transfer.abort());
    dispatch(addListener({ matcher: isAnyOf(wentOnline, cameToForeground), effect: wake }));
    dispatch(
      addListener.withTypes<RootState>()({
        predicate: (_action, now, before) =>
          now.downloads.lessons !== before.downloads.lessons || selectIsOnline(now) !== selectIsOnline(before),
        effect(_action, { getOriginalState }) {
          abortIfUnwanted();
          void removeUnused(foldersInUse(getOriginalState()));
          void work();
        },
      }),
    );
    void work();
  };

import type { Course } from "@companion/core/contracts/courses";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { outlineArrived } from "../courses/slice";
import { downloadableLessons, factsOf, type Copy, type Download } from "./download";

export interface DownloadsState {
  /** By lesson id, in the order that they were asked for. */
  lessons: Record<string, Download>;
  /** Every course with a download, and all the lessons that it would take to have the whole of it. */
  courses: Record<string, { title: string; lessonIds: string[] }>;
  /** The one that is on its way. Not stored. */
  active: { lessonId: string; percent: number } | null;
}

const initialState: DownloadsState = { lessons: {}, courses: {}, active: null };

/** Queues again whatever a lost connection cut short. */
export const downloadsResumed = createAction("downloads/resumed");

function noteCourse(state: DownloadsState, course: Course): void {
  state.courses[course.id] = { title: course.title, lessonIds: downloadableLessons(course).map(({ id }) => id) };
}

function requeue(download: Download): void {
  download.status = "queued";
  delete download.failure;
}

export const downloadsSlice = createSlice({
  name: "downloads",
  initialState,
  reducers: {
    /** With no `lessonId`, the whole course. */
    downloadsRequested(state, { payload: { course, lessonId } }: PayloadAction<{ course: Course; lessonId?: string }>) {
      for (const lesson of downloadableLessons(course).filter(({ id }) => id === (lessonId ?? id))) {
        const copy = state.lessons[lesson.id]?.copy;
        const status = copy?.fileKey === lesson.contentKey ? "done" : lesson.lockedReason ? "locked" : "queued";
        state.lessons[lesson.id] = { lessonId: lesson.id, courseId: course.id, ...factsOf(lesson), status, copy };
      }
      noteCourse(state, course);
    },
    downloadRetried(state, { payload: lessonId }: PayloadAction<string>) {
      const download = state.lessons[lessonId];
      if (download) requeue(download);
    },
    /** Cancelling an update keeps the older copy. */
    downloadCancelled(state, { payload: lessonId }: PayloadAction<string>) {
      const download = state.lessons[lessonId];
      if (download?.copy) download.status = "outdated";
      else Reflect.deleteProperty(state.lessons, lessonId);
    },
    downloadsDeleted(state, { payload: lessonIds }: PayloadAction<string[]>) {
      for (const lessonId of lessonIds) Reflect.deleteProperty(state.lessons, lessonId);
    },
    transferMoved(state, { payload: active }: PayloadAction<DownloadsState["active"]>) {
      state.active = active;
    },
    downloadFinished(state, { payload: { lessonId, copy } }: PayloadAction<{ lessonId: string; copy: Copy }>) {
      const download = state.lessons[lessonId];
      if (download) Object.assign(download, { status: "done", copy });
    },
    downloadStopped(state, { payload }: PayloadAction<Pick<Download, "lessonId" | "status" | "failure">>) {
      const download = state.lessons[payload.lessonId];
      if (download) Object.assign(download, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(outlineArrived, (state, { payload: { data: course } }) => {
        if (!state.courses[course.id]) return;
        noteCourse(state, course);
        for (const lesson of downloadableLessons(course)) {
          const download = state.lessons[lesson.id];
          if (!download) continue;
          Object.assign(download, factsOf(lesson));
          if (download.status === "locked" && !lesson.lockedReason) requeue(download);
          if (download.copy?.fileKey === download.fileKey) download.status = "done";
          else if (download.status === "done") download.status = "outdated";
        }
      })
      .addCase(downloadsResumed, (state) => {
        Object.values(state.lessons)
          .filter(({ status, failure }) => status === "failed" && failure?.kind === "connection")
          .forEach(requeue);
      }),
});

export const {
  downloadsRequested,
  downloadRetried,
  downloadCancelled,
  downloadsDeleted,
  transferMoved,
  downloadFinished,
  downloadStopped,
} = downloadsSlice.actions;

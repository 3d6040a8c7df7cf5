import type { Lesson } from "@companion/core/contracts/courses";
import { useEffect, useEffectEvent, useState } from "react";
import { unreachable, type RequestError } from "@/services/api";
import type { Loadable } from "@/components/common/QueryView";
import { useAppDispatch } from "@/store/hooks";
import {
  linkToFile,
  openFile,
  openPackage,
  type DownloadedLesson,
  type LessonFile,
  type OpenPackage,
} from "@/store/lessons/openContent";
import { loadSavedParts, type SavedPart } from "@/store/lessons/savedParts";
import { selectIsOnline } from "@/store/deviceSignals";
import type { AppThunk } from "@/store/types";
import { useDownloadedLesson } from "../offline/useDownloadedLesson";
import { useIsOnline } from "../useIsOnline";

export interface LessonContent<Content> extends Loadable<Content> {
  /** For a viewer that could not show what it was given. */
  fail(): void;
}

export interface WebContent {
  uri: string;
  baseUri: string | null;
}

export interface ScormContent {
  contents: OpenPackage;
  savedParts: SavedPart[];
}

const notShown: RequestError = {
  status: 500,
  code: "not_shown",
  message: "The lesson could not be shown. Your progress is saved.",
};

const notDownloaded: RequestError = {
  ...unreachable,
  message: "This lesson isn’t downloaded. Check your connection and try again.",
};

/** Opens a lesson's content once. Nothing but a retry opens it again, so no refresh can interrupt the learner. */
function useContent<Content>(
  lessonId: string,
  open: (download: DownloadedLesson | null) => AppThunk<Promise<Content>>,
): LessonContent<Content> {
  const dispatch = useAppDispatch();
  const download = useDownloadedLesson(lessonId);
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<{ data?: Content; error?: unknown }>();

  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline && outcome?.error) setOutcome(undefined);
  }

  const isDue = outcome === undefined && download !== undefined;
  const start = useEffectEvent(() => dispatch(open(download ?? null)));
  useEffect(() => {
    if (!isDue) return;
    start().then(
      (data) => setOutcome({ data }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [isDue]);

  return {
    data: outcome?.data,
    error: outcome?.error === unreachable && !download ? notDownloaded : outcome?.error,
    refetch: () => setOutcome(undefined),
    fail: () => setOutcome({ error: isOnline || download ? notShown : unreachable }),
  };
}

export function useLessonFile(lesson: Lesson): LessonContent<LessonFile> & { renewUri(): Promise<string> } {
  const dispatch = useAppDispatch();
  const content = useContent(lesson.id, (download) => openFile(lesson, download));
  return { ...content, renewUri: async () => (await dispatch(linkToFile(lesson.contentKey))).url };
}

export function useWebContent(lesson: Lesson): LessonContent<WebContent> {
  return useContent<WebContent>(lesson.id, (download) => async (dispatch, getState) => {
    if (lesson.contentKey === null && lesson.contentUrl) {
      if (!selectIsOnline(getState())) throw unreachable;
      return { uri: lesson.contentUrl, baseUri: null };
    }
    const { baseUrl, version, items } = await dispatch(openPackage(lesson, download));
    // The same zip may also be published as SCORM, which starts from another page.
    return { uri: baseUrl + (version ? lesson.launchPath : items[0]?.href), baseUri: baseUrl };
  });
}

export function useScormContent(lesson: Lesson): LessonContent<ScormContent> {
  return useContent(lesson.id, (download) => async (dispatch) => {
    const opening = [dispatch(openPackage(lesson, download)), dispatch(loadSavedParts(lesson.id))] as const;
    const [contents, savedParts] = await Promise.all(opening);
    return { contents, savedParts };
  });
}

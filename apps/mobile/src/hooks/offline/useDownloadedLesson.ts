import { useEffect, useState } from "react";
import { downloadPort } from "@/device/downloads";
import { useAppSelector } from "@/store/hooks";
import type { DownloadedLesson } from "@/store/lessons/openContent";
import { useUser } from "../useUser";

/** A lesson's whole copy on this device: null when there is none, and undefined while it is looked for. */
export function useDownloadedLesson(lessonId: string): DownloadedLesson | null | undefined {
  const { id: userId } = useUser();
  const copy = useAppSelector(({ downloads }) => downloads.lessons[lessonId]?.copy);
  const [found, setFound] = useState<{ folder: string; lesson: DownloadedLesson | null }>();

  useEffect(() => {
    if (!copy) return;
    const { folder, fileName, fileKey } = copy;
    void downloadPort
      .foldersOf(userId)
      .locate(folder, fileName)
      .catch(() => null)
      .then((file) => setFound({ folder, lesson: file && { ...file, fileKey } }));
  }, [copy, userId]);

  if (!copy) return null;
  return found?.folder === copy.folder ? found.lesson : undefined;
}

import type { Course, Lesson } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useLessonDownload } from "@/hooks/offline/useLessonDownload";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { DownloadAction } from "./DownloadAction";

export function LessonDownloadButton({ course, lesson }: { course: Course; lesson: Lesson }): ReactElement | null {
  const { download, canStart, start } = useLessonDownload(course, lesson);
  const navigation = useAppNavigation();
  if (!canStart) return null;
  if (!download)
    return <IconButton variant="plain" icon="download-outline" label={`Download ${lesson.title}`} onPress={start} />;
  if (download.status !== "done") return <DownloadAction download={download} />;
  return (
    <IconButton
      variant="plain"
      icon="cloud-done-outline"
      label={`Downloaded: ${lesson.title}`}
      onPress={() => navigation.navigate("Downloads")}
    />
  );
}

import type { Course, Lesson } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useLessonDownload } from "@/hooks/offline/useLessonDownload";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { DownloadAction, type DownloadLook } from "./DownloadAction";

interface LessonDownloadButtonProps extends DownloadLook {
  course: Course;
  lesson: Lesson;
}

export function LessonDownloadButton({
  course,
  lesson,
  variant = "plain",
}: LessonDownloadButtonProps): ReactElement | null {
  const { download, canStart, start } = useLessonDownload(course, lesson);
  const navigation = useAppNavigation();
  if (!canStart) return null;
  if (!download)
    return <IconButton variant={variant} icon="download-outline" label={`Download ${lesson.title}`} onPress={start} />;
  if (download.status !== "done") return <DownloadAction download={download} variant={variant} />;
  return (
    <IconButton
      variant={variant}
      icon="cloud-done-outline"
      label={`Downloaded: ${lesson.title}`}
      onPress={() => navigation.navigate("Downloads")}
    />
  );
}

import type { Course } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useCourseDownload } from "@/hooks/offline/useCourseDownload";
import { useAppNavigation } from "@/hooks/useAppNavigation";

const looks = {
  missing: { icon: "download-outline", tone: "ink", label: "Download course" },
  downloading: { icon: "cloud-download", tone: "primary", label: "Downloading. Open Downloads" },
  failed: { icon: "alert-circle", tone: "danger", label: "A download failed. Open Downloads" },
  downloaded: { icon: "cloud-done", tone: "success", label: "Downloaded. Open Downloads" },
} as const;

/** Downloads the whole course, and after that leads to the download manager. */
export function CourseDownloadButton({ course }: { course: Course }): ReactElement | null {
  const { state, start } = useCourseDownload(course);
  const navigation = useAppNavigation();
  if (state === "impossible") return null;
  return (
    <IconButton {...looks[state]} onPress={state === "missing" ? start : () => navigation.navigate("Downloads")} />
  );
}

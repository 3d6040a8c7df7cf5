import type { ReactElement } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useDownloadActions, type Download } from "@/hooks/offline/useDownloads";

export interface DownloadLook {
  /** Round in a screen's header. */
  variant?: "plain" | "round";
}

/** The one thing most likely wanted of a download in its state. */
export function DownloadAction({ download, variant = "plain" }: DownloadLook & { download: Download }): ReactElement {
  const { retry, cancel, remove } = useDownloadActions();
  const { title, status } = download;
  const cancelling = {
    icon: "close",
    verb: "Cancel downloading",
    onPress: () => cancel(download),
  } as const;
  const { verb, ...button } = (
    {
      queued: cancelling,
      locked: cancelling,
      failed: { icon: "refresh", tone: "danger", verb: "Retry downloading", onPress: () => retry(download) },
      outdated: { icon: "refresh", tone: "primary", verb: "Update", onPress: () => retry(download) },
      done: { icon: "trash-outline", verb: "Delete the download of", onPress: () => void remove(title, [download]) },
    } as const
  )[status];
  return <IconButton variant={variant} label={`${verb} ${title}`} {...button} />;
}

import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Row } from "@/components/common/Row";
import { formatBytes } from "@/format/quantities";
import { useDownloadActions, useTransferPercent, type Download } from "@/hooks/offline/useDownloads";
import { useIsOnline } from "@/hooks/useIsOnline";
import { DownloadAction } from "./DownloadAction";

const looks = {
  queued: { icon: "cloud-download", tone: "primary" },
  locked: { icon: "lock-closed", tone: "muted" },
  failed: { icon: "alert-circle", tone: "danger" },
  outdated: { icon: "refresh-circle", tone: "warning" },
  done: { icon: "cloud-done", tone: "success" },
} as const;

function describe({ status, bytes, failure }: Download, percent: number | null, isOnline: boolean): string | undefined {
  const size = formatBytes(bytes);
  if (percent !== null) return `${percent}% of ${size}`;
  return {
    queued: `${isOnline ? "Waiting" : "Waiting for a connection"} · ${size}`,
    locked: `Downloads when it unlocks · ${size}`,
    failed: failure?.message,
    outdated: `A newer version is ready · ${size}`,
    done: `Downloaded · ${size}`,
  }[status];
}

export function DownloadRow({ download }: { download: Download }): ReactElement {
  const { lessonId, title, status } = download;
  const percent = useTransferPercent(lessonId);
  const detail = describe(download, percent, useIsOnline());
  const { remove } = useDownloadActions();

  const actions = (
    <>
      <DownloadAction download={download} />
      {(status === "failed" || status === "outdated") && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={`Delete the download of ${title}`}
          onPress={() => remove(title, [download])}
        />
      )}
    </>
  );
  return (
    <Card variant="rows">
      <Row {...looks[status]} title={title} detail={detail} action={actions} />
      {percent !== null && <ProgressBar percent={percent} label={`Downloading ${title}`} className="mb-3" />}
    </Card>
  );
}

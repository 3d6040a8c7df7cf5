import type { UploadedFile } from "@companion/core/contracts/assignments";
import type { ReactElement } from "react";
import { formatBytes } from "@/format/quantities";
import type { Attaching } from "@/hooks/assignments/useAttaching";
import { useOpenSubmittedFile } from "@/hooks/grading/useOpenSubmittedFile";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { PendingFileRow } from "./PendingFileRow";

interface SubmissionFilesProps {
  files: UploadedFile[];
  /** Left out once the work is handed in, when its files can no longer change. */
  editing?: { attaching: Attaching; disabled: boolean; remove(key: string): void };
}

export function SubmissionFiles({ files, editing }: SubmissionFilesProps): ReactElement | null {
  const openFile = useOpenSubmittedFile();
  if (files.length === 0 && !editing?.attaching.pending.length) return null;
  return (
    <Card variant="rows">
      {files.map(({ key, name, size, mime }) => (
        <Row
          key={key}
          icon={/^(image|video)\//.test(mime) ? "image" : "document"}
          title={name}
          detail={formatBytes(size)}
          spokenLabel={`Open ${name}, ${formatBytes(size)}`}
          onPress={() => openFile(key)}
          trailing={editing && false}
          action={
            editing && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={`Remove ${name}`}
                disabled={editing.disabled}
                onPress={() => editing.remove(key)}
              />
            )
          }
        />
      ))}
      {editing?.attaching.pending.map((pending) => (
        <PendingFileRow
          key={pending.id}
          pending={pending}
          canRetry={!editing.disabled}
          onRetry={() => editing.attaching.retry(pending)}
          onDrop={() => editing.attaching.drop(pending)}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import type { PendingFile } from "@/hooks/assignments/useAttaching";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Row } from "../common/Row";

interface PendingFileRowProps {
  pending: PendingFile;
  canRetry: boolean;
  onRetry(): void;
  onDrop(): void;
}

export function PendingFileRow({ pending, canRetry, onRetry, onDrop }: PendingFileRowProps): ReactElement {
  const { file, percent, failure } = pending;
  if (failure !== null) {
    const look = { variant: "plain", size: "small" } as const;
    return (
      <View role="alert">
        <Row icon="alert-circle" tone="danger" title={file.name} detail={`Not uploaded: ${failure}`} />
        <View className="-mt-3 flex-row flex-wrap justify-end">
          <Button {...look} label="Remove" spokenLabel={`Remove ${file.name}`} onPress={onDrop} />
          <Button {...look} label="Retry" spokenLabel={`Retry ${file.name}`} disabled={!canRetry} onPress={onRetry} />
        </View>
      </View>
    );
  }
  return (
    <View className="pb-3">
      <Row
        icon="cloud-upload"
        title={file.name}
        detail={`Uploading, ${Math.floor(percent)}%`}
        action={<IconButton variant="plain" icon="close" label={`Cancel ${file.name}`} onPress={onDrop} />}
      />
      <ProgressBar percent={percent} label={`Uploading ${file.name}`} />
    </View>
  );
}

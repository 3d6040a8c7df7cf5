import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { formatBytes, formatNumber } from "@/format/quantities";
import { useDownloadActions, type CourseDownloads } from "@/hooks/offline/useDownloads";

export function CourseDownloadsHead({ title, downloads, bytes }: CourseDownloads): ReactElement {
  const { remove } = useDownloadActions();
  const stored = downloads.filter(({ copy }) => copy).length;
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <View className="flex-1">
        <Text variant="section" heading={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatNumber(stored)} of {formatNumber(downloads.length)} downloaded · {formatBytes(bytes)}
        </Text>
      </View>
      <Button
        variant="softDanger"
        size="small"
        label="Delete all"
        spokenLabel={`Delete all of ${title}`}
        onPress={() => remove(title, downloads)}
      />
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { RowContent } from "@/components/common/RowContent";
import type { PathProgress } from "@/hooks/courses/usePaths";
import { PathMeter } from "./PathMeter";

export function PathCard({ path, onOpen }: { path: PathProgress; onOpen(): void }): ReactElement {
  const next = path.steps.find(({ status }) => status !== "completed");
  return (
    <Card onPress={onOpen} className="gap-3">
      <View className="flex-row items-center gap-3">
        <RowContent
          icon={next ? "trail-sign" : "checkmark-circle"}
          tone={next ? "primary" : "success"}
          title={path.title}
          detail={next ? `Next: ${next.course.title}` : "Completed"}
        />
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      <PathMeter path={path} />
    </Card>
  );
}

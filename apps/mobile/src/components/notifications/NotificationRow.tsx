import type { Notification } from "@companion/core/contracts/notifications";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDates } from "@/hooks/useDates";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";
import { kindLooks } from "./kinds";

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, read, createdAt } = notification;
  const time = useDates().time(createdAt);
  return (
    <Card
      onPress={onPress}
      spokenLabel={`${read ? "" : "Unread. "}${title}, ${time}. ${body}`}
      className="flex-row gap-3 overflow-hidden"
    >
      {!read && <View className="absolute bottom-0 left-0 top-0 w-1 bg-primary" />}
      <IconTile icon={kindLooks[kind].icon} tone={read ? "muted" : kindLooks[kind].tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant={read ? "secondary" : "secondaryStrong"} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {time}
          </Text>
        </View>
        <Text variant="secondary" tone="muted" numberOfLines={3}>
          {body}
        </Text>
      </View>
    </Card>
  );
}

import type { ReactElement } from "react";
import { useUnreadCount } from "@/hooks/notifications/useUnreadCount";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { IconButton } from "../common/IconButton";

export function Bell(): ReactElement {
  const navigation = useAppNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      variant="ring"
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      count={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}

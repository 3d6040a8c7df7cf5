import type { Notification } from "@companion/core/contracts/notifications";
import { useLinkTo } from "@react-navigation/native";
import { notificationsApi } from "@/services/notifications";

export function useOpenNotification(): (notification: Notification) => void {
  const linkTo = useLinkTo();
  const [markRead] = notificationsApi.useMarkReadMutation();
  return ({ id, read, deepLink }) => {
    if (!read) void markRead(id);
    linkTo(deepLink);
  };
}

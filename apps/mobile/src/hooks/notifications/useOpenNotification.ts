import type { Notification } from "@companion/core/contracts/notifications";
import { useLinkBuilder, useNavigation } from "@react-navigation/native";
import { notificationsApi } from "@/services/notifications";

export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const [markRead] = notificationsApi.useMarkReadMutation();
  return ({ id, read, deepLink }) => {
    if (!read) void markRead(id);
    // Navigating reuses the open screen if it is of the same kind, which would drop one assignment for another.
    const open = navigation.getState()?.routes.at(-1);
    const isAboutIt = Object.values(open?.params ?? {}).some((param) => deepLink.includes(`/${param}`));
    const action = buildAction(deepLink);
    navigation.dispatch(isAboutIt ? action : { ...action, type: "PUSH" });
  };
}

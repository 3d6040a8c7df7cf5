import type { Notification } from "@companion/core/contracts/notifications";
import { useEffect, useEffectEvent } from "react";
import { LocalPushGateway } from "@/device/pushGateway";
import { notificationsApi } from "@/services/notifications";
import { useAppDispatch } from "@/store/hooks";
import { followServer } from "@/store/social/followServer";
import { toast } from "../toast";
import { useOpenNotification } from "./useOpenNotification";

/** Holds the socket open, and shows what it brings. Without permission for alerts, the rest still stays live. */
export function useLiveAlerts(): void {
  const dispatch = useAppDispatch();
  const open = useOpenNotification();
  notificationsApi.useAlertPreferencesQuery(undefined);
  const show = useEffectEvent((message: Notification) => toast.info(message.title, () => open(message)));

  useEffect(() => {
    const gateway = new LocalPushGateway();
    void gateway.requestPermission().then((answer) => answer === "granted" && gateway.onMessage(show));
    return dispatch(followServer((notification) => gateway.deliver(notification)));
  }, [dispatch]);
}

import { useLiveAlerts } from "@/hooks/notifications/useLiveAlerts";

export function LiveAlerts(): null {
  useLiveAlerts();
  return null;
}

import type { Notification } from "@companion/core/contracts/notifications";
import { notificationsApi } from "@/services/notifications";
import { useAppSelector } from "@/store/hooks";
import { toastFailure } from "../toastFailure";
import { usePagedList, type PagedList } from "../usePagedList";

interface Inbox {
  notifications: PagedList<Notification>;
  markAllRead(): void;
}

export function useInbox(): Inbox {
  const saved = useAppSelector(({ inbox }) => inbox.newest);
  const notifications = usePagedList(notificationsApi.useInboxInfiniteQuery(undefined), saved);
  const [markAllRead] = notificationsApi.useMarkAllReadMutation();
  return { notifications, markAllRead: () => void markAllRead(undefined).unwrap().catch(toastFailure) };
}

import type { Notification } from "@companion/core/contracts/notifications";
import { notificationsApi } from "@/services/notifications";
import { useAppSelector } from "@/store/hooks";
import { toastFailure } from "../toastFailure";
import { useDates } from "../useDates";
import { usePagedList, type PagedList } from "../usePagedList";

/** A string is the heading of a day. */
export type InboxRow = Notification | string;

interface Inbox {
  rows: PagedList<InboxRow>;
  markAllRead(): void;
}

export function useInbox(): Inbox {
  const dates = useDates();
  const saved = useAppSelector(({ inbox }) => inbox.newest);
  const list = usePagedList(notificationsApi.useInboxInfiniteQuery(undefined), saved);
  const [markAllRead] = notificationsApi.useMarkAllReadMutation();

  const days = list.data?.map(({ createdAt }) => dates.day(createdAt)) ?? [];
  const data = list.data?.flatMap((notification, index): InboxRow[] => {
    const day = days[index];
    return day && days.indexOf(day) === index ? [day, notification] : [notification];
  });
  return { rows: { ...list, data }, markAllRead: () => void markAllRead(undefined).unwrap().catch(toastFailure) };
}

import { useAppSelector } from "@/store/hooks";

export function useUnreadCount(): number {
  return useAppSelector(({ inbox }) => inbox.unreadCount);
}

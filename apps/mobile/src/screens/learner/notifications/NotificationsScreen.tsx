import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { GroupedList } from "@/components/common/GroupedList";
import { IconButton } from "@/components/common/IconButton";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { useInbox } from "@/hooks/notifications/useInbox";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useUnreadCount } from "@/hooks/notifications/useUnreadCount";
import { useDates } from "@/hooks/useDates";

export function NotificationsScreen(): ReactElement {
  const { notifications, markAllRead } = useInbox();
  const open = useOpenNotification();
  const unread = useUnreadCount();
  const dates = useDates();
  return (
    <Screen>
      <DetailHeader title="Notifications">
        <IconButton icon="checkmark-done" label="Mark all as read" disabled={unread === 0} onPress={markAllRead} />
      </DetailHeader>
      <QueryView query={notifications}>
        {(items) => (
          <GroupedList
            items={items}
            groupOf={({ createdAt }) => dates.day(createdAt)}
            onRefresh={notifications.refetch}
            onEndReached={notifications.loadMore}
            empty={
              <EmptyState
                icon="notifications"
                title="Nothing yet"
                message="New content, deadlines, results, replies and announcements will show here."
              />
            }
          >
            {(notification) => <NotificationRow notification={notification} onPress={() => open(notification)} />}
          </GroupedList>
        )}
      </QueryView>
    </Screen>
  );
}

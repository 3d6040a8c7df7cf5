import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { GroupLabel } from "@/components/common/GroupLabel";
import { IconButton } from "@/components/common/IconButton";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { useInbox } from "@/hooks/notifications/useInbox";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useUnreadCount } from "@/hooks/notifications/useUnreadCount";

export function NotificationsScreen(): ReactElement {
  const { rows, markAllRead } = useInbox();
  const open = useOpenNotification();
  const unread = useUnreadCount();
  return (
    <Screen>
      <DetailHeader title="Notifications">
        <IconButton icon="checkmark-done" label="Mark all as read" disabled={unread === 0} onPress={markAllRead} />
      </DetailHeader>
      <QueryView query={rows}>
        {(data) => (
          <List
            data={data}
            keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === "string" ? (
                <GroupLabel title={item} />
              ) : (
                <NotificationRow notification={item} onPress={() => open(item)} />
              )
            }
            onRefresh={rows.refetch}
            onEndReached={rows.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="notifications"
                title="Nothing yet"
                message="New content, deadlines, results, replies and announcements will show here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

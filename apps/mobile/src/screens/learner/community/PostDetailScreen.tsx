import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { ReportSheet } from "@/components/community/ReportSheet";
import { ThreadList } from "@/components/community/ThreadList";
import { useThread } from "@/hooks/community/useThread";
import { useThreadActions } from "@/hooks/community/useThreadActions";
import type { ScreenProps } from "@/navigation/routes";

export function PostDetailScreen({ route }: ScreenProps<"PostDetail">): ReactElement {
  const { postId, commentId } = route.params;
  const query = useThread(postId);
  const actions = useThreadActions(postId);
  return (
    <Screen>
      <DetailHeader title="Post" />
      <QueryView query={query}>
        {(thread) => (
          <>
            <ThreadList
              key={postId}
              thread={thread}
              actions={actions}
              commentId={commentId}
              onRefresh={query.refetch}
            />
            <ActionBar>
              <Button
                icon="chatbubble-outline"
                label="Add a comment"
                onPress={() => actions.reply()}
                className="flex-1"
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      <ReportSheet actions={actions} />
    </Screen>
  );
}

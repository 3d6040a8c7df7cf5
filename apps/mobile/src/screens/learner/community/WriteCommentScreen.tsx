import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { CommentForm } from "@/components/community/CommentForm";
import { useThread, whileWriting } from "@/hooks/community/useThread";
import type { ScreenProps } from "@/navigation/routes";

export function WriteCommentScreen({ route }: ScreenProps<"WriteComment">): ReactElement {
  const { postId, parentId, editedId } = route.params;
  const query = useThread(postId);
  return (
    <Screen>
      <DetailHeader title={editedId ? "Edit comment" : "Comment"} exit="close" />
      <QueryView query={whileWriting(query)}>
        {(thread) => <CommentForm thread={thread} parentId={parentId} editedId={editedId} />}
      </QueryView>
    </Screen>
  );
}

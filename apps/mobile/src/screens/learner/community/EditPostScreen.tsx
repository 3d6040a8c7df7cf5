import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { PostForm } from "@/components/community/PostForm";
import { useThread, whileWriting } from "@/hooks/community/useThread";
import type { ScreenProps } from "@/navigation/routes";

export function EditPostScreen({ route }: ScreenProps<"EditPost">): ReactElement {
  const query = useThread(route.params.postId);
  return (
    <Screen>
      <DetailHeader title="Edit post" exit="close" />
      <QueryView query={whileWriting(query)}>{({ post }) => <PostForm edited={post} />}</QueryView>
    </Screen>
  );
}

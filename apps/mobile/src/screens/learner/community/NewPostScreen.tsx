import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { Screen } from "@/components/common/Screen";
import { PostForm } from "@/components/community/PostForm";
import type { ScreenProps } from "@/navigation/routes";

export function NewPostScreen({ route }: ScreenProps<"NewPost">): ReactElement {
  return (
    <Screen>
      <DetailHeader title="New post" exit="close" />
      <PostForm topic={route.params?.topic} />
    </Screen>
  );
}

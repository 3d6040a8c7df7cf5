import type { Post } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ThreadActions } from "@/hooks/community/useThreadActions";
import { Card } from "../common/Card";
import { Pill } from "../common/Pill";
import { SectionHead } from "../common/SectionHead";
import { Text } from "../common/Text";
import { Byline } from "./Byline";
import { WritingActions } from "./WritingActions";

/** The whole post, over its comments. */
export function PostHead({ post, actions }: { post: Post; actions: ThreadActions }): ReactElement {
  return (
    <View className="gap-5 pb-1">
      <Card className="gap-3">
        <Byline writing={post} />
        <Text variant="title" tone={post.deleted ? "muted" : "ink"} heading={2}>
          {post.title}
        </Text>
        {!post.deleted && (
          <>
            <Text selectable>{post.body}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-4">
              <Pill label={post.topic} tone="primary" />
              <WritingActions kind="post" writing={post} actions={actions} />
            </View>
          </>
        )}
      </Card>
      <SectionHead title="Comments" count={post.commentCount} />
    </View>
  );
}

import type { Post } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf } from "@/format/quantities";
import type { Shown } from "@/hooks/community/pending";
import { Card } from "../common/Card";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { Byline } from "./Byline";

/** A pending post has no page to open yet. */
export function PostCard({ post, onPress }: { post: Shown<Post>; onPress(): void }): ReactElement {
  return (
    <Card onPress={post.pending ? undefined : onPress} className="gap-3">
      <Byline writing={post} />
      <View className="gap-1">
        <Text variant="cardTitle" tone={post.deleted ? "muted" : "ink"} numberOfLines={2}>
          {post.title}
        </Text>
        {!post.deleted && (
          <Text variant="secondary" tone="muted" numberOfLines={3}>
            {post.body}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {!post.deleted && <Pill label={post.topic} tone="primary" />}
        <Pill label={countOf(post.commentCount, "comment")} icon="chatbubble-outline" />
      </View>
    </Card>
  );
}

import type { Comment } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Shown } from "@/hooks/community/pending";
import type { ThreadActions } from "@/hooks/community/useThreadActions";
import { Text } from "../common/Text";
import { Byline } from "./Byline";
import { WritingActions } from "./WritingActions";

/** One rail for each level above it. The rails of neighbouring rows join into a line. */
export function CommentRow({ comment, actions }: { comment: Shown<Comment>; actions: ThreadActions }): ReactElement {
  return (
    <View className="flex-row">
      {Array.from({ length: comment.depth }, (_, level) => (
        <View key={level} className="ml-1.5 mr-3.5 w-0.5 bg-border" />
      ))}
      <View className="flex-1 gap-1.5 py-3">
        <Byline writing={comment} />
        <Text selectable tone={comment.deleted ? "muted" : "ink"}>
          {comment.body}
        </Text>
        <WritingActions kind="comment" writing={comment} actions={actions} />
      </View>
    </View>
  );
}

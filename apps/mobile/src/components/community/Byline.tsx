import type { Comment, Post } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Shown } from "@/hooks/community/pending";
import { useDates } from "@/hooks/useDates";
import { Avatar } from "../common/Avatar";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

/** Who wrote it and when. Something deleted has no byline. */
export function Byline({ writing }: { writing: Shown<Post | Comment> }): ReactElement | null {
  const { authorName, authorAvatarUrl, createdAt, editedAt, pending } = writing;
  const dates = useDates();
  if (authorName === null) return null;
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={authorName} url={authorAvatarUrl} size="small" />
      <View className="flex-1 items-start">
        <Text variant="secondaryStrong" numberOfLines={1} className="max-w-full">
          {authorName}
        </Text>
        {pending ? (
          <Pill label="Waiting to send" tone="warning" icon="cloud-upload" />
        ) : (
          <Text variant="caption" tone="muted">
            {dates.ago(createdAt) + (editedAt ? " · Edited" : "")}
          </Text>
        )}
      </View>
    </View>
  );
}

import type { Comment, Post } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Shown } from "@/hooks/community/pending";
import type { ThreadActions, Writing } from "@/hooks/community/useThreadActions";
import { useUser } from "@/hooks/useUser";
import { Button } from "../common/Button";

interface WritingActionsProps {
  kind: Writing["kind"];
  writing: Shown<Post | Comment>;
  actions: ThreadActions;
}

export function WritingActions({ kind, writing, actions }: WritingActionsProps): ReactElement | null {
  const { id, authorId, authorName, deleted, pending } = writing;
  const isMine = useUser().id === authorId;
  if (deleted || pending) return null;

  const offer = (label: string, onPress: () => void): ReactElement => (
    <Button
      variant="plain"
      size="small"
      label={label}
      spokenLabel={`${label}: ${authorName}’s ${kind}`}
      onPress={onPress}
    />
  );
  return (
    <View className="-mx-3.5 -my-2 shrink flex-row flex-wrap">
      {kind === "comment" && offer("Reply", () => actions.reply(id))}
      {isMine && offer("Edit", () => actions.edit({ kind, id }))}
      {isMine && offer("Delete", () => actions.remove({ kind, id }))}
      {!isMine && offer("Report", () => actions.askToReport({ kind, id }))}
    </View>
  );
}

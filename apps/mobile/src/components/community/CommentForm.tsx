import type { ReactElement } from "react";
import { useCommentDraft } from "@/hooks/community/drafts";
import type { ShownThread } from "@/hooks/community/useThread";
import { Card } from "../common/Card";
import { DraftForm } from "../common/DraftForm";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { Byline } from "./Byline";

interface CommentFormProps {
  thread: ShownThread;
  parentId?: string;
  editedId?: string;
}

export function CommentForm({ thread, parentId, editedId }: CommentFormProps): ReactElement {
  const { post, comments } = thread;
  const edited = comments.find(({ id }) => id === editedId);
  const answered = comments.find(({ id }) => id === (edited?.parentId ?? parentId));
  const draft = useCommentDraft(thread, { editedId, parentId });
  return (
    <DraftForm draft={draft} sendLabel={editedId ? "Save" : "Send"}>
      <Card className="gap-2">
        <Byline writing={answered ?? post} />
        <Text variant="secondary" numberOfLines={3}>
          {answered?.body ?? post.title}
        </Text>
      </Card>
      <TextField label="Your comment" multiline autoFocus {...draft.field("body")} />
    </DraftForm>
  );
}

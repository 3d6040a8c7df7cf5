import type { Post } from "@companion/core/contracts/community";
import type { ReactElement } from "react";
import { usePostDraft } from "@/hooks/community/drafts";
import { useTopics } from "@/hooks/community/useFeed";
import { ChipRow } from "../common/ChipRow";
import { DraftForm } from "../common/DraftForm";
import { TextField } from "../common/TextField";

export function PostForm({ edited, topic }: { edited?: Post; topic?: string }): ReactElement {
  const draft = usePostDraft(edited, topic);
  const chips = useTopics().map((name) => ({ value: name, label: name }));
  const topicField = draft.field("topic");
  return (
    <DraftForm draft={draft} sendLabel={edited ? "Save" : "Post"}>
      <TextField label="Title" {...draft.field("title")} {...draft.returnTo("body")} />
      <TextField label="Message" multiline {...draft.field("body")} />
      <TextField label="Topic" enterKeyHint="done" {...topicField} />
      {chips.length > 0 && (
        <ChipRow label="Topics in use" chips={chips} chosen={topicField.value} onChoose={topicField.onChangeText} />
      )}
    </DraftForm>
  );
}

import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { DraftForm } from "@/components/common/DraftForm";
import { Screen } from "@/components/common/Screen";
import { TextField } from "@/components/common/TextField";
import { useNameDraft } from "@/hooks/profile/accountChanges";

export function NameScreen(): ReactElement {
  const draft = useNameDraft();
  return (
    <Screen>
      <DetailHeader title="Your name" />
      <DraftForm draft={draft} sendLabel="Save">
        <TextField
          label="Name"
          hint="Shown on your posts, and on certificates that you earn from now on."
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={draft.send}
          {...draft.field("displayName")}
        />
      </DraftForm>
    </Screen>
  );
}

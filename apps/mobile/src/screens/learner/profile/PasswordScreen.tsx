import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { DraftForm } from "@/components/common/DraftForm";
import { PasswordField } from "@/components/common/PasswordField";
import { Screen } from "@/components/common/Screen";
import { usePasswordDraft } from "@/hooks/profile/useAccount";
import { useUser } from "@/hooks/useUser";

export function PasswordScreen(): ReactElement {
  const { hasPassword } = useUser();
  const draft = usePasswordDraft();
  return (
    <Screen>
      <DetailHeader title={hasPassword ? "Change password" : "Set a password"} />
      <DraftForm draft={draft} sendLabel="Save">
        {hasPassword && (
          <PasswordField
            label="Current password"
            hint="Forgotten? Sign in with an emailed link, then leave this empty."
            autoComplete="current-password"
            {...draft.field("currentPassword")}
          />
        )}
        <PasswordField
          label="New password"
          hint="At least 8 characters. Your other devices will be signed out."
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={draft.send}
          {...draft.field("newPassword")}
        />
      </DraftForm>
    </Screen>
  );
}

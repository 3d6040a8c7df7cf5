import type { ReactElement } from "react";
import { View } from "react-native";
import { DetailHeader } from "@/components/common/DetailHeader";
import { DraftForm } from "@/components/common/DraftForm";
import { PasswordField } from "@/components/common/PasswordField";
import { Screen } from "@/components/common/Screen";
import { TextField } from "@/components/common/TextField";
import { usePasswordDraft } from "@/hooks/profile/accountChanges";
import { useUser } from "@/hooks/useUser";

export function PasswordScreen(): ReactElement {
  const { email, hasPassword } = useUser();
  const draft = usePasswordDraft();
  return (
    <Screen>
      <DetailHeader title={hasPassword ? "Change password" : "Set a password"} />
      <DraftForm draft={draft} sendLabel="Save">
        <View role="form" className="gap-4">
          {/* A password manager needs the address, to know which password has changed. */}
          <TextField label="Email" value={email} readOnly autoComplete="username" />
          {hasPassword && (
            <PasswordField
              label="Current password"
              hint="Forgotten? Sign in with an emailed link, then leave this empty."
              autoComplete="current-password"
              {...draft.field("currentPassword")}
              {...draft.returnTo("newPassword")}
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
        </View>
      </DraftForm>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from "react";
import { ActionBar } from "./ActionBar";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { ScrollBody } from "./ScrollBody";

interface DraftFormProps {
  draft: { failure: string | null; isSending: boolean; send(): void };
  sendLabel: string;
  children: ReactNode;
}

/** The body of a screen built on `useDraft`. */
export function DraftForm({ draft, sendLabel, children }: DraftFormProps): ReactElement {
  return (
    <>
      <ScrollBody className="gap-4 px-4 pb-6">{children}</ScrollBody>
      <ActionBar>
        {draft.failure ? <Notice tone="danger" message={draft.failure} className="w-full" /> : null}
        <Button label={sendLabel} busy={draft.isSending} onPress={draft.send} className="grow" />
      </ActionBar>
    </>
  );
}

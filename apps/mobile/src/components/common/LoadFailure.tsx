import type { ReactElement } from "react";
import { asRequestError } from "@/hooks/requestErrors";
import { useRetry } from "@/hooks/useRetry";
import { EmptyPage } from "./EmptyPage";

/** Takes the place of content that could not be loaded, and says why. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const { status, code, message } = asRequestError(error);
  const action = { label: "Retry", onPress: useRetry(onRetry) };

  if (status === 0) {
    return (
      <EmptyPage icon="cloud-offline" tone="warning" title="Connection needed" message={message} action={action} />
    );
  }
  if (code === "locked") return <EmptyPage icon="lock-closed" tone="muted" title="Locked" message={message} />;
  if (status === 404) return <EmptyPage icon="help-circle" tone="muted" title="Not available" message={message} />;
  return <EmptyPage icon="alert-circle" tone="danger" title="Couldn’t load this" message={message} action={action} />;
}

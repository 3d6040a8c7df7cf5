import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { asRequestError } from "@/hooks/requestErrors";

interface RequestFailureProps {
  error: unknown;
  /** What to say when the server is out of reach. */
  offline: string;
}

/** Stands above an action bar, and says why its button did not work. */
export function RequestFailure({ error, offline }: RequestFailureProps): ReactElement | null {
  if (!error) return null;
  const { status, message } = asRequestError(error);
  if (status !== 0) return <Notice tone="danger" message={message} className="mx-4 my-3" />;
  return (
    <Notice tone="warning" icon="cloud-offline" title="Connection needed" message={offline} className="mx-4 my-3" />
  );
}

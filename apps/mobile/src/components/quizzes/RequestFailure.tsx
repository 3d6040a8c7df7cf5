import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { asRequestError } from "@/hooks/requestErrors";

interface RequestFailureProps {
  error: unknown;
  /** What to say when the server is out of reach. */
  offline: string;
}

/** Goes first in an action bar, and says why its button did not work. */
export function RequestFailure({ error, offline }: RequestFailureProps): ReactElement | null {
  if (!error) return null;
  const { status, message } = asRequestError(error);
  if (status !== 0) return <Notice tone="danger" message={message} className="w-full" />;
  return <Notice tone="warning" icon="cloud-offline" title="Connection needed" message={offline} className="w-full" />;
}

import { useState, type ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { asRequestError } from "@/hooks/requestErrors";
import { useIsOnline } from "@/hooks/useIsOnline";

interface RequestFailureProps {
  error: unknown;
  /** What to say when the server is out of reach. */
  offline: string;
  /** What is left to say once the device is back online, or the server has answered another request. */
  reconnected?: string;
  hasAnsweredSince?: boolean;
}

/** Goes first in an action bar, and says why its button did not work. */
export function RequestFailure({ error, ...rest }: RequestFailureProps): ReactElement | null {
  if (!error) return null;
  const { status, message } = asRequestError(error);
  return status === 0 ? <NoAnswer {...rest} /> : <Notice tone="danger" message={message} className="w-full" />;
}

function NoAnswer({ offline, reconnected, hasAnsweredSince }: Omit<RequestFailureProps, "error">): ReactElement | null {
  const isOnline = useIsOnline();
  const [wasOnline] = useState(isOnline);
  const isBack = isOnline && (!wasOnline || hasAnsweredSince);
  if (isBack) return reconnected ? <Notice message={reconnected} className="w-full" /> : null;
  return <Notice tone="warning" icon="cloud-offline" title="Connection needed" message={offline} className="w-full" />;
}

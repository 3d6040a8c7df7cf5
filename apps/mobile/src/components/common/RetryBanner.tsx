import type { ReactElement } from "react";
import { asRequestError } from "@/hooks/requestErrors";
import { useRetry } from "@/hooks/useRetry";
import { Notice } from "./Notice";

interface RetryBannerProps {
  /** A query's `error`. With none, nothing is drawn. */
  error: unknown;
  onRetry(): unknown;
  className?: string;
}

export function RetryBanner({ error, onRetry, className }: RetryBannerProps): ReactElement | null {
  const retry = useRetry(onRetry);
  if (!error) return null;
  const { status, message } = asRequestError(error);
  return (
    <Notice
      tone="warning"
      icon={status === 0 ? "cloud-offline" : undefined}
      message={status === 0 ? "Can’t reach the server." : message}
      action={{ label: "Retry", onPress: retry }}
      className={className}
    />
  );
}

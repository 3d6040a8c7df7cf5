import { useState } from "react";
import type { Loadable } from "@/components/common/QueryView";
import type { RequestError } from "@/services/api";
import { useFileLinkQuery } from "@/services/files";

const notShown: RequestError = { status: 500, code: "not_shown", message: "The preview could not be shown." };

/** An address for the PDF viewer, and a way for it to say that it failed. A retry gets a new address. */
export function usePreviewLink(pdfKey: string): Loadable<string> & { fail(): void } {
  const { data, error, isFetching, refetch } = useFileLinkQuery(pdfKey, { refetchOnFocus: false });
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = data !== undefined && data.url === failedUrl;
  return {
    data: hasFailed ? undefined : data?.url,
    error: error ?? (hasFailed ? notShown : undefined),
    isFetching,
    refetch: () => refetch().then(() => setFailedUrl(undefined)),
    fail: () => setFailedUrl(data?.url),
  };
}

import { openExternalLink } from "@/device/externalLinks";
import { serverUrl } from "@/format/serverUrl";
import { useLazyFileLinkQuery } from "@/services/files";
import { toastFailure } from "../toastFailure";

/** Hands a file to the phone's browser, which shows or saves it. */
export function useOpenSubmittedFile(): (key: string) => Promise<void> {
  const [askForLink] = useLazyFileLinkQuery();
  return (key) =>
    askForLink(key)
      .unwrap()
      .then(({ url }) => openExternalLink(serverUrl(url)))
      .catch(toastFailure);
}

import type { Certificate } from "@companion/core/contracts/certificates";
import { useState } from "react";
import { openExternalLink } from "@/device/externalLinks";
import type { PdfFilePort } from "@/device/pdfFilePort";
import { pdfFiles } from "@/device/pdfFiles";
import { useLazyFileLinkQuery } from "@/services/files";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";

type Action = keyof PdfFilePort;

export interface CertificateActions {
  busy: Action | null;
  run(action: Action): Promise<void>;
  verify(): void;
}

export function useCertificateActions({ pdfKey, courseTitle, verifyUrl }: Certificate): CertificateActions {
  const [busy, setBusy] = useState<Action | null>(null);
  const [askForLink] = useLazyFileLinkQuery();

  async function run(action: Action): Promise<void> {
    if (pdfKey === null) return;
    setBusy(action);
    // A new link each time, as the preview's may have expired.
    const link = await askForLink(pdfKey).unwrap().catch(toastFailure);
    if (link) {
      await pdfFiles[action](link, `Certificate: ${courseTitle}`).then(
        (outcome) => outcome === "saved" && toast.success("Certificate saved"),
        () => toast.error(`Couldn’t ${action} the certificate. Check your connection and storage, then try again.`),
      );
    }
    setBusy(null);
  }

  const verify = (): void => void openExternalLink(verifyUrl).catch(() => toast.error("Couldn’t open a browser."));
  return { busy, run, verify };
}

import type { PdfAction, PdfFilePort, PdfOutcome } from "./pdfFilePort";

async function fetchFile({ url, name }: Parameters<PdfAction>[0]): Promise<File> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The file was refused with status ${reply.status}.`);
  return new File([await reply.blob()], name, { type: "application/pdf" });
}

function save(file: File): PdfOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return "saved";
}

export const pdfFiles: PdfFilePort = {
  download: async (link) => save(await fetchFile(link)),

  /** A browser that cannot share files saves the PDF, for the user to send on. */
  async share(link, title) {
    const file = await fetchFile(link);
    if (!navigator.canShare?.({ files: [file] })) return save(file);
    return navigator.share({ files: [file], title }).then(
      () => "shared",
      (error: Error) => (error.name === "AbortError" ? "cancelled" : save(file)),
    );
  },
};

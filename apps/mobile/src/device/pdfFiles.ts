import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PdfAction, PdfFilePort } from "./pdfFilePort";

const mimeType = "application/pdf";

function fetchToCache({ url, name }: Parameters<PdfAction>[0]): Promise<File> {
  return File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
}

/** Null when the user backs out of the system's picker, which both platforms report as an error. */
function pickFolder(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code?.endsWith("_CANCELLED") ? null : Promise.reject(error),
  );
}

export const pdfFiles: PdfFilePort = {
  async download(link) {
    const fetched = await fetchToCache(link);
    const folder = await pickFolder();
    if (!folder) return "cancelled";
    // iOS refuses to create a file that is there already.
    const earlier = folder.list().find((entry) => entry instanceof File && entry.name === link.name) as
      File | undefined;
    (earlier ?? folder.createFile(link.name, mimeType)).write(await fetched.bytes());
    return "saved";
  },

  async share(link, title) {
    await shareAsync((await fetchToCache(link)).uri, { mimeType, UTI: "com.adobe.pdf", dialogTitle: title });
    return "shared";
  },
};

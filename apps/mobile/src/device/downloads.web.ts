import axios from "axios";
import { createStore, del, get, keys, set } from "idb-keyval";
import { DiskFull, type DownloadFolders, type DownloadPort, type LocalFile } from "./downloadPort";

/** A blob's address lasts as long as the page, so each is made once. */
const addresses = new Map<string, string>();

function localFile(folder: string, blob: Blob): LocalFile {
  const uri = addresses.get(folder) ?? URL.createObjectURL(blob);
  addresses.set(folder, uri);
  return { uri, folderUri: uri };
}

function foldersOf(userId: string): DownloadFolders {
  const blobs = createStore(`downloads/${userId}`, "files");

  return {
    async fetch(folder, link, { signal, onBytes }) {
      const { data: blob } = await axios.get<Blob>(link.url, {
        responseType: "blob",
        signal,
        onDownloadProgress: ({ loaded }) => onBytes(loaded),
      });
      if (blob.size !== link.size) throw new Error("The file arrived incomplete.");
      // The reader's code is fetched on first use, which may come with no connection.
      if (link.mime === "application/pdf") await import("./pdfjs.web");
      await set(folder, blob, blobs).catch((error: DOMException | null) =>
        Promise.reject(error?.name === "QuotaExceededError" ? new DiskFull() : error),
      );
      return localFile(folder, blob);
    },

    async locate(folder) {
      const blob = await get<Blob>(folder, blobs);
      return blob ? localFile(folder, blob) : null;
    },

    list: () => keys<string>(blobs),

    async remove(folder) {
      URL.revokeObjectURL(addresses.get(folder) ?? "");
      addresses.delete(folder);
      await del(folder, blobs);
    },
  };
}

/** A package must run on another origin, where this page's storage cannot serve it. */
export const downloadPort: DownloadPort = { lessonTypes: ["video", "pdf", "document"], foldersOf };

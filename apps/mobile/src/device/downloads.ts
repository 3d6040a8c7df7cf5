import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { blameFullDisk, requireRoomFor } from "./diskSpace";
import type { DownloadFolders, DownloadPort } from "./downloadPort";

// The stored name is ours, but iOS tells a video's format by its extension.
const fileIn = (folder: Directory, name: string): File =>
  new File(folder, `download${/\.[a-z0-9]+$/i.exec(name)?.[0] ?? ""}`);

function foldersOf(userId: string): DownloadFolders {
  const root = new Directory(Paths.document, "downloads", userId);

  return {
    async fetch(name, link, { signal, onBytes }) {
      // A package is on the disk twice while it is unpacked.
      requireRoomFor(link.package ? link.size * 2 : link.size);
      const folder = new Directory(root, name);
      folder.create({ intermediates: true, idempotent: true });
      // iCloud would back up gigabytes that can be fetched again.
      if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace("file://", ""));

      const file = await File.downloadFileAsync(link.url, fileIn(folder, link.name), {
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
      }).catch(blameFullDisk);
      if (file.size !== link.size) throw new Error("The file arrived incomplete.");
      return { uri: file.uri, folderUri: folder.uri };
    },

    async locate(name, fileName) {
      const folder = new Directory(root, name);
      return folder.exists ? { uri: fileIn(folder, fileName).uri, folderUri: folder.uri } : null;
    },

    list: async () => (root.exists ? root.list().map(({ name }) => name) : []),

    async remove(name) {
      const folder = new Directory(root, name);
      if (folder.exists) folder.delete();
    },
  };
}

export const downloadPort: DownloadPort = {
  lessonTypes: ["video", "pdf", "document", "interactive", "scorm12", "scorm2004"],
  foldersOf,
};

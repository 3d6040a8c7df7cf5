import { File, UploadType } from "expo-file-system";
import type { PostFile } from "./uploadPort";

export const postFile: PostFile = async ({ url, headers, file, signal, onPercent }) =>
  new File(file.source as string).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    headers,
    signal,
    // In the background, iOS would wait for days for a lost connection rather than fail.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onPercent(totalBytes > 0 ? (100 * bytesSent) / totalBytes : 0),
  });

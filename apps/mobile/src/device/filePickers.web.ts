import { getDocumentAsync } from "expo-document-picker";
import type { PickFiles } from "./filePickersPort";

/** A browser has one file dialog and asks no permission: the gallery is that dialog, showing only media. */
export const pickFiles: PickFiles = async (from) => {
  const type = from === "gallery" ? ["image/*", "video/*"] : "*/*";
  const { output } = await getDocumentAsync({ type, multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({ name: file.name, size: file.size, source: file }));
};

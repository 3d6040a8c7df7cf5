import { getDocumentAsync } from "expo-document-picker";
import type { PickFiles } from "./filePickersPort";

const types = { gallery: ["image/*", "video/*"], photos: "image/*", documents: "*/*" };

/** A browser has one file dialog and asks no permission: the gallery is that dialog, showing only media. */
export const pickFiles: PickFiles = async (from) => {
  const { output } = await getDocumentAsync({ type: types[from], multiple: from !== "photos", base64: false });
  return Array.from(output ?? [], (file) => ({ name: file.name, size: file.size, source: file }));
};

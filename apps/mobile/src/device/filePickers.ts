import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type MediaType,
} from "expo-image-picker";
import type { PickedFile, PickFiles } from "./filePickersPort";

async function pickFromGallery(mediaTypes: MediaType[], most: number): Promise<PickedFile[] | "denied"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    // An iPhone's own HEIC pictures do not open on every instructor's device.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ fileName, fileSize, uri }) => ({
    name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1),
    size: fileSize ?? null,
    source: uri,
  }));
}

/** The system's picker grants access to what is picked, so there is no permission to ask for. */
async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, size, uri }) => ({ name, size: size ?? null, source: uri }));
}

export const pickFiles: PickFiles = (from, most) =>
  from === "documents" ? pickDocuments() : pickFromGallery(from === "photos" ? ["images"] : ["images", "videos"], most);

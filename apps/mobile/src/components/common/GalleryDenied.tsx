import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { Notice } from "./Notice";

export function GalleryDenied(): ReactElement {
  return (
    <Notice
      tone="warning"
      message="To choose from your gallery, allow access to photos."
      action={{ label: "Open Settings", onPress: openSettings }}
    />
  );
}

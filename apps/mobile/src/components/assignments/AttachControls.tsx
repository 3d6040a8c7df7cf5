import { limits } from "@companion/core/limits";
import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf, formatBytes } from "@/format/quantities";
import type { Attaching } from "@/hooks/assignments/useAttaching";
import { Button } from "../common/Button";
import { GalleryDenied } from "../common/GalleryDenied";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";

interface AttachControlsProps {
  attaching: Attaching;
  maxFiles: number;
  disabled: boolean;
}

export function AttachControls({ attaching, maxFiles, disabled }: AttachControlsProps): ReactElement {
  const { refusals, isAccessDenied, pick } = attaching;
  const look = { variant: "soft", size: "medium", className: "grow", disabled } as const;
  return (
    <>
      {refusals.length > 0 && <Notice tone="danger" message={refusals.join("\n")} />}
      {isAccessDenied && <GalleryDenied />}
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...look}
          icon="images"
          label="Gallery"
          spokenLabel="Attach from gallery"
          onPress={() => pick("gallery")}
        />
        <Button
          {...look}
          icon="folder-open"
          label="Documents"
          spokenLabel="Attach from documents"
          onPress={() => pick("documents")}
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {`Up to ${countOf(maxFiles, "file")} of ${formatBytes(limits.uploadBytes)}${maxFiles > 1 ? " each" : ""}.`}
      </Text>
    </>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/common/Button";
import { GalleryDenied } from "@/components/common/GalleryDenied";
import { Text } from "@/components/common/Text";
import { usePhoto } from "@/hooks/profile/usePhoto";
import { useUser } from "@/hooks/useUser";

export function Portrait(): ReactElement {
  const { displayName, email, avatarUrl } = useUser();
  const { isSaving, isAccessDenied, choose, remove } = usePhoto();

  return (
    <>
      <View className="items-center">
        <Avatar name={displayName} url={avatarUrl} size="large" />
        <Text variant="hero" maxFontSizeMultiplier={1.5} className="mt-3 max-w-full text-center">
          {displayName}
        </Text>
        <Text variant="secondary" tone="muted" className="max-w-full text-center">
          {email}
        </Text>
        <View className="flex-row flex-wrap justify-center">
          <Button
            variant="plain"
            size="small"
            label={avatarUrl ? "Change photo" : "Add a photo"}
            busy={isSaving}
            onPress={choose}
          />
          {avatarUrl && (
            <Button variant="plain" size="small" label="Remove photo" disabled={isSaving} onPress={remove} />
          )}
        </View>
      </View>
      {isAccessDenied && <GalleryDenied />}
    </>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import type { ToastKind } from "@/hooks/toast";
import { shadows } from "@/theme/shadows";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const looks: Record<ToastKind, { fill: string; icon: IconName }> = {
  success: { fill: "bg-success-fill", icon: "checkmark-circle" },
  error: { fill: "bg-danger-fill", icon: "alert-circle" },
  info: { fill: "bg-primary-fill", icon: "notifications" },
};

function drawToast({ type, text1, isVisible, onPress }: ToastConfigParams<unknown>): ReactElement {
  const { fill, icon } = looks[type as ToastKind];
  // The library leaves a hidden toast mounted off screen, where a screen reader would still find it.
  return (
    <View role="status" className="w-full max-w-readable px-4">
      {isVisible && (
        <Tappable
          onPress={onPress}
          style={shadows.overlay}
          className={`min-h-12 flex-row items-center gap-3 rounded-xl px-4 py-3 ${fill}`}
        >
          <Icon name={icon} tone="on-fill" />
          <Text variant="secondaryStrong" tone="on-fill" className="flex-1">
            {text1}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const config: ToastConfig = { success: drawToast, error: drawToast, info: drawToast };

/** A toast sits under the header, so that it never covers Back. */
const HEADER_HEIGHT = 72;

export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />;
}

import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";

function show(type: ToastKind, message: string, onPress?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export const toast = {
  success: (message: string): void => show("success", message),
  error: (message: string): void => show("error", message),
  info: (message: string, onPress?: () => void): void => show("info", message, onPress),
};

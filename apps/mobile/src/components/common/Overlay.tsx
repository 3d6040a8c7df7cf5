import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "@/theme/ThemeScope";

interface OverlayProps {
  label: string;
  onClose(): void;
  /** Where the content sits. */
  className: string;
  children: ReactNode;
}

/** What a dialog and a sheet share: a darkened page that closes on a tap, on Escape and on Android's Back. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  // KeyboardAvoidingView knows nothing of a keyboard that opened before it did.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <ThemeScope className="flex-1">
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="z-10 flex-1">
          <View
            onAccessibilityEscape={onClose}
            style={{ marginTop: top + 24, marginLeft: left, marginRight: right }}
            pointerEvents="box-none"
            className={`flex-1 items-center ${className}`}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        {/* Last, so that a browser gives the first focus to the content. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
      </ThemeScope>
    </Modal>
  );
}

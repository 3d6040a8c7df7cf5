import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { moveFocus } from "@/device/moveFocus";
import { ThemeScope } from "@/theme/ThemeScope";
import { isStrayTap } from "./isStrayTap";

interface OverlayProps {
  label: string;
  onClose(): void;
  /** A `DialogPanel` or a `SheetPanel`. */
  children: ReactNode;
}

/**
 * A darkened page that closes on a tap, on Escape and on Android's Back.
 * iOS cannot present a modal while it dismisses another, so a panel that follows one takes its place in the same overlay.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  // KeyboardAvoidingView knows nothing of a keyboard that opened before it did.
  useEffect(() => Keyboard.dismiss(), []);

  const panel = useRef<View>(null);
  const [firstLabel] = useState(label);
  useEffect(() => {
    if (label !== firstLabel && panel.current) moveFocus(panel.current);
  }, [label, firstLabel]);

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
          {/* A phone would flatten this view away, and with it VoiceOver's escape gesture. */}
          <View
            collapsable={false}
            ref={panel}
            onAccessibilityEscape={onClose}
            style={{ marginTop: top + 24, marginLeft: left, marginRight: right }}
            pointerEvents="box-none"
            className="flex-1 items-center"
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        {/* Last, so that a browser gives the first focus to the content. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(press) => isStrayTap(press) || onClose()}
          className="absolute inset-0 bg-scrim"
        />
      </ThemeScope>
    </Modal>
  );
}

import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shadows } from "@/theme/shadows";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Scrolls when it is too tall. */
  children: ReactNode;
  /** Buttons that stay in view under the content. */
  actions?: ReactNode;
}

export function Sheet({ open, ...panel }: SheetPanelProps & { open: boolean }): ReactElement | null {
  if (!open) return null;
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}

export function SheetPanel({ title, onClose, children, actions }: SheetPanelProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{ ...shadows.overlay, paddingBottom: bottom + 16 }}
      className="mt-auto w-full max-w-readable shrink rounded-t-[32px] bg-page pt-3"
    >
      <View className="h-1.5 w-12 self-center rounded-full bg-border" />
      <View className="flex-row items-center py-1 pl-6 pr-3">
        <Text variant="title" heading={2} className="flex-1">
          {title}
        </Text>
        <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-6 pb-2">
        {children}
      </ScrollView>
      {actions && <View className="flex-row gap-3 px-6 pt-3">{actions}</View>}
    </View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { shadows } from "@/theme/shadows";
import { Text } from "./Text";

interface DialogPanelProps {
  title: string;
  children?: ReactNode;
  /** Medium buttons, the main one last. */
  actions: ReactNode;
}

export function DialogPanel({ title, children, actions }: DialogPanelProps): ReactElement {
  return (
    <View pointerEvents="box-none" className="w-full flex-1 items-center justify-center px-5 pb-12">
      <View
        style={shadows.overlay}
        className="w-full max-w-[340px] shrink gap-5 rounded-2xl border border-border bg-page p-6"
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
          <Text variant="title" heading={2}>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-3">{actions}</View>
      </View>
    </View>
  );
}

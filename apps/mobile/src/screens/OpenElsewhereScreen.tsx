import type { ReactElement } from "react";
import { EmptyPage } from "@/components/common/EmptyPage";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/common/Text";
import { Theme } from "@/theme/Theme";

export function OpenElsewhereScreen({ onTakeOver }: { onTakeOver(): void }): ReactElement {
  return (
    <Theme choice="system">
      <Screen>
        <Text variant="section" heading={1} className="px-4 py-5 text-center">
          Learning Companion
        </Text>
        <EmptyPage
          icon="browsers"
          title="Already open in another tab"
          message="The app works in one tab at a time. Your progress comes with you."
          action={{ label: "Use it here", onPress: onTakeOver }}
        />
      </Screen>
    </Theme>
  );
}

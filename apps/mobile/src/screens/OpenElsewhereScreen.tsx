import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { Theme } from "@/theme/Theme";

export function OpenElsewhereScreen({ onTakeOver }: { onTakeOver(): void }): ReactElement {
  return (
    <Theme choice="system">
      <Screen>
        <EmptyState
          icon="browsers"
          title="Open in another tab"
          message="Learning Companion works in one tab at a time. Your progress comes with you."
          action={{ label: "Use it here", onPress: onTakeOver }}
        />
      </Screen>
    </Theme>
  );
}

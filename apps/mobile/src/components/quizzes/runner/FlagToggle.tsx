import type { ReactElement } from "react";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";

export function FlagToggle({ flagged, onPress }: { flagged: boolean; onPress(): void }): ReactElement {
  const tone = flagged ? "warning" : "muted";
  return (
    <Tappable
      role="switch"
      aria-checked={flagged}
      aria-label="Flag for review"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 pl-3"
    >
      <Icon name={flagged ? "flag" : "flag-outline"} size={18} tone={tone} />
      <Text variant="secondaryStrong" tone={tone}>
        {flagged ? "Flagged" : "Flag"}
      </Text>
    </Tappable>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/tones";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

export const rowClass = "min-h-14 flex-row items-center gap-3 py-3";

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Greys the row, as for a locked lesson. */
  dimmed?: boolean;
  /** For an address or a code that people will want to copy. */
  selectable?: boolean;
}

export function RowContent({ title, detail, icon, tone, dimmed, selectable }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={dimmed ? "muted" : tone} />}
      <View className="flex-1">
        <Text variant="label" tone={dimmed ? "muted" : "ink"} maxFontSizeMultiplier={1.8} selectable={selectable}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted" selectable={selectable}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { rowClass, RowContent, type RowContentProps } from "./RowContent";
import { Tappable } from "./Tappable";

interface RowProps extends RowContentProps {
  onPress?(): void;
  /** Marks at the row's end. A pressable row shows a chevron without them. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable part. */
  action?: ReactNode;
  spokenLabel?: string;
}

export function Row({ onPress, trailing, action, spokenLabel, ...content }: RowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      {onPress ? (
        <Tappable aria-label={spokenLabel} onPress={onPress} className={`flex-1 ${rowClass}`}>
          <RowContent {...content} />
          {trailing ?? <Icon name="chevron-forward" size={18} tone="muted" />}
        </Tappable>
      ) : (
        <View className={`flex-1 ${rowClass}`}>
          <RowContent {...content} />
          {trailing}
        </View>
      )}
      {action}
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { rowClass, RowContent, type RowContentProps } from "./RowContent";
import { Tappable } from "./Tappable";

interface SwitchRowProps extends RowContentProps {
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is drawn: a native one inside would be a second control. */
export function SwitchRow({ on, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <Tappable role="switch" aria-checked={on} disabled={disabled} onPress={() => onChange(!on)} className={rowClass}>
      <RowContent dimmed={disabled} {...content} />
      <View className={`w-12 rounded-full p-0.5 ${on ? "items-end bg-primary-fill" : "items-start bg-input-border"}`}>
        <View className="h-6 w-6 rounded-full bg-on-fill" />
      </View>
    </Tappable>
  );
}

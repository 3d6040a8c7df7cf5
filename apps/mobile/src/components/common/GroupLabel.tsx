import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface GroupLabelProps {
  title: string;
  /** A figure at the far end: "2 / 3". */
  detail?: string;
}

/** The small uppercase label over a group of rows. */
export function GroupLabel({ title, detail }: GroupLabelProps): ReactElement {
  return (
    <View className="flex-row justify-between gap-4 pt-2">
      <Text variant="overline" tone="muted" heading={2} className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="overline" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { formatNumber } from "@/format/quantities";
import { Pill } from "./Pill";
import { Text } from "./Text";

interface SectionHeadProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHead({ title, count, action }: SectionHeadProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="section" heading={2} className="shrink">
        {title}
      </Text>
      {count !== undefined && <Pill label={formatNumber(count)} tone="primary" />}
      <View className="flex-1" />
      {action}
    </View>
  );
}

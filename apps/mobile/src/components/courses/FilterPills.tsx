import type { Filter } from "@companion/core/courses/list/filters";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { filterWords } from "@/format/courses/choiceWords";

interface FilterPillsProps {
  chosen: readonly Filter[];
  onRemove(filter: Filter): void;
}

export function FilterPills({ chosen, onRemove }: FilterPillsProps): ReactElement | null {
  if (chosen.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 pt-1.5">
      {chosen.map((filter) => (
        <Tappable
          key={filter}
          aria-label={`Remove filter: ${filterWords[filter]}`}
          onPress={() => onRemove(filter)}
          className="min-h-11 max-w-full justify-center"
        >
          <View className="flex-row items-center gap-1 rounded-full bg-primary-tint py-1.5 pl-3 pr-2">
            <Text variant="secondaryStrong" tone="primary" className="shrink">
              {filterWords[filter]}
            </Text>
            <Icon name="close" size={16} tone="primary" />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

import type { Filter } from "@companion/core/courses/list/filters";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { GroupLabel } from "@/components/common/GroupLabel";
import { Icon, type IconName } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { filterWords } from "@/format/courses/choiceWords";
import { countOf } from "@/format/quantities";

const groups: Record<string, Filter[]> = {
  "Due date": ["overdue", "due_soon"],
  Enrollment: ["assigned", "self_enrolled"],
  More: ["starred", "in_path", "certificate", "offline"],
};

const icons: Record<Filter, IconName> = {
  overdue: "alert-circle-outline",
  due_soon: "time-outline",
  assigned: "briefcase-outline",
  self_enrolled: "person-outline",
  in_path: "trail-sign-outline",
  certificate: "ribbon-outline",
  starred: "star-outline",
  offline: "arrow-down-circle-outline",
};

interface FilterSheetProps {
  chosen: readonly Filter[];
  /** How many courses the list behind the sheet now shows. */
  matching: number;
  onToggle(filter: Filter): void;
  onClear(): void;
  onClose(): void;
}

export function FilterSheet({ chosen, matching, onToggle, onClear, onClose }: FilterSheetProps): ReactElement {
  const actions = (
    <>
      <Button variant="outlined" label="Clear" disabled={chosen.length === 0} onPress={onClear} />
      <Button label={`Show ${countOf(matching, "course")}`} onPress={onClose} className="flex-1" />
    </>
  );

  return (
    <Sheet open title="Filters" onClose={onClose} actions={actions}>
      {Object.entries(groups).map(([title, filters]) => (
        <View key={title} className="gap-2">
          <GroupLabel title={title} />
          <View className="flex-row flex-wrap gap-2">
            {filters.map((filter) => {
              const isOn = chosen.includes(filter);
              const look = isOn ? "border-primary bg-primary-tint" : "border-border";
              return (
                <Tappable
                  key={filter}
                  role="checkbox"
                  aria-checked={isOn}
                  aria-label={filterWords[filter]}
                  onPress={() => onToggle(filter)}
                  className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-2xl border px-3.5 ${look}`}
                >
                  <Icon name={isOn ? "checkmark" : icons[filter]} size={18} tone={isOn ? "primary" : "muted"} />
                  <Text variant="secondaryStrong" tone={isOn ? "primary" : "ink"} className="shrink">
                    {filterWords[filter]}
                  </Text>
                </Tappable>
              );
            })}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

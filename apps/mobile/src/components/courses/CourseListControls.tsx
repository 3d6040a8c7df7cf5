import { chips } from "@companion/core/courses/list/browse";
import type { Filter } from "@companion/core/courses/list/filters";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChipRow } from "@/components/common/ChipRow";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { SearchField } from "@/components/common/SearchField";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { chipWords, sortWords } from "@/format/courses/choiceWords";
import { countOf, formatNumber } from "@/format/quantities";
import { useCourseChoices, type MyCourses } from "@/hooks/courses/useMyCourses";
import { FilterPills } from "./FilterPills";
import { FilterSheet } from "./FilterSheet";
import { SortSheet } from "./SortSheet";

const otherLayout = {
  cards: { layout: "rows", icon: "list-outline", label: "Show as compact rows" },
  rows: { layout: "cards", icon: "grid-outline", label: "Show as cards" },
} as const;

/** Search, filters, chips, sort and layout. They scroll with the list, which leaves it room at any text size. */
export function CourseListControls({ list }: { list: MyCourses }): ReactElement {
  const { shown, counts, overdue } = list;
  const { choices, choose } = useCourseChoices();
  const { chip, query, filters, sort } = choices;
  const { layout, ...layoutButton } = otherLayout[choices.layout];
  const [sheet, setSheet] = useState<"filters" | "sort" | null>(null);
  const close = (): void => setSheet(null);
  const toggle = (filter: Filter): void =>
    choose({ filters: filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter] });

  return (
    <View>
      <View className="flex-row items-center gap-3 pb-3">
        <SearchField
          label="Search courses"
          value={query}
          onChangeText={(typed) => choose({ query: typed })}
          className="flex-1"
        />
        <IconButton variant="soft" icon="options-outline" label="Filters" onPress={() => setSheet("filters")} />
      </View>
      <ChipRow
        label="Status"
        chips={chips.map((value) => ({ value, label: chipWords[value], count: counts[value] }))}
        chosen={chip}
        onChoose={(chosen) => choose({ chip: chosen })}
      />
      <FilterPills chosen={filters} onRemove={toggle} />
      <View className="flex-row items-center gap-1">
        <Text variant="caption" tone="muted" aria-live="polite" className="flex-1 py-2">
          {countOf(shown.length, "course")}
          {overdue > 0 && " · "}
          {overdue > 0 && <Text variant="captionStrong" tone="danger">{`${formatNumber(overdue)}\u00a0overdue`}</Text>}
        </Text>
        <Tappable
          aria-label={`Sort by: ${sortWords[sort].name}`}
          onPress={() => setSheet("sort")}
          className="min-h-11 flex-row items-center gap-1 pl-2"
        >
          <Icon name="swap-vertical" size={16} tone="muted" />
          <Text variant="captionStrong" tone="muted">
            {sortWords[sort].name}
          </Text>
        </Tappable>
        <IconButton variant="plain" {...layoutButton} onPress={() => choose({ layout })} className="-mr-2" />
      </View>
      {sheet === "filters" && (
        <FilterSheet
          chosen={filters}
          matching={shown.length}
          onToggle={toggle}
          onClear={() => choose({ filters: [] })}
          onClose={close}
        />
      )}
      {sheet === "sort" && <SortSheet chosen={sort} onChoose={(chosen) => choose({ sort: chosen })} onClose={close} />}
    </View>
  );
}

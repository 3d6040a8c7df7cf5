import { sorts, type Sort } from "@companion/core/courses/list/sorts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { rowClass, RowContent } from "@/components/common/RowContent";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { sortWords } from "@/format/courses/choiceWords";

interface SortSheetProps {
  chosen: Sort;
  onChoose(sort: Sort): void;
  onClose(): void;
}

export function SortSheet({ chosen, onChoose, onClose }: SortSheetProps): ReactElement {
  return (
    <Sheet open title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {sorts.map((sort) => {
          const isChosen = sort === chosen;
          const choose = (): void => {
            onChoose(sort);
            onClose();
          };
          return (
            <Tappable key={sort} role="radio" aria-checked={isChosen} onPress={choose} className={rowClass}>
              <RowContent title={sortWords[sort].name} detail={sortWords[sort].order} />
              <Icon
                name={isChosen ? "radio-button-on" : "radio-button-off"}
                size={22}
                tone={isChosen ? "primary" : "muted"}
              />
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
}

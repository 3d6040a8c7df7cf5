import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { completenessWords, type PageMark } from "./pageMarks";

const looks = {
  answered: { fill: "bg-primary-fill", edge: "border-primary-fill", tone: "on-fill" },
  partly: { fill: "bg-primary-tint", edge: "border-dashed border-primary", tone: "primary" },
  unanswered: { fill: "", edge: "border-input-border", tone: "ink" },
} as const;

interface PageTileProps extends PageMark {
  isCurrent: boolean;
  onPick(page: number): void;
}

export function PageTile({ page, completeness, flagged, isCurrent, onPick }: PageTileProps): ReactElement {
  const { fill, edge, tone } = looks[completeness];
  const said = [`Question ${page + 1}`, completenessWords[completeness], flagged && "flagged", isCurrent && "current"];
  const border = isCurrent ? "border-[3px] border-ink" : `border ${edge}`;
  return (
    <Tappable
      aria-label={said.filter(Boolean).join(", ")}
      onPress={() => onPick(page)}
      className={`mx-[1.5%] h-12 w-[16.9%] min-w-11 items-center justify-center rounded-xl ${fill} ${border}`}
    >
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
        {page + 1}
      </Text>
      {flagged && (
        <View className="absolute -right-1.5 -top-1.5 rounded-full bg-warning-tint p-1">
          <Icon name="flag" size={12} tone="warning" />
        </View>
      )}
    </Tappable>
  );
}

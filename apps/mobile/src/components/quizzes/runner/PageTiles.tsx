import type { ReactElement } from "react";
import { View } from "react-native";
import { useHasPainted } from "@/hooks/useHasPainted";
import { Icon } from "../../common/Icon";
import { Tappable } from "../../common/Tappable";
import { Text } from "../../common/Text";
import type { PageMark } from "./pageMarks";

const TILES_ON_A_SCREEN = 72;

const looks = {
  answered: { box: "border-primary-fill bg-primary-fill", tone: "on-fill", words: "answered" },
  partly: { box: "border-dashed border-primary bg-primary-tint", tone: "primary", words: "partly answered" },
  unanswered: { box: "border-input-border", tone: "ink", words: "unanswered" },
} as const;

interface PageTilesProps {
  marks: PageMark[];
  current?: number;
  onPick(page: number): void;
  /** Tells how far down the current question's tile lies. */
  onCurrentPlaced?(top: number): void;
}

export function PageTiles({ marks, current, onPick, onCurrentPlaced }: PageTilesProps): ReactElement {
  const drawn = useHasPainted() ? marks : marks.slice(0, TILES_ON_A_SCREEN);
  return (
    <View className="flex-row flex-wrap gap-2.5 pt-1.5">
      {drawn.map(({ page, completeness, flagged }) => {
        const { box, tone, words } = looks[completeness];
        return (
          <Tappable
            key={page}
            aria-label={`Question ${page + 1}, ${words}${flagged ? ", flagged" : ""}${page === current ? ", current" : ""}`}
            onPress={() => onPick(page)}
            onLayout={page === current ? ({ nativeEvent }) => onCurrentPlaced?.(nativeEvent.layout.y) : undefined}
            className={`min-h-12 min-w-12 items-center justify-center rounded-xl px-1 ${page === current ? "border-[3px]" : "border"} ${box}`}
          >
            <Text variant="label" tone={tone} className={page === current ? "underline" : ""}>
              {page + 1}
            </Text>
            {flagged && (
              <View className="absolute -right-1.5 -top-1.5 rounded-full bg-warning-tint p-1">
                <Icon name="flag" size={12} tone="warning" />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

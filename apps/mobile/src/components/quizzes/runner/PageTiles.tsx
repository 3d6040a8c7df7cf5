import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChipRow } from "@/components/common/ChipRow";
import type { PageMark } from "./pageMarks";
import { PageTile } from "./PageTile";

/** Five rows of five fit the smallest phone. */
const TILES_AT_ONCE = 25;

interface PageTilesProps {
  marks: PageMark[];
  current?: number;
  onPick(page: number): void;
}

/** A tile for each question. A long quiz shows one range of them at a time, beginning with the current question's. */
export function PageTiles({ marks, current, onPick }: PageTilesProps): ReactElement {
  const ranges = rangesOf(marks);
  const [chosen, setChosen] = useState(() =>
    Math.max(
      0,
      ranges.findIndex((range) => range.some(({ page }) => page === current)),
    ),
  );
  const chips = ranges.map((range, value) => ({ value, label: rangeWords(range) }));

  return (
    <>
      {ranges.length > 1 && <ChipRow label="Questions to show" chips={chips} chosen={chosen} onChoose={setChosen} />}
      {/* A short last range keeps the full height, so that the chips stay under the thumb. */}
      <View className={`flex-row flex-wrap gap-y-2.5 pt-1.5 ${ranges.length > 1 ? "min-h-72" : ""}`}>
        {ranges[chosen]?.map((mark, place) => (
          <PageTile key={place} {...mark} isCurrent={mark.page === current} onPick={onPick} />
        ))}
      </View>
    </>
  );
}

function rangesOf(marks: PageMark[]): PageMark[][] {
  const length = Math.ceil(marks.length / TILES_AT_ONCE);
  return Array.from({ length }, (_, index) => marks.slice(index * TILES_AT_ONCE, (index + 1) * TILES_AT_ONCE));
}

/** "26–50", or "51" for a range of one. */
function rangeWords(range: PageMark[]): string {
  const numbers = range.map(({ page }) => page + 1);
  return [...new Set([numbers[0], numbers.at(-1)])].join("–");
}

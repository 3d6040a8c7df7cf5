import { useRef, type ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Button } from "../../common/Button";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";
import type { PageMark } from "./pageMarks";
import { PageTiles } from "./PageTiles";

interface OverviewProps {
  marks: PageMark[];
  page: number;
  onPick(page: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function Overview({ marks, page, onPick, onSubmit, onClose }: OverviewProps): ReactElement {
  const answered = marks.filter(({ completeness }) => completeness === "answered").length;
  const flagged = marks.filter((mark) => mark.flagged).length;
  const tiles = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height / 2;
  const centreOn = (top: number): void =>
    tiles.current?.scrollTo({ y: Math.max(0, top - maxHeight / 2), animated: false });
  return (
    <Sheet
      open
      title="All questions"
      onClose={onClose}
      actions={<Button className="flex-1" label="Submit quiz" onPress={onSubmit} />}
    >
      <Text variant="secondary" tone="muted">
        {answered} of {marks.length} answered{flagged > 0 && ` · ${flagged} flagged`}
      </Text>
      <ScrollView
        ref={tiles}
        nestedScrollEnabled
        style={{ maxHeight }}
        className="-mx-6"
        contentContainerClassName="px-6"
      >
        <PageTiles marks={marks} current={page} onPick={onPick} onCurrentPlaced={centreOn} />
      </ScrollView>
    </Sheet>
  );
}

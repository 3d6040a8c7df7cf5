import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { factLine } from "@/format/factLine";
import { tallyWords, type PageMark } from "./pageMarks";
import { PageTiles } from "./PageTiles";

interface OverviewProps {
  marks: PageMark[];
  page: number;
  onPick(page: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function Overview({ marks, page, onPick, onSubmit, onClose }: OverviewProps): ReactElement {
  return (
    <Sheet
      open
      title="All questions"
      onClose={onClose}
      actions={<Button className="flex-1" label="Submit quiz" onPress={onSubmit} />}
    >
      <Text variant="secondary" tone="muted">
        {factLine(tallyWords(marks, ["answered", "partly", "unanswered"]))}
      </Text>
      <PageTiles marks={marks} current={page} onPick={onPick} />
    </Sheet>
  );
}

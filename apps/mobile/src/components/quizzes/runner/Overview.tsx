import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { SheetPanel } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { factLine } from "@/format/factLine";
import { tallyWords, type PageMark } from "./pageMarks";
import { PageTiles } from "./PageTiles";

interface OverviewProps {
  title: string;
  marks: PageMark[];
  page: number;
  onPick(page: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function Overview({ title, marks, page, onPick, onSubmit, onClose }: OverviewProps): ReactElement {
  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      actions={<Button className="flex-1" label="Submit quiz" onPress={onSubmit} />}
    >
      <Text variant="secondary" tone="muted">
        {factLine(tallyWords(marks, ["answered", "partly", "unanswered"]))}
      </Text>
      <PageTiles marks={marks} current={page} onPick={onPick} />
    </SheetPanel>
  );
}

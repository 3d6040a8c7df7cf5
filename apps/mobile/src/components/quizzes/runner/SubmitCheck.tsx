import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { DialogPanel } from "@/components/common/DialogPanel";
import { Text } from "@/components/common/Text";
import { factLine } from "@/format/factLine";
import { needsALook, tallyWords, type PageMark } from "./pageMarks";
import { PageTiles } from "./PageTiles";

interface SubmitCheckProps {
  title: string;
  marks: PageMark[];
  onPick(page: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function SubmitCheck({ title, marks, onPick, onSubmit, onClose }: SubmitCheckProps): ReactElement {
  return (
    <DialogPanel
      title={title}
      actions={
        <>
          <Button size="medium" variant="outlined" className="grow" label="Keep going" onPress={onClose} />
          <Button size="medium" className="grow" label="Submit anyway" onPress={onSubmit} />
        </>
      }
    >
      <Text tone="muted">You can’t change your answers afterwards.</Text>
      <Text variant="secondaryStrong" heading={3} className="pt-2">
        {factLine(tallyWords(marks, ["unanswered", "partly"]))}
      </Text>
      <PageTiles marks={marks.filter(needsALook)} onPick={onPick} />
    </DialogPanel>
  );
}

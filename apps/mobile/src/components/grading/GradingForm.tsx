import type { GradingItem } from "@companion/core/contracts/grading";
import type { ReactElement } from "react";
import { DraftForm } from "@/components/common/DraftForm";
import { GroupLabel } from "@/components/common/GroupLabel";
import { TextField } from "@/components/common/TextField";
import { formatNumber } from "@/format/quantities";
import { useGradeDraft } from "@/hooks/grading/useGradeDraft";
import { useOpenSubmittedFile } from "@/hooks/grading/useOpenSubmittedFile";
import { QueueCard } from "./QueueCard";
import { SubmittedWork } from "./SubmittedWork";

export function GradingForm({ item, onReload }: { item: GradingItem; onReload(): unknown }): ReactElement {
  const draft = useGradeDraft(item, onReload);
  const openFile = useOpenSubmittedFile();
  return (
    <DraftForm draft={draft} sendLabel={item.score === null ? "Save and next" : "Correct the grade"}>
      <QueueCard row={item} />
      <SubmittedWork item={item} onOpenFile={openFile} />
      <GroupLabel title={item.graderName ? `Graded by ${item.graderName}` : "Grade"} />
      <TextField label={`Score out of ${formatNumber(item.maxScore)}`} inputMode="decimal" {...draft.field("score")} />
      <TextField label="Feedback" multiline {...draft.field("feedback")} />
    </DraftForm>
  );
}

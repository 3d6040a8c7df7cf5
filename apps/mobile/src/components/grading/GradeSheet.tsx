import type { GradingItem } from "@companion/core/contracts/grading";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { formatNumber } from "@/format/quantities";
import { useGradeForm } from "@/hooks/grading/useGradeForm";
import { useOpenSubmittedFile } from "@/hooks/grading/useOpenSubmittedFile";
import { useConfirm } from "@/hooks/useConfirm";
import { ActionBar } from "../common/ActionBar";
import { Button } from "../common/Button";
import { GroupLabel } from "../common/GroupLabel";
import { ScrollBody } from "../common/ScrollBody";
import { TextField } from "../common/TextField";
import { RequestFailure } from "../quizzes/RequestFailure";
import { QueueCard } from "./QueueCard";
import { SubmittedWork } from "./SubmittedWork";

interface GradeSheetProps {
  item: GradingItem;
  onReload(): unknown;
  /** With the next item to grade; null after a correction, or when none waits. */
  onSaved(nextId: string | null): void;
}

export function GradeSheet({ item, onReload, onSaved }: GradeSheetProps): ReactElement {
  const form = useGradeForm(item, onReload);
  const openFile = useOpenSubmittedFile();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isCorrection = item.score !== null;

  usePreventRemove(form.hasUnsaved, async ({ data }) => {
    const question = {
      title: "Discard this grade?",
      confirmLabel: "Discard",
      cancelLabel: "Keep grading",
      destructive: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  const goOn = useEffectEvent((nextId: string | null) => onSaved(isCorrection ? null : nextId));
  useEffect(() => {
    if (form.saved) goOn(form.saved.nextId);
  }, [form.saved]);

  // Under a long essay, a fault in the form would be out of sight.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (form.faults.score || form.faults.feedback) page.current?.scrollToEnd({ animated: false });
  }, [form.faults]);

  return (
    <>
      <ScrollBody ref={page}>
        <QueueCard row={item} />
        <SubmittedWork item={item} onOpenFile={openFile} />
        <GroupLabel title={item.graderName ? `Graded by ${item.graderName}` : "Grade"} />
        <TextField
          label={`Score out of ${formatNumber(item.maxScore)}`}
          inputMode="decimal"
          value={form.score}
          error={form.faults.score}
          onChangeText={(text) => form.change("score", text)}
        />
        <TextField
          label="Feedback"
          multiline
          value={form.feedback}
          error={form.faults.feedback}
          onChangeText={(text) => form.change("feedback", text)}
        />
      </ScrollBody>
      <RequestFailure error={form.error} offline="The grade is not saved yet. Save again once you are connected." />
      <ActionBar>
        <Button
          className="flex-1"
          label={isCorrection ? "Correct the grade" : "Save and next"}
          busy={form.isSaving}
          onPress={form.save}
        />
      </ActionBar>
    </>
  );
}

import type { GradingItem } from "@companion/core/contracts/grading";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { View, type ScrollView } from "react-native";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { GroupLabel } from "@/components/common/GroupLabel";
import { ScrollBody } from "@/components/common/ScrollBody";
import { TextField } from "@/components/common/TextField";
import { RequestFailure } from "@/components/quizzes/RequestFailure";
import { formatNumber } from "@/format/quantities";
import { useGradeForm } from "@/hooks/grading/useGradeForm";
import { useOpenSubmittedFile } from "@/hooks/grading/useOpenSubmittedFile";
import { useConfirm } from "@/hooks/useConfirm";
import { QueueCard } from "./QueueCard";
import { SubmittedWork } from "./SubmittedWork";

interface GradingFormProps {
  item: GradingItem;
  onReload(): unknown;
  /** With the next item to grade; null after a correction, or when none waits. */
  onSaved(nextId: string | null): void;
}

export function GradingForm({ item, onReload, onSaved }: GradingFormProps): ReactElement {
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

  // Under a long essay, or with the keyboard open, the field at fault would be out of sight.
  const page = useRef<ScrollView>(null);
  const scoreTop = useRef(0);
  async function save(): Promise<void> {
    const faults = await form.save();
    if (faults.score) page.current?.scrollTo({ y: scoreTop.current, animated: false });
    else if (faults.feedback) page.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollBody ref={page}>
        <QueueCard row={item} />
        <SubmittedWork item={item} onOpenFile={openFile} />
        <GroupLabel title={item.graderName ? `Graded by ${item.graderName}` : "Grade"} />
        <View onLayout={({ nativeEvent }) => (scoreTop.current = nativeEvent.layout.y)}>
          <TextField
            label={`Score out of ${formatNumber(item.maxScore)}`}
            inputMode="decimal"
            value={form.score}
            error={form.faults.score}
            onChangeText={(text) => form.change("score", text)}
          />
        </View>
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
          onPress={save}
        />
      </ActionBar>
    </>
  );
}

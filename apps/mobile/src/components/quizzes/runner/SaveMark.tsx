import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Icon, type IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useSaveState, type SaveState } from "@/hooks/quizzes/useSaveState";
import type { Tone } from "@/theme/tones";

const marks: Record<SaveState, { icon: IconName; tone: Tone; text: string }> = {
  untouched: { icon: "cloud-outline", tone: "muted", text: "Answers save as you go" },
  saving: { icon: "cloud-upload-outline", tone: "muted", text: "Saving…" },
  saved: { icon: "cloud-done-outline", tone: "muted", text: "Saved" },
  disconnected: {
    icon: "cloud-offline-outline",
    tone: "warning",
    text: "Connection needed. Your answers are kept here.",
  },
  refused: { icon: "alert-circle-outline", tone: "danger", text: "Not saved." },
};

/** It follows the saves by itself, so that they redraw nothing else. Only trouble is said aloud. */
export function SaveMark({ attemptId }: { attemptId: string }): ReactElement {
  const { state, refusal } = useSaveState(attemptId);
  const { icon, tone, text } = marks[state];
  const message = refusal ? `${text} ${refusal}` : text;
  const isTrouble = tone !== "muted";
  useEffect(() => {
    if (isTrouble) AccessibilityInfo.announceForAccessibility(message);
  }, [isTrouble, message]);

  return (
    <View role={isTrouble ? "alert" : undefined} className="-my-1 w-full flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
}

import type { Choice } from "@companion/core/contracts/quizzes";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { QuestionPicture } from "../QuestionPicture";

interface OptionRowProps {
  role: "radio" | "checkbox";
  option: Choice;
  letter?: string;
  picked: boolean;
  onPress(optionId: string): void;
}

export const OptionRow = memo(function OptionRow({
  role,
  option,
  letter,
  picked,
  onPress,
}: OptionRowProps): ReactElement {
  const label = letter ? `${letter}. ${option.text}` : option.text;
  const shape = role === "radio" ? "rounded-full" : "rounded-md";
  const tick =
    role === "radio" ? (
      <View className="h-2 w-2 rounded-full bg-on-fill" />
    ) : (
      <Icon name="checkmark" size={18} tone="on-fill" />
    );
  return (
    <Tappable
      role={role}
      aria-checked={picked}
      aria-label={label}
      onPress={() => onPress(option.id)}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border px-4 py-4 ${picked ? "border-primary bg-primary-tint" : "border-border bg-card"}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center border ${shape} ${picked ? "border-primary-fill bg-primary-fill" : "border-input-border"}`}
      >
        {picked && tick}
      </View>
      <View className="flex-1 gap-2">
        <QuestionPicture path={option.imageUrl} place="option" />
        <Text>{label}</Text>
      </View>
    </Tappable>
  );
});

import type { Choice } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OptionRow } from "./OptionRow";

interface OptionListProps {
  role: "radio" | "checkbox";
  options: Choice[];
  /** Given where an option names others by letter. */
  letters?: string[] | null;
  pickedIds: string[];
  onPress(optionId: string): void;
}

export function OptionList({ role, options, letters, pickedIds, onPress }: OptionListProps): ReactElement {
  return (
    <View role={role === "radio" ? "radiogroup" : "group"} aria-label="Options" className="gap-3">
      {options.map((option, place) => (
        <OptionRow
          key={place}
          role={role}
          option={option}
          letter={letters?.[place]}
          picked={pickedIds.includes(option.id)}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { asList, type AnswerProps } from "./answerProps";
import { OptionRow } from "./OptionRow";

export function PickSeveral({ question, value, onChange }: AnswerProps<"multiple">): ReactElement {
  const picks = asList(value);
  const toggled = (id: string): string[] => (picks.includes(id) ? picks.filter((pick) => pick !== id) : [...picks, id]);
  return (
    <View role="group" aria-label="Options" className="gap-3">
      {question.options.map((option) => (
        <OptionRow
          key={option.id}
          role="checkbox"
          option={option}
          picked={picks.includes(option.id)}
          onPress={() => onChange(toggled(option.id))}
        />
      ))}
    </View>
  );
}

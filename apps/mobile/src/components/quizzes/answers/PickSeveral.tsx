import { optionLetters } from "@companion/core/quizzes/optionLetters";
import type { ReactElement } from "react";
import { View } from "react-native";
import { asList, type AnswerProps } from "./answerProps";
import { OptionRow } from "./OptionRow";

export function PickSeveral({ question, value, onChange }: AnswerProps<"multiple">): ReactElement {
  const picks = asList(value);
  const toggled = (id: string): string[] => (picks.includes(id) ? picks.filter((pick) => pick !== id) : [...picks, id]);
  const letters = optionLetters(question.options);
  return (
    <View role="group" aria-label="Options" className="gap-3">
      {question.options.map((option, place) => (
        <OptionRow
          key={option.id}
          role="checkbox"
          option={option}
          letter={letters?.[place]}
          picked={picks.includes(option.id)}
          onPress={() => onChange(toggled(option.id))}
        />
      ))}
    </View>
  );
}

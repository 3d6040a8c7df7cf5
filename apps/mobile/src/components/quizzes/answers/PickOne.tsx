import type { Choice } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { AnswerProps } from "./answerProps";
import { OptionRow } from "./OptionRow";

interface PickOneProps extends Pick<AnswerProps<"single">, "value"> {
  question: { options: Choice[] };
  onChange(optionId: string): void;
}

export function PickOne({ question, value, onChange }: PickOneProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Options" className="gap-3">
      {question.options.map((option) => (
        <OptionRow
          key={option.id}
          role="radio"
          option={option}
          picked={value === option.id}
          onPress={() => onChange(option.id)}
        />
      ))}
    </View>
  );
}

import type { Choice } from "@companion/core/contracts/quizzes";
import { optionLetters } from "@companion/core/quizzes/optionLetters";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { AnswerProps } from "./answerProps";
import { OptionRow } from "./OptionRow";

interface PickOneProps extends Pick<AnswerProps<"single">, "value"> {
  question: { options: Choice[] };
  /** For a list that is always shuffled, where no letter could mean anything. */
  unlettered?: boolean;
  onChange(optionId: string): void;
}

export function PickOne({ question, unlettered, value, onChange }: PickOneProps): ReactElement {
  const letters = unlettered ? null : optionLetters(question.options);
  return (
    <View role="radiogroup" aria-label="Options" className="gap-3">
      {question.options.map((option, place) => (
        <OptionRow
          key={option.id}
          role="radio"
          option={option}
          letter={letters?.[place]}
          picked={value === option.id}
          onPress={() => onChange(option.id)}
        />
      ))}
    </View>
  );
}

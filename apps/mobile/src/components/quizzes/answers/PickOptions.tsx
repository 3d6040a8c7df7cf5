import type { Choice, QuestionType } from "@companion/core/contracts/quizzes";
import { optionLetters } from "@companion/core/quizzes/optionLetters";
import type { ReactElement } from "react";
import { asList, asText, type AnswerProps } from "./answerProps";
import { OptionList } from "./OptionList";

interface PickOptionsProps extends Omit<AnswerProps<QuestionType>, "question"> {
  question: { type: QuestionType; options: Choice[] };
}

export function PickOptions({ question, value, onChange }: PickOptionsProps): ReactElement {
  const { type, options } = question;
  const picks = asList(value);
  const toggle = (id: string): void =>
    onChange(picks.includes(id) ? picks.filter((pick) => pick !== id) : [...picks, id]);
  const list = { options, letters: optionLetters(options) };

  if (type === "multiple") return <OptionList {...list} role="checkbox" pickedIds={picks} onPress={toggle} />;
  return <OptionList {...list} role="radio" pickedIds={[asText(value)]} onPress={onChange} />;
}

import { limits } from "@companion/core/limits";
import type { ReactElement } from "react";
import { TextField } from "@/components/common/TextField";
import { formatNumber } from "@/format/quantities";
import { asText, type AnswerProps } from "./answerProps";

export function Essay({ question, value, onChange }: AnswerProps<"essay">): ReactElement {
  const text = asText(value);
  return (
    <TextField
      key={question.id}
      label="Your answer"
      multiline
      numberOfLines={8}
      value={text}
      onChangeText={onChange}
      maxLength={limits.essayCharacters}
      hint={`${formatNumber(text.length)} of ${formatNumber(limits.essayCharacters)} characters`}
    />
  );
}

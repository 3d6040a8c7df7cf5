import { limits } from "@companion/core/limits";
import type { ReactElement } from "react";
import { formatNumber } from "@/format/quantities";
import { TextField } from "../../common/TextField";
import { asText, type AnswerProps } from "./answerProps";

export function Essay({ value, onChange }: AnswerProps<"essay">): ReactElement {
  const text = asText(value);
  return (
    <TextField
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

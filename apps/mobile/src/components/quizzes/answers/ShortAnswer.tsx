import { limits } from "@companion/core/limits";
import type { ReactElement } from "react";
import { TextField } from "@/components/common/TextField";
import { asText, type AnswerProps } from "./answerProps";

export function ShortAnswer({ question, value, onChange }: AnswerProps<"short_answer">): ReactElement {
  const text = asText(value);
  const limit = limits.shortAnswerCharacters;
  return (
    <TextField
      key={question.id}
      label="Your answer"
      value={text}
      onChangeText={onChange}
      maxLength={limit}
      hint={text.length >= limit ? `The limit is ${limit} characters.` : "Capital letters don’t matter. Spelling does."}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

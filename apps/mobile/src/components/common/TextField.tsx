import { useId, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColors } from "@/theme/useColors";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** A control inside the field's frame, at its end. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, action, className = "", onFocus, onBlur, ...input } = props;
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  const soundBorder = isFocused ? "border-primary" : "border-input-border";
  const frame = input.readOnly ? "border-border bg-surface" : `bg-card ${error ? "border-danger" : soundBorder}`;
  const described = note ? { "aria-describedby": noteId, "aria-invalid": Boolean(error), accessibilityHint: note } : {};

  return (
    <View className={`gap-2 ${className}`}>
      <Text variant="secondaryStrong" aria-hidden>
        {label}
      </Text>
      <View className={`flex-row items-center rounded-xl border pr-1 ${frame}`}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColors().muted}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...described}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-4 py-3 text-[16px] text-ink ${input.multiline ? "max-h-60 min-h-32 leading-6" : "min-h-14"}`}
        />
        {action}
      </View>
      {note ? (
        <Text id={noteId} role={error ? "alert" : undefined} variant="secondary" tone={error ? "danger" : "muted"}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

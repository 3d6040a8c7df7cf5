import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useColors } from "@/theme/useColors";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  /** Both the placeholder and what a screen reader says: "Search courses". */
  label: string;
  value: string;
  onChangeText(text: string): void;
  className?: string;
}

export function SearchField({ label, value, onChangeText, className = "" }: SearchFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const border = isFocused ? "border-primary" : "border-border";

  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border bg-card pl-4 pr-1 ${border} ${className}`}
    >
      <Icon name="search-outline" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 self-stretch text-[16px] text-ink"
      />
      {value !== "" && (
        <IconButton variant="plain" icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

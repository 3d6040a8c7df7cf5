import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

export interface TappableProps extends Omit<PressableProps, "onPress" | "role"> {
  role?: "button" | "link" | "checkbox" | "radio" | "switch" | "tab";
  onPress(): void;
}

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** The base of every control: it has a role, dims when pressed and answers to the keyboard. */
export function Tappable({ role = "button", onPress, className = "", ...rest }: TappableProps): ReactElement {
  // react-native-web gives the space bar to buttons alone, and leaves Enter on a link to an href that ours lack.
  const extraKey = { button: null, link: "Enter", checkbox: " ", radio: " ", switch: " ", tab: " " }[role];
  const keyboard = extraKey && {
    onKeyDown(event: KeyPress): void {
      if (event.key !== extraKey || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...keyboard}
      {...rest}
      role={role}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    />
  );
}

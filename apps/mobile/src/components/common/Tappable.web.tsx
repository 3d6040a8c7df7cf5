import type { KeyboardEvent, ReactElement } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { isStrayTap } from "./isStrayTap";
import type { TappableProps } from "./tappableProps";

/** The keys that press each role. A button is a real one, and the browser presses it. */
const keys: Record<NonNullable<TappableProps["role"]>, string[]> = {
  button: [],
  link: ["Enter"],
  checkbox: ["Enter", " "],
  radio: ["Enter", " "],
  switch: ["Enter", " "],
  tab: ["Enter", " "],
};

/** Not a Pressable, which draws itself again at each hover, focus and touch: here the stylesheet shows those. */
export function Tappable({ role = "button", onPress, disabled, className = "", ...rest }: TappableProps): ReactElement {
  function onClick(event: GestureResponderEvent): void {
    event.stopPropagation();
    if (!isStrayTap(event, rest["aria-label"])) onPress();
  }
  function onKeyDown(event: KeyboardEvent): void {
    if (!keys[role].includes(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onPress();
  }

  const whenEnabled: object | undefined = disabled ? undefined : { onClick, onKeyDown };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...rest}
      {...whenEnabled}
      role={role}
      aria-disabled={disabled}
      className={`${disabled ? "" : "tappable active:opacity-70"} ${className}`}
    />
  );
}

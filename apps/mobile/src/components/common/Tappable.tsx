import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { isStrayTap } from "./isStrayTap";
import type { TappableProps } from "./tappableProps";

/** The base of every control: it has a role, and dims when pressed. */
export function Tappable({ role = "button", onPress, className = "", ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={(press) => isStrayTap(press, rest["aria-label"]) || onPress()}
      className={`active:opacity-70 ${className}`}
    />
  );
}

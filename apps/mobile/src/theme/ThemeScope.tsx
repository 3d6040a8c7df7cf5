import { vars } from "nativewind";
import { use, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { palettes } from "./palettes";
import { SchemeContext } from "./useColors";

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Gives the colour classes inside it their values. A modal needs its own, since on the web it leaves the tree. */
export function ThemeScope(props: Omit<ViewProps, "style">): ReactElement {
  return <View {...props} style={variables[use(SchemeContext)]} />;
}

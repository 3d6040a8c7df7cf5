import type { ParamListBase } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export interface ScreenEntry {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen takes its own ScreenProps
  component: ComponentType<any>;
  /** Its deep link, and its address in a browser. Params that it does not name go in the query. */
  path: string;
  /** The browser tab's title. */
  title: string;
  instructorsOnly?: boolean;
  options?: NativeStackNavigationOptions;
}

/** What one part of the product adds to the navigator. */
export interface Area<Routes extends ParamListBase> {
  screens: { [Name in keyof Routes]: ScreenEntry };
  /** Mounted for as long as someone is signed in. It draws nothing, and may use any hook. */
  Background?: ComponentType;
}

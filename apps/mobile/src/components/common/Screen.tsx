import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps {
  /** A header, then a `ScrollBody` or a `List`, then perhaps an `ActionBar`. */
  children: ReactNode;
  /** Drops the readable width, for players. */
  fullWidth?: boolean;
}

/** Keeps its content clear of the notch, the home bar and the keyboard. */
export function Screen({ children, fullWidth }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
    paddingLeft: left,
  };

  return (
    <View className="screen flex-1 bg-page" style={padding}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={`w-full flex-1 self-center ${fullWidth ? "" : "max-w-readable"}`}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

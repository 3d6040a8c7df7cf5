import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import type { TabName } from "./routes";

const tabs = {
  Home: { label: "Home", icon: "home" },
  MyCourses: { label: "My Courses", icon: "book" },
  Sessions: { label: "Sessions", icon: "calendar" },
  Community: { label: "Community", icon: "chatbubbles" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = tabs[name as TabName];
          const isOpen = index === state.index;
          const tone = isOpen ? "primary" : "muted";
          const open = (): void => {
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!isOpen) navigation.navigate(name);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={isOpen}
              aria-label={label}
              onPress={open}
              className="flex-1 items-center gap-1 pb-2"
            >
              <View className={`mb-1 h-0.5 w-3/5 rounded-b-md ${isOpen ? "bg-primary" : "bg-transparent"}`} />
              <Icon name={isOpen ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Text
                variant={isOpen ? "captionStrong" : "caption"}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

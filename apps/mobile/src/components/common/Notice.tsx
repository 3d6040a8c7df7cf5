import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { washClass, type Tone } from "@/theme/tones";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const icons: Record<Tone, IconName> = {
  muted: "information-circle",
  primary: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, "label" | "onPress" | "busy">;
  className?: string;
}

/** A tinted message in the flow of a screen. Screen readers hear a warning or a danger as it appears. */
export function Notice({ message, title, tone = "primary", icon, action, className = "" }: NoticeProps): ReactElement {
  const isUrgent = tone === "warning" || tone === "danger";
  useEffect(() => {
    if (isUrgent) AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  }, [isUrgent, title, message]);

  return (
    <View
      role={isUrgent ? "alert" : "status"}
      className={`flex-row flex-wrap items-center justify-end rounded-xl p-1 ${washClass[tone]} ${className}`}
    >
      {/* With less room than this beside it, the button drops to a line of its own. */}
      <View className="shrink grow basis-48 flex-row items-center gap-3 px-3 py-2">
        <Icon name={icon ?? icons[tone]} tone={tone} />
        <View className="flex-1">
          {title ? <Text variant="secondaryStrong">{title}</Text> : null}
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {action && <Button variant="card" size="small" {...action} />}
    </View>
  );
}

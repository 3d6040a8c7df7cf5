import type { AttendanceMark, Attendee } from "@companion/core/contracts/sessions";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { RowContent } from "../common/RowContent";
import { Tappable } from "../common/Tappable";
import { Text } from "../common/Text";

const marks = [
  {
    status: "attended",
    label: "Attended",
    icon: "checkmark-circle",
    tone: "success",
    look: "border-success bg-success-tint",
  },
  { status: "no_show", label: "No-show", icon: "close-circle", tone: "danger", look: "border-danger bg-danger-tint" },
] as const;

interface AttendeeCardProps {
  attendee: Attendee;
  onMark(status: AttendanceMark["status"]): void;
}

/** Pressing a mark that is on takes it back. */
export function AttendeeCard({ attendee, onMark }: AttendeeCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={attendee.displayName} url={attendee.avatarUrl} size="small" />
        <RowContent title={attendee.displayName} detail={attendee.email} />
      </View>
      {attendee.status === "waitlisted" ? (
        <View className="flex-row">
          <Pill label="On the waitlist" tone="warning" icon="hourglass" />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {marks.map(({ status, label, icon, tone, look }) => {
            const isOn = attendee.status === status;
            return (
              <Tappable
                key={status}
                role="checkbox"
                aria-checked={isOn}
                aria-label={`${label}: ${attendee.displayName}`}
                onPress={() => onMark(isOn ? "enrolled" : status)}
                className={`min-h-11 grow flex-row items-center justify-center gap-2 rounded-lg border px-3 ${isOn ? look : "border-border"}`}
              >
                <Icon name={isOn ? icon : "ellipse-outline"} size={18} tone={isOn ? tone : "muted"} />
                <Text variant="secondaryStrong" tone={isOn ? tone : "ink"} className="shrink">
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      )}
    </Card>
  );
}

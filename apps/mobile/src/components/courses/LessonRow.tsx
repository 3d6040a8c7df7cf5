import type { Lesson } from "@companion/core/contracts/courses";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { rowClass, RowContent } from "@/components/common/RowContent";
import { Tappable } from "@/components/common/Tappable";
import { statusWords } from "@/format/courses/cardWords";
import { lessonFacts } from "@/format/courses/lessonWords";
import { factLine } from "@/format/factLine";
import { lessonIcons } from "./lessonIcons";

const statusLooks = {
  not_started: { name: "ellipse-outline", tone: "muted" },
  in_progress: { name: "contrast", tone: "primary" },
  completed: { name: "checkmark-circle", tone: "success" },
  locked: { name: "lock-closed", tone: "muted" },
} as const;

interface LessonRowProps {
  lesson: Lesson;
  /** Leaves out a reason that the whole course shares, since it stands above the lessons already. */
  courseLockedReason: string | null;
  /** The rows of a module join up to draw one card. */
  isFirst: boolean;
  isLast: boolean;
  onOpen(): void;
  action?: ReactNode;
}

export function LessonRow({
  lesson,
  courseLockedReason,
  isFirst,
  isLast,
  onOpen,
  action,
}: LessonRowProps): ReactElement {
  const { title, type, status, lockedReason } = lesson;
  const isLocked = lockedReason !== null;
  const facts = lessonFacts(lesson);
  const ownReason = lockedReason === courseLockedReason ? null : lockedReason;
  const top = isFirst ? "rounded-t-2xl border-t pt-1" : "";
  // FlashList may place the next row a pixel too low, so each reaches a pixel under the next.
  const bottom = isLast ? "rounded-b-2xl border-b pb-1" : "-mb-px pb-px";

  return (
    <View className={`flex-row items-center gap-1 border-x border-border bg-card px-4 ${top} ${bottom}`}>
      <Tappable
        aria-label={[title, ...facts, ...(isLocked ? [lockedReason, "Locked"] : [statusWords[status]])].join(", ")}
        disabled={isLocked}
        onPress={onOpen}
        className={`flex-1 ${rowClass}`}
      >
        <RowContent
          icon={lessonIcons[type]}
          title={title}
          detail={[factLine(facts), ownReason].filter(Boolean).join("\n")}
          dimmed={isLocked}
        />
      </Tappable>
      {action}
      <Icon size={22} {...statusLooks[isLocked ? "locked" : status]} />
    </View>
  );
}

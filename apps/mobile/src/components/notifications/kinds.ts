import type { NotificationKind } from "@companion/core/contracts/notifications";
import type { Tone } from "@/theme/tones";
import type { IconName } from "../common/Icon";

export const kindLooks: Record<NotificationKind, { title: string; icon: IconName; tone: Tone }> = {
  new_content: { title: "New content", icon: "book", tone: "primary" },
  deadline: { title: "Deadlines", icon: "time", tone: "warning" },
  quiz_result: { title: "Results", icon: "ribbon", tone: "success" },
  reply: { title: "Replies", icon: "chatbubble", tone: "primary" },
  announcement: { title: "Announcements", icon: "megaphone", tone: "primary" },
};

import type { LessonType } from "@companion/core/contracts/courses";
import type { IconName } from "@/components/common/Icon";

export const lessonIcons: Record<LessonType, IconName> = {
  video: "play",
  pdf: "document-text",
  document: "reader",
  interactive: "shapes",
  scorm12: "cube",
  scorm2004: "cube",
  quiz: "help-circle",
  assignment: "create",
};

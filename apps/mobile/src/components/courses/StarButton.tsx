import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";

interface StarButtonProps {
  enrollment: Enrollment;
  onToggle(enrollment: Enrollment): void;
  className?: string;
}

export function StarButton({ enrollment, onToggle, className = "" }: StarButtonProps): ReactElement {
  const { starred, course } = enrollment;
  return (
    <Tappable
      role="checkbox"
      aria-checked={starred}
      aria-label={`Star ${course.title}`}
      onPress={() => onToggle(enrollment)}
      className={`h-11 w-11 items-center justify-center ${className}`}
    >
      <Icon name={starred ? "star" : "star-outline"} size={22} tone={starred ? "primary" : "muted"} />
    </Tappable>
  );
}

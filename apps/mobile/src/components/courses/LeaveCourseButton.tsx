import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { useEnrolling } from "@/hooks/courses/useEnrolling";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function LeaveCourseButton({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { leave, isLeaving } = useEnrolling();
  const navigation = useAppNavigation();
  const onPress = async (): Promise<void> => {
    if ((await leave(enrollment)) && navigation.isFocused()) navigation.goBack();
  };
  return (
    <Button
      variant="softDanger"
      size="medium"
      label="Leave course"
      busy={isLeaving}
      onPress={onPress}
      className="mt-6"
    />
  );
}

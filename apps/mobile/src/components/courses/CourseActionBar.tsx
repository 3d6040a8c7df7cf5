import type { Course } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button, type ButtonProps } from "@/components/common/Button";
import { resumeWords } from "@/format/courses/lessonWords";
import { useCourseActions } from "@/hooks/courses/useCourseActions";
import { useEnrolling } from "@/hooks/courses/useEnrolling";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** The one next step: enroll, go to the course that unlocks this one, or go on learning. */
export function CourseActionBar({ course }: { course: Course }): ReactElement | null {
  const navigation = useAppNavigation();
  const { resume } = useCourseActions();
  const { enroll, joining } = useEnrolling();
  const { enrollment } = course;

  function nextStep(): ButtonProps | null {
    if (!enrollment) return { label: "Enroll", busy: joining.length > 0, onPress: () => void enroll(course) };
    const [predecessor] = enrollment.lockedBy;
    if (predecessor)
      return {
        label: `Go to “${predecessor.title}”`,
        variant: "soft",
        onPress: () => navigation.push("CourseDetail", { courseId: predecessor.id }),
      };
    const { nextLesson } = enrollment;
    return (
      nextLesson && { label: resumeWords(enrollment, nextLesson), icon: "play", onPress: () => resume(enrollment) }
    );
  }

  const step = nextStep();
  return (
    step && (
      <ActionBar>
        <Button {...step} className="flex-1" />
      </ActionBar>
    )
  );
}

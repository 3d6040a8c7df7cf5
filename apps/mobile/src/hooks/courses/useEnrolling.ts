import type { CourseName, Enrollment } from "@companion/core/contracts/courses";
import { useState } from "react";
import { coursesApi } from "@/services/courses";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";
import { useConfirm } from "../useConfirm";

const { useEnrollMutation, useLeaveMutation } = coursesApi;

interface Enrolling {
  enroll(course: CourseName): Promise<void>;
  /** The courses whose Enroll is on its way. */
  joining: readonly string[];
  /** Asks first, and resolves to whether the learner left. */
  leave(enrollment: Enrollment): Promise<boolean>;
  isLeaving: boolean;
}

export function useEnrolling(): Enrolling {
  const [sendEnroll] = useEnrollMutation();
  const [sendLeave, { isLoading: isLeaving }] = useLeaveMutation();
  const [joining, setJoining] = useState<string[]>([]);
  const confirm = useConfirm();

  async function enroll({ id, title }: CourseName): Promise<void> {
    setJoining((ids) => [...ids, id]);
    const { error } = await sendEnroll(id);
    setJoining((ids) => ids.filter((other) => other !== id));
    if (error) toastFailure(error);
    else toast.success(`“${title}” is in My Courses`);
  }

  async function leave(enrollment: Enrollment): Promise<boolean> {
    const agreed = await confirm({
      title: `Leave “${enrollment.course.title}”?`,
      message: "Your progress is kept, and comes back if you enroll again.",
      confirmLabel: "Leave",
      destructive: true,
    });
    if (!agreed) return false;
    const { error } = await sendLeave(enrollment);
    if (error) toastFailure(error);
    return !error;
  }

  return { enroll, joining, leave, isLeaving };
}

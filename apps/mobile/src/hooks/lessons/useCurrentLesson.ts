import { useEffect, useState } from "react";
import type { Loadable } from "@/components/common/QueryView";
import { asRequestError, isPassing } from "@/services/api";
import { useLesson, type LessonInCourse } from "../courses/useLesson";

const PATIENCE_MS = 1_500;

/**
 * A lesson to play. The stored copy is held back for a moment, as the server may know a later place from another
 * device. After that, a refresh that cannot reach the server is no reason to disturb the learner.
 */
export function useCurrentLesson(lessonId: string, courseId?: string): Loadable<LessonInCourse> {
  const query = useLesson(lessonId, courseId);
  const [hasWaited, setHasWaited] = useState(false);
  const isFetching = query.isFetching ?? false;

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), isFetching ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [isFetching]);

  if (!hasWaited) return { refetch: query.refetch };
  return query.data && isPassing(asRequestError(query.error)) ? { ...query, error: undefined } : query;
}

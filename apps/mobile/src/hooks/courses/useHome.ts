import type { Enrollment } from "@companion/core/contracts/courses";
import { agendaOf } from "@companion/core/courses/list/agenda";
import type { Entry } from "@companion/core/courses/list/entries";
import type { Figure } from "@/components/common/FigureStrip";
import { dueMark, statusWords, type Mark } from "@/format/courses/cardWords";
import { formatNumber } from "@/format/quantities";
import { assignmentsApi } from "@/services/assignments";
import { coursesApi } from "@/services/courses";
import { sessionsApi } from "@/services/sessions";
import { choicesChanged, everything } from "@/store/courses/choices";
import { useAppDispatch } from "@/store/hooks";
import { useAssignmentDeadlines } from "../assignments/useAssignmentDeadlines";
import { useAppNavigation } from "../useAppNavigation";
import { useCalendar } from "./useCalendar";

const COURSES_SHOWN = 5;

const afresh = { forceRefetch: true, subscribe: false };

export interface Deadline {
  id: string;
  kind: "course" | "assignment";
  title: string;
  detail: string;
  due: number;
  open(): void;
}

export interface Home {
  featured: Enrollment | undefined;
  figures: Figure[];
  /** The earliest first. Past a handful of courses, the rest are one tap away in My Courses. */
  deadlines: (Deadline & { mark: Mark })[];
  deadlineCount: number;
  dueCourseCount: number;
  isOnPath: boolean;
  showDueCourses(): void;
  /** Asks again for all that Home shows. */
  refresh(): Promise<unknown>;
}

export function useHome(entries: readonly Entry[]): Home {
  const calendar = useCalendar();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { featured, due } = agendaOf(entries, calendar);
  const assignments = useAssignmentDeadlines();

  const courses = due.slice(0, COURSES_SHOWN).map(({ id, course, percent, dueAt }): Deadline => ({
    id,
    kind: "course",
    title: course.title,
    detail: `${percent}% complete`,
    due: Date.parse(dueAt ?? ""),
    open: () => navigation.navigate("CourseDetail", { courseId: course.id }),
  }));

  return {
    featured,
    figures: (["in_progress", "completed", "not_started"] as const).map((status) => ({
      label: statusWords[status],
      value: formatNumber(entries.filter(({ enrollment }) => enrollment.status === status).length),
    })),
    deadlines: [...courses, ...assignments]
      .sort((one, other) => one.due - other.due)
      .map((deadline) => ({ ...deadline, mark: dueMark(deadline.due, calendar) })),
    deadlineCount: due.length + assignments.length,
    dueCourseCount: due.length,
    isOnPath: entries.some(({ enrollment }) => enrollment.inPath),
    showDueCourses() {
      dispatch(choicesChanged({ ...everything, filters: ["overdue", "due_soon"] }));
      navigation.navigate("Tabs", { screen: "MyCourses" });
    },
    refresh: () =>
      Promise.all([
        dispatch(coursesApi.endpoints.enrollments.initiate(undefined, afresh)),
        dispatch(assignmentsApi.endpoints.assignmentDeadlines.initiate(undefined, afresh)),
        dispatch(sessionsApi.endpoints.sessions.initiate(undefined, afresh)),
      ]),
  };
}

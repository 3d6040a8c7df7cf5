import { assignmentsApi } from "@/services/assignments";
import { useAppSelector } from "@/store/hooks";
import type { Deadline } from "../courses/useHome";
import { useAppNavigation } from "../useAppNavigation";

/** For Home: work not handed in that is due within the week, or overdue and still accepted. */
export function useAssignmentDeadlines(): Deadline[] {
  const navigation = useAppNavigation();
  assignmentsApi.useAssignmentDeadlinesQuery(undefined);
  const items = useAppSelector((state) => state.assignmentDeadlines.items);
  return items.map(({ id, title, courseTitle, dueAt }) => ({
    id,
    kind: "assignment",
    title,
    detail: courseTitle,
    due: Date.parse(dueAt),
    open: () => navigation.navigate("AssignmentDetail", { assignmentId: id }),
  }));
}

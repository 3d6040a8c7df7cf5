import { assignmentsApi } from "@/services/assignments";
import type { Deadline } from "../courses/deadline";
import { useAppNavigation } from "../useAppNavigation";

/** For Home: work not handed in that is due within the week, or overdue and still accepted. */
export function useAssignmentDeadlines(): Deadline[] {
  const navigation = useAppNavigation();
  const { data } = assignmentsApi.useAssignmentDeadlinesQuery();
  return (data?.items ?? []).map(({ id, title, courseTitle, dueAt }) => ({
    id,
    kind: "assignment",
    title,
    detail: courseTitle,
    due: Date.parse(dueAt),
    open: () => navigation.navigate("AssignmentDetail", { assignmentId: id }),
  }));
}

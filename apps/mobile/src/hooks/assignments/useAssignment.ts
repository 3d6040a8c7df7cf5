import type { Assignment } from "@companion/core/contracts/assignments";
import type { Loadable } from "@/components/common/QueryView";
import { assignmentsApi } from "@/services/assignments";

export function useAssignment(id: string): Loadable<Assignment> {
  const query = assignmentsApi.useAssignmentQuery(id);
  return { ...query, data: query.currentData };
}

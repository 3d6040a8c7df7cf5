import type { Assignment } from "@companion/core/contracts/assignments";
import type { Loadable } from "@/components/common/QueryView";
import { assignmentsApi } from "@/services/assignments";

export function useAssignment(id: string): Loadable<Assignment> {
  const { currentData, error, isFetching, refetch } = assignmentsApi.useAssignmentQuery(id);
  return { data: currentData, error, isFetching, refetch };
}

import type { SessionDetail } from "@companion/core/contracts/sessions";
import type { Loadable } from "@/components/common/QueryView";
import { sessionsApi } from "@/services/sessions";
import { useAppSelector } from "@/store/hooks";

/** The list's copy shows until the server answers. */
export function useSession(sessionId: string): Loadable<SessionDetail> {
  const { currentData, error, isFetching, refetch } = sessionsApi.useSessionQuery(sessionId);
  const listed = useAppSelector(({ savedSessions }) => savedSessions.items?.find(({ id }) => id === sessionId));
  return { data: currentData ?? (listed && { ...listed, overlaps: [] }), error, isFetching, refetch };
}

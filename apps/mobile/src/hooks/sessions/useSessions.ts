import type { Session } from "@companion/core/contracts/sessions";
import { hasEnded } from "@companion/core/sessions/schedule";
import type { Loadable } from "@/components/common/QueryView";
import { sessionsApi } from "@/services/sessions";
import { useAppSelector } from "@/store/hooks";
import { useNow } from "../useNow";
import { useRefetchOnReturn } from "../useRefetchOnReturn";

/** Sessions that have not ended, soonest first. */
export function useSessions(): Loadable<Session[]> {
  const { error, isFetching, refetch } = sessionsApi.useSessionsQuery(undefined);
  useRefetchOnReturn(refetch);
  const now = useNow();
  const saved = useAppSelector(({ savedSessions }) => savedSessions.items);
  return { data: saved?.filter((session) => !hasEnded(session, now)), error, isFetching, refetch };
}

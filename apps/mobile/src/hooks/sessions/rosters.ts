import type { AttendanceMark, Roster, Session } from "@companion/core/contracts/sessions";
import { hasEnded } from "@companion/core/sessions/schedule";
import type { Loadable } from "@/components/common/QueryView";
import { sessionsApi } from "@/services/sessions";
import { toastFailure } from "../toastFailure";
import { useNow } from "../useNow";

/** What is still to come, soonest first, then the past, latest first. */
export function useLedSessions(): Loadable<(Session & { isPast: boolean })[]> {
  const query = sessionsApi.useLedSessionsQuery(undefined);
  const now = useNow();
  const all = query.data?.items.map((session) => ({ ...session, isPast: hasEnded(session, now) }));
  const data = all && [...all.filter(({ isPast }) => !isPast), ...all.filter(({ isPast }) => isPast).reverse()];
  return { ...query, data };
}

interface MarkableRoster {
  roster: Loadable<Roster>;
  mark(userId: string, status: AttendanceMark["status"]): void;
}

export function useRoster(sessionId: string): MarkableRoster {
  const query = sessionsApi.useRosterQuery(sessionId);
  const [markAttendance] = sessionsApi.useMarkAttendanceMutation();
  return {
    roster: { ...query, data: query.currentData },
    mark: (userId, status) => void markAttendance({ sessionId, userId, status }).unwrap().catch(toastFailure),
  };
}

import type { AttendanceMark, Roster, Session } from "@companion/core/contracts/sessions";
import { hasEnded } from "@companion/core/sessions/schedule";
import type { Loadable } from "@/components/common/QueryView";
import { sessionsApi } from "@/services/sessions";
import { toastFailure } from "../toastFailure";
import { useNow } from "../useNow";

/** Under their headings: what is still to come, soonest first, then the past, latest first. */
export function useLedSessions(): Loadable<(Session | string)[]> {
  const query = sessionsApi.useLedSessionsQuery(undefined);
  const now = useNow();
  const groups = query.data && {
    Upcoming: query.data.items.filter((session) => !hasEnded(session, now)),
    Past: query.data.items.filter((session) => hasEnded(session, now)).reverse(),
  };
  const data =
    groups && Object.entries(groups).flatMap(([title, items]) => (items.length > 0 ? [title, ...items] : []));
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

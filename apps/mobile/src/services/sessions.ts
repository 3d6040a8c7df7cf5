import type { List, OkReply } from "@companion/core/contracts/common";
import type {
  AttendanceMark,
  Roster,
  Session,
  SessionDetail,
  SessionEnrollment,
} from "@companion/core/contracts/sessions";
import { api } from "./api";

const pathOf = (sessionId: string): string => `/sessions/${encodeURIComponent(sessionId)}`;

export const sessionsApi = api.enhanceEndpoints({ addTagTypes: ["Sessions", "Roster"] }).injectEndpoints({
  endpoints: (build) => ({
    sessions: build.query<List<Session>, undefined>({ query: () => "/sessions", providesTags: ["Sessions"] }),
    session: build.query<SessionDetail, string>({ query: pathOf, providesTags: ["Sessions"] }),
    changeBooking: build.mutation<SessionEnrollment, { sessionId: string; wanted: boolean }>({
      query: ({ sessionId, wanted }) => ({
        url: `${pathOf(sessionId)}/enrollment`,
        method: wanted ? "POST" : "DELETE",
        body: {},
      }),
      invalidatesTags: ["Sessions"],
    }),
    ledSessions: build.query<List<Session>, undefined>({ query: () => "/teaching/sessions" }),
    roster: build.query<Roster, string>({ query: (id) => `${pathOf(id)}/roster`, providesTags: ["Roster"] }),
    markAttendance: build.mutation<OkReply, AttendanceMark & { sessionId: string; userId: string }>({
      query: ({ sessionId, userId, status }) => ({
        url: `${pathOf(sessionId)}/roster/${userId}`,
        method: "PUT",
        body: { status },
      }),
      async onQueryStarted({ sessionId, userId, status }, { dispatch, queryFulfilled }) {
        const shown = dispatch(
          sessionsApi.util.updateQueryData("roster", sessionId, ({ items }) => {
            const attendee = items.find((each) => each.userId === userId);
            if (attendee) attendee.status = status;
          }),
        );
        await queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ["Roster"],
    }),
  }),
});

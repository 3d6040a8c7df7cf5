import { id, idParams, listOf, ok, okReply } from "@companion/core/contracts/common";
import { attendanceMark, roster, session, sessionDetail, sessionEnrollment } from "@companion/core/contracts/sessions";
import type { Routes } from "../../platform/feature";
import { cancelEnrollment, enroll } from "./booking";
import { listUpcoming, showSession } from "./reading";
import { listLedSessions, markAttendance, showRoster } from "./roster";

export const routes: Routes = (app, platform) => {
  const listing = { schema: { response: { 200: listOf(session) } } };
  app.get("/sessions", listing, ({ caller }) => listUpcoming(caller, platform));
  app.get("/teaching/sessions", listing, ({ caller }) => listLedSessions(caller, platform));

  app.get("/sessions/:id", { schema: { params: idParams, response: { 200: sessionDetail } } }, ({ caller, params }) =>
    showSession(caller, params.id, platform),
  );

  const booking = { schema: { params: idParams, response: { 200: sessionEnrollment } } };
  app.post("/sessions/:id/enrollment", booking, ({ caller, params }) => enroll(caller, params.id, platform));
  app.delete("/sessions/:id/enrollment", booking, ({ caller, params }) =>
    cancelEnrollment(caller, params.id, platform),
  );

  app.get("/sessions/:id/roster", { schema: { params: idParams, response: { 200: roster } } }, ({ caller, params }) =>
    showRoster(caller, params.id, platform),
  );

  app.put(
    "/sessions/:id/roster/:userId",
    { schema: { params: idParams.extend({ userId: id }), body: attendanceMark, response: { 200: okReply } } },
    ({ caller, params, body }) =>
      markAttendance(caller, { sessionId: params.id, userId: params.userId, ...body }, platform).then(ok),
  );
};

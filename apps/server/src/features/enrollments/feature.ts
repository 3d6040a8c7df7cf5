import { assigned, assignees, assignRequest, unassigned } from "@companion/core/contracts/assigning";
import { idParams, listOf, ok, okReply } from "@companion/core/contracts/common";
import { enrollment, enrollRequest, starChange } from "@companion/core/contracts/courses";
import type { Feature, Routes } from "../../platform/feature";
import { withEtag } from "../../platform/http/etag";
import { sendJson } from "../../platform/http/writtenReplies";
import { assign } from "./assign";
import { listEnrollments } from "./listEnrollments";
import { leaveCourse, selfEnroll, starCourse } from "./ownEnrollments";
import { unassign } from "./unassign";

const routes: Routes = (app, platform) => {
  app.get(
    "/enrollments",
    { schema: { response: { 200: listOf(enrollment) } }, config: { usesSignedInRead: true }, onSend: withEtag },
    async ({ caller }, reply) => sendJson(reply, await listEnrollments(caller, platform)),
  );

  app.post("/enrollments", { schema: { body: enrollRequest, response: { 200: enrollment } } }, ({ caller, body }) =>
    selfEnroll(caller, body.courseId, platform),
  );

  app.delete("/enrollments/:id", { schema: { params: idParams, response: { 200: okReply } } }, ({ caller, params }) =>
    leaveCourse(caller, params.id, platform).then(ok),
  );

  app.put(
    "/enrollments/:id/star",
    { schema: { params: idParams, body: starChange, response: { 200: okReply } } },
    ({ caller, params, body }) => starCourse(caller, params.id, body.starred, platform).then(ok),
  );
};

const adminRoutes: Routes = (app, platform) => {
  app.post(
    "/tenants/:tenant/assign",
    { schema: { body: assignRequest, response: { 200: assigned } } },
    ({ admin, body }) => assign(admin, body, platform),
  );

  app.post(
    "/tenants/:tenant/unassign",
    { schema: { body: assignees, response: { 200: unassigned } } },
    ({ admin, body }) => unassign(admin, body, platform),
  );
};

export const enrollmentsFeature: Feature = { routes, adminRoutes };

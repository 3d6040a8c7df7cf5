import { idParams, listOf, pageQuery } from "@companion/core/contracts/common";
import {
  announcement,
  newAnnouncement,
  notificationPage,
  notificationPreferences,
  preferenceChange,
  taughtCourse,
  unreadCount,
} from "@companion/core/contracts/notifications";
import type { Routes } from "../../platform/feature";
import { announce, listTaughtCourses, showAnnouncement } from "./announcements";
import { listNotifications, markAllRead, markRead } from "./inbox";
import { changePreferences, showPreferences } from "./preferences";

export const routes: Routes = (app, platform) => {
  app.get(
    "/notifications",
    { schema: { querystring: pageQuery, response: { 200: notificationPage } } },
    ({ caller, query }) => listNotifications(caller, query.cursor, platform),
  );

  app.post(
    "/notifications/:id/read",
    { schema: { params: idParams, response: { 200: unreadCount } } },
    ({ caller, params }) => markRead(caller, params.id, platform),
  );

  app.post("/notifications/read-all", { schema: { response: { 200: unreadCount } } }, ({ caller }) =>
    markAllRead(caller, platform),
  );

  app.get("/notifications/preferences", { schema: { response: { 200: notificationPreferences } } }, ({ caller }) =>
    showPreferences(caller, platform.db),
  );

  app.patch(
    "/notifications/preferences",
    { schema: { body: preferenceChange, response: { 200: notificationPreferences } } },
    ({ caller, body }) => changePreferences(caller, body, platform),
  );

  app.get("/teaching/courses", { schema: { response: { 200: listOf(taughtCourse) } } }, ({ caller }) =>
    listTaughtCourses(caller, platform),
  );

  app.post(
    "/courses/:id/announcements",
    { schema: { params: idParams, body: newAnnouncement, response: { 200: announcement } } },
    ({ caller, params, body }) => announce(caller, params.id, body, platform),
  );

  app.get(
    "/announcements/:id",
    { schema: { params: idParams, response: { 200: announcement } } },
    ({ caller, params }) => showAnnouncement(caller, params.id, platform.db),
  );
};

import type { List } from "@companion/core/contracts/common";
import type {
  Announcement,
  NewAnnouncement,
  NotificationPage,
  NotificationPreferences,
  PreferenceChange,
  TaughtCourse,
  UnreadCount,
} from "@companion/core/contracts/notifications";
import { api } from "./api";
import { byCursor } from "./paging";

export const notificationsApi = api.enhanceEndpoints({ addTagTypes: ["Inbox"] }).injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<NotificationPage, undefined, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: "/notifications", params: { cursor: pageParam || undefined } }),
      providesTags: ["Inbox"],
    }),
    markRead: build.mutation<UnreadCount, string>({
      query: (id) => ({ url: `/notifications/${id}/read`, method: "POST", body: {} }),
      invalidatesTags: ["Inbox"],
    }),
    markAllRead: build.mutation<UnreadCount, undefined>({
      query: () => ({ url: "/notifications/read-all", method: "POST", body: {} }),
      invalidatesTags: ["Inbox"],
    }),
    alertPreferences: build.query<NotificationPreferences, undefined>({ query: () => "/notifications/preferences" }),
    changeAlertPreferences: build.mutation<NotificationPreferences, PreferenceChange>({
      query: (body) => ({ url: "/notifications/preferences", method: "PATCH", body }),
    }),
    announcement: build.query<Announcement, string>({ query: (id) => `/announcements/${encodeURIComponent(id)}` }),
    taughtCourses: build.query<List<TaughtCourse>, undefined>({ query: () => "/teaching/courses" }),
    announce: build.mutation<Announcement, NewAnnouncement & { courseId: string }>({
      query: ({ courseId, ...body }) => ({ url: `/courses/${courseId}/announcements`, method: "POST", body }),
    }),
  }),
});

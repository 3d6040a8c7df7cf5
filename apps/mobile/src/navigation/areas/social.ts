import type { Area } from "../area";

export type SocialRoutes = {
  Sessions: undefined;
  SessionDetail: { sessionId: string };
  SessionRoster: { sessionId: string };
  Community: undefined;
  PostDetail: { postId: string };
  Notifications: undefined;
  Announcement: { announcementId: string };
  ComposeAnnouncement: { courseId?: string } | undefined;
};

export const social: Area<SocialRoutes> = {
  screens: {},
};

import { LiveAlerts } from "@/components/notifications/LiveAlerts";
import { ComposeAnnouncementScreen } from "@/screens/instructor/ComposeAnnouncementScreen";
import { RostersScreen } from "@/screens/instructor/RostersScreen";
import { SessionRosterScreen } from "@/screens/instructor/SessionRosterScreen";
import { CommunityScreen } from "@/screens/learner/community/CommunityScreen";
import { EditPostScreen } from "@/screens/learner/community/EditPostScreen";
import { NewPostScreen } from "@/screens/learner/community/NewPostScreen";
import { PostDetailScreen } from "@/screens/learner/community/PostDetailScreen";
import { WriteCommentScreen } from "@/screens/learner/community/WriteCommentScreen";
import { AnnouncementScreen } from "@/screens/learner/notifications/AnnouncementScreen";
import { NotificationsScreen } from "@/screens/learner/notifications/NotificationsScreen";
import { SessionDetailScreen } from "@/screens/learner/sessions/SessionDetailScreen";
import { SessionsScreen } from "@/screens/learner/sessions/SessionsScreen";
import type { Area } from "../area";

export type SocialRoutes = {
  Sessions: undefined;
  SessionDetail: { sessionId: string };
  Rosters: undefined;
  SessionRoster: { sessionId: string };
  Community: { topic?: string } | undefined;
  NewPost: { topic?: string } | undefined;
  PostDetail: { postId: string; commentId?: string };
  EditPost: { postId: string };
  WriteComment: { postId: string; parentId?: string; editedId?: string };
  Notifications: undefined;
  Announcement: { announcementId: string };
  ComposeAnnouncement: { courseId?: string } | undefined;
};

export const social: Area<SocialRoutes> = {
  screens: {
    Sessions: { component: SessionsScreen, path: "sessions", title: "Sessions" },
    SessionDetail: { component: SessionDetailScreen, path: "sessions/:sessionId", title: "Session" },
    Rosters: { component: RostersScreen, path: "rosters", title: "Session Rosters", instructorsOnly: true },
    SessionRoster: {
      component: SessionRosterScreen,
      path: "sessions/:sessionId/roster",
      title: "Roster",
      instructorsOnly: true,
    },
    Community: { component: CommunityScreen, path: "community", title: "Community" },
    NewPost: { component: NewPostScreen, path: "posts/new", title: "New post" },
    PostDetail: { component: PostDetailScreen, path: "posts/:postId", title: "Post" },
    EditPost: { component: EditPostScreen, path: "posts/:postId/edit", title: "Edit post" },
    WriteComment: { component: WriteCommentScreen, path: "posts/:postId/comment", title: "Comment" },
    Notifications: { component: NotificationsScreen, path: "notifications", title: "Notifications" },
    Announcement: { component: AnnouncementScreen, path: "announcements/:announcementId", title: "Announcement" },
    ComposeAnnouncement: {
      component: ComposeAnnouncementScreen,
      path: "announcements/new",
      title: "New announcement",
      instructorsOnly: true,
    },
  },
  Background: LiveAlerts,
};

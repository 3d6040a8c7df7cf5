import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AssignmentRoutes } from "./areas/assignments";
import type { CertificateRoutes } from "./areas/certificates";
import type { CourseRoutes } from "./areas/courses";
import type { LessonRoutes } from "./areas/lessons";
import type { OfflineRoutes } from "./areas/offline";
import type { ProfileRoutes } from "./areas/profile";
import type { QuizRoutes } from "./areas/quizzes";
import type { SocialRoutes } from "./areas/social";

type AreaRoutes = AssignmentRoutes &
  CertificateRoutes &
  CourseRoutes &
  LessonRoutes &
  OfflineRoutes &
  ProfileRoutes &
  QuizRoutes &
  SocialRoutes;

export const tabNames = ["Home", "MyCourses", "Sessions", "Community"] as const;
export type TabName = (typeof tabNames)[number];
type TabRoutes = Pick<AreaRoutes, TabName>;

export type StackRoutes = Omit<AreaRoutes, TabName> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NotFound: undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export interface ScreenProps<Name extends keyof AreaRoutes> {
  navigation: AppNavigation;
  route: RouteProp<AreaRoutes, Name>;
}

import { NameScreen } from "@/screens/learner/profile/NameScreen";
import { PasswordScreen } from "@/screens/learner/profile/PasswordScreen";
import { ProfileScreen } from "@/screens/learner/profile/ProfileScreen";
import { ProgressScreen } from "@/screens/learner/profile/ProgressScreen";
import { TimeZoneScreen } from "@/screens/learner/profile/TimeZoneScreen";
import type { Area } from "../area";

export type ProfileRoutes = {
  Profile: undefined;
  Progress: undefined;
  Name: undefined;
  Password: undefined;
  TimeZone: undefined;
};

export const profile: Area<ProfileRoutes> = {
  screens: {
    Profile: { component: ProfileScreen, path: "profile", title: "Profile" },
    Progress: { component: ProgressScreen, path: "progress", title: "Progress" },
    Name: { component: NameScreen, path: "profile/name", title: "Your name" },
    Password: { component: PasswordScreen, path: "profile/password", title: "Password" },
    TimeZone: { component: TimeZoneScreen, path: "profile/time-zone", title: "Time zone" },
  },
};

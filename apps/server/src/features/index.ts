import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts/feature";
import { achievementsFeature } from "./achievements/feature";
import { backupFeature } from "./backup/feature";
import { certificatesFeature } from "./certificates/feature";
import { communityFeature } from "./community/feature";
import { coursesFeature } from "./courses/feature";
import { enrollmentsFeature } from "./enrollments/feature";
import { filesFeature } from "./files/feature";
import { notificationsFeature } from "./notifications/feature";
import { pathsFeature } from "./paths/feature";
import { peopleFeature } from "./people/feature";
import { progressFeature } from "./progress/feature";
import { publishingFeature } from "./publishing/feature";
import { realtimeFeature } from "./realtime/feature";
import { reportsFeature } from "./reports/feature";
import { sessionsFeature } from "./sessions/feature";

export const features: readonly Feature[] = [
  accountsFeature,
  achievementsFeature,
  backupFeature,
  certificatesFeature,
  communityFeature,
  coursesFeature,
  enrollmentsFeature,
  filesFeature,
  notificationsFeature,
  pathsFeature,
  peopleFeature,
  progressFeature,
  publishingFeature,
  realtimeFeature,
  reportsFeature,
  sessionsFeature,
];

import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts/feature";
import { achievementsFeature } from "./achievements/feature";
import { assignmentsFeature } from "./assignments/feature";
import { auditFeature } from "./audit/feature";
import { backupFeature } from "./backup/feature";
import { certificatesFeature } from "./certificates/feature";
import { communityFeature } from "./community/feature";
import { coursesFeature } from "./courses/feature";
import { enrollmentsFeature } from "./enrollments/feature";
import { filesFeature } from "./files/feature";
import { gradingFeature } from "./grading/feature";
import { notificationsFeature } from "./notifications/feature";
import { pathsFeature } from "./paths/feature";
import { peopleFeature } from "./people/feature";
import { progressFeature } from "./progress/feature";
import { publishingFeature } from "./publishing/feature";
import { quizzesFeature } from "./quizzes/feature";
import { realtimeFeature } from "./realtime/feature";
import { reportsFeature } from "./reports/feature";
import { scormFeature } from "./scorm/feature";
import { sessionsFeature } from "./sessions/feature";

export const features: readonly Feature[] = [
  accountsFeature,
  achievementsFeature,
  assignmentsFeature,
  auditFeature,
  backupFeature,
  certificatesFeature,
  communityFeature,
  coursesFeature,
  enrollmentsFeature,
  filesFeature,
  gradingFeature,
  notificationsFeature,
  pathsFeature,
  peopleFeature,
  progressFeature,
  publishingFeature,
  quizzesFeature,
  realtimeFeature,
  reportsFeature,
  scormFeature,
  sessionsFeature,
];

import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts/feature";
import { achievementsFeature } from "./achievements/feature";
import { backupFeature } from "./backup/feature";
import { communityFeature } from "./community/feature";
import { filesFeature } from "./files/feature";
import { notificationsFeature } from "./notifications/feature";
import { peopleFeature } from "./people/feature";
import { realtimeFeature } from "./realtime/feature";
import { sessionsFeature } from "./sessions/feature";

export const features: readonly Feature[] = [
  accountsFeature,
  achievementsFeature,
  backupFeature,
  communityFeature,
  filesFeature,
  notificationsFeature,
  peopleFeature,
  realtimeFeature,
  sessionsFeature,
];

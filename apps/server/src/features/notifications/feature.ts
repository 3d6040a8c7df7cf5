import type { Feature } from "../../platform/feature";
import { finishBroadcasts } from "./notifyCourse";
import { remindOfDeadlines } from "./remindOfDeadlines";
import { routes } from "./routes";

export const notificationsFeature: Feature = { routes, sweeps: [finishBroadcasts, remindOfDeadlines] };

import { OutboxScreen } from "@/screens/learner/offline/OutboxScreen";
import type { Area } from "../area";

export type OfflineRoutes = {
  Downloads: undefined;
  Outbox: undefined;
};

export const offline: Area<OfflineRoutes> = {
  screens: {
    Outbox: { component: OutboxScreen, path: "outbox", title: "Outbox" },
  },
};

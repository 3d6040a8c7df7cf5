import type { Area } from "../area";

export type OfflineRoutes = {
  Downloads: undefined;
  Outbox: undefined;
};

export const offline: Area<OfflineRoutes> = {
  screens: {},
};

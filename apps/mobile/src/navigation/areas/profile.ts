import type { Area } from "../area";

export type ProfileRoutes = {
  Profile: undefined;
  Progress: undefined;
};

export const profile: Area<ProfileRoutes> = {
  screens: {},
};

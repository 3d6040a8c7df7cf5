import type { Feature } from "../../platform/feature";
import { adminRoutes, routes } from "./routes";

export const communityFeature: Feature = { routes, adminRoutes };

import type { Feature } from "../../platform/feature";
import { adminRoutes } from "./admin/routes";
import { expireAttempts } from "./expireAttempts";
import { routes } from "./routes";

export const quizzesFeature: Feature = { routes, adminRoutes, sweeps: [expireAttempts] };

import type { Feature } from "../../platform/feature";
import { adminRoutes } from "./routes";

export const peopleFeature: Feature = { adminRoutes };

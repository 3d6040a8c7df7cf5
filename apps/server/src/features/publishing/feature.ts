import type { Feature } from "../../platform/feature";
import { adminRoutes } from "./routes";
import { discardAbandonedFiles } from "./stagedFiles";

export const publishingFeature: Feature = { adminRoutes, sweeps: [discardAbandonedFiles] };

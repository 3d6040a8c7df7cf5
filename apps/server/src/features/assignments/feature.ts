import type { Feature } from "../../platform/feature";
import { routes } from "./routes";
import { forgetUnattached } from "./unattachedUploads";

export const assignmentsFeature: Feature = { routes, sweeps: [forgetUnattached] };

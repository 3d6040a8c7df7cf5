import type { Feature } from "../../platform/feature";
import { forgetExpired } from "./forgetExpired";
import { adminRoutes, publicRoutes, routes } from "./routes";
import { sendMagicLinks } from "./sendMagicLinks";

export const accountsFeature: Feature = { routes, publicRoutes, adminRoutes, sweeps: [sendMagicLinks, forgetExpired] };

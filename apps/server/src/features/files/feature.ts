import type { Feature } from "../../platform/feature";
import { serveFiles } from "./serveFiles";
import { servePackages } from "./servePackages";

export const filesFeature: Feature = {
  publicRoutes(app, platform) {
    serveFiles(app, platform);
    servePackages(app, platform);
  },
};

import { fileKeyParams, fileLink } from "@companion/core/contracts/files";
import type { Feature } from "../../platform/feature";
import { linkToFile } from "./linkToFile";
import { serveFiles } from "./serveFiles";
import { servePackages } from "./servePackages";

export const filesFeature: Feature = {
  routes(app, platform) {
    app.get("/files/:key", { schema: { params: fileKeyParams, response: { 200: fileLink } } }, (request) =>
      linkToFile(request.caller, platform, request.params.key),
    );
  },
  publicRoutes(app, platform) {
    serveFiles(app, platform);
    servePackages(app, platform);
  },
};

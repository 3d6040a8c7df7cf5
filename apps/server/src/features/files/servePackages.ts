import { HOST_PAGE, scormVersion } from "@companion/core/contracts/files";
import { lookup } from "mime-types";
import { z } from "zod";
import { notFound } from "../../platform/errors";
import type { App } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { hostPage } from "./hostPage";
import { asDownload, sendStored } from "./sendStored";
import { signedKey } from "./signedLinks";
import { findFile, unpackedKeyOf } from "./storedFiles";

const method = ["GET", "HEAD"];

export function servePackages(app: App, platform: Platform): void {
  const { db, storage, settings } = platform;
  const contentHost = settings.contentUrl && new URL(settings.contentUrl).hostname;
  const headers = {
    "cache-control": "private, max-age=3600",
    "content-security-policy": `frame-ancestors 'self' ${settings.publicUrl}`,
    // Embedded video players refuse a page that names no origin. The path, which is signed, is not told.
    "referrer-policy": "strict-origin-when-cross-origin",
  };

  app.route({
    method,
    url: "/packages/:signature/*",
    schema: { hide: true, params: z.object({ signature: z.string(), "*": z.string() }) },
    async handler(request, reply) {
      // On the app's own host, a package's scripts could read the token.
      if (request.hostname !== contentHost) throw notFound("address");
      const key = signedKey(platform, "package", request.params.signature);
      const path = request.params["*"];
      // Packages expect a plain web server, and hold old scripts with careless types.
      void reply.removeHeader("x-frame-options").removeHeader("x-content-type-options");
      if (path === HOST_PAGE) {
        const { scorm12, scorm2004 } = (await findFile(db, key))?.packages ?? {};
        const version = (scorm12 ?? scorm2004)?.version;
        if (version)
          return reply
            .headers(headers)
            .type("text/html; charset=utf-8")
            .send(await hostPage(version));
      }
      const storageKey = unpackedKeyOf(key, path.replace(/\/+/g, "/"));
      const size = await storage.sizeOf(storageKey);
      if (size === null) throw notFound("file");
      const type = lookup(path) || "application/octet-stream";
      return sendStored(request, reply, storage, { storageKey, size, headers: { ...headers, "content-type": type } });
    },
  });

  // A phone keeps a copy beside each package that it downloads.
  app.get("/scorm-host/:version", { schema: { params: z.object({ version: scormVersion }) } }, async (request, reply) =>
    reply
      .header("content-disposition", asDownload(HOST_PAGE))
      .type("application/octet-stream")
      .send(await hostPage(request.params.version)),
  );
}

import { fileKeyParams } from "@companion/core/contracts/files";
import { z } from "zod";
import { notFound } from "../../platform/errors";
import type { App } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { asDownload, sendStored } from "./sendStored";
import { signedKey } from "./signedLinks";
import { findFile, storageKeyOf, type FileRow } from "./storedFiles";

const method = ["GET", "HEAD"];
const SHOWN_IN_PLACE = /^(video\/|application\/(pdf|mp4)$)/;

export function serveFiles(app: App, platform: Platform): void {
  const { db, storage } = platform;

  app.route({
    method,
    url: "/signed/:signature/:name",
    schema: { hide: true, params: z.object({ signature: z.string(), name: z.string() }) },
    async handler(request, reply) {
      const file = await findFile(db, signedKey(platform, "file", request.params.signature));
      if (!file) throw notFound("file");
      const headers = { ...presentationOf(file), "cache-control": "private, max-age=900", etag: `"${file.sha256}"` };
      return sendStored(request, reply, storage, { storageKey: storageKeyOf(file.key), size: file.size, headers });
    },
  });

  app.route({
    method,
    url: "/pictures/:key",
    schema: { hide: true, params: fileKeyParams },
    async handler(request, reply) {
      const file = await findFile(db, request.params.key);
      if (file?.purpose !== "picture" && file?.purpose !== "avatar") throw notFound("picture");
      const headers = {
        "content-type": file.mime,
        "cache-control": "private, max-age=31536000, immutable",
        "content-security-policy": "default-src 'none'; style-src 'unsafe-inline'; sandbox",
      };
      return sendStored(request, reply, storage, { storageKey: storageKeyOf(file.key), size: file.size, headers });
    },
  });
}

/** This is the app's own host, so nothing that could hold a script is shown in place, and no upload at all. */
function presentationOf({ purpose, mime, name }: FileRow): Record<string, string> {
  if (purpose !== "upload" && SHOWN_IN_PLACE.test(mime)) return { "content-type": mime };
  return { "content-type": "application/octet-stream", "content-disposition": asDownload(name) };
}

import { ok, okReply } from "@companion/core/contracts/common";
import {
  alreadyPublished,
  contentFile,
  contentFileList,
  publication,
  publishedFile,
} from "@companion/core/contracts/publishing";
import { publishReport } from "@companion/core/contracts/publishReport";
import { limits } from "@companion/core/limits";
import type { Routes } from "../../platform/feature";
import { findPublished } from "./findPublished";
import { publish } from "./publish";
import { discardFiles, missingFiles, stageFile } from "./stagedFiles";

const CONTENT = "/tenants/:tenant/content";
const bodyLimit = limits.backOfficeRequestBytes;

export const adminRoutes: Routes = (app, platform) => {
  // Left unread, for the upload to stream.
  app.addContentTypeParser("application/octet-stream", (_request, _body, done) => done(null));

  app.get(CONTENT, { schema: { response: { 200: alreadyPublished } } }, ({ admin }) =>
    findPublished(platform.db, admin.tenantId),
  );

  app.post(CONTENT, { bodyLimit, schema: { body: publication, response: { 200: publishReport } } }, ({ admin, body }) =>
    publish(admin, body, platform),
  );

  app.post(
    `${CONTENT}/missing-files`,
    { bodyLimit, schema: { body: contentFileList, response: { 200: contentFileList } } },
    ({ admin, body }) => missingFiles(admin, body.items, platform),
  );

  app.put(
    `${CONTENT}/files/:purpose/:sha256`,
    {
      schema: {
        params: contentFile.loose(),
        querystring: publishedFile.pick({ name: true }),
        response: { 200: okReply },
      },
    },
    ({ admin, params: { purpose, sha256 }, query, raw }) =>
      stageFile(admin, { purpose, sha256, name: query.name, body: raw }, platform).then(ok),
  );

  app.post(
    `${CONTENT}/discard-files`,
    { bodyLimit, schema: { body: contentFileList, response: { 200: okReply } } },
    ({ admin, body }) => discardFiles(admin, body.items, platform).then(ok),
  );
};

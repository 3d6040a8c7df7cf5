import { uploadedFile, uploadQuery } from "@companion/core/contracts/assignments";
import multipart from "@fastify/multipart";
import { invalidField } from "../../platform/errors";
import type { Routes } from "../../platform/feature";
import { receiveUpload } from "./receiveUpload";

const notAFile = (): Error => invalidField("file", "Expected one whole file, sent as multipart/form-data");

export const uploadRoute: Routes = async (app, platform) => {
  // The size is counted as the file is stored. The parser's own limit would cut it short instead.
  await app.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 } });

  app.post(
    "/uploads",
    { schema: { consumes: ["multipart/form-data"], querystring: uploadQuery, response: { 200: uploadedFile } } },
    async (request) => {
      const part = await request.file().catch(() => undefined);
      try {
        if (!part) throw notAFile();
        const { file, filename } = part;
        return await receiveUpload(request.caller, { file, filename: request.query.name ?? filename }, platform);
      } catch (error) {
        const wasCutShort = part?.file.errored || part?.file.readableAborted;
        throw wasCutShort ? notAFile() : error;
      } finally {
        // Some clients read no reply until all of their request has been taken.
        request.raw.unpipe().resume();
      }
    },
  );
};

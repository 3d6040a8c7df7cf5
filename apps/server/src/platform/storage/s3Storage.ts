import { Readable } from "node:stream";
import { NotFound, paginateListObjectsV2, S3, S3ServiceException } from "@aws-sdk/client-s3";
import { ApiError } from "../errors";
import type { Log } from "../log";
import type { S3Settings } from "../settings";
import type { Storage } from "./storage";

export function s3Storage({ bucket: Bucket, endpoint, region, credentials }: S3Settings, log: Log): Storage {
  const s3 = new S3({
    endpoint,
    region,
    credentials,
    // Self-hosted stores have no host name per bucket, and many lack the newer checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    defaultsMode: "standard",
    // Each video being watched holds a socket.
    requestHandler: { connectionTimeout: 5_000, httpAgent: { maxSockets: 2_000 }, httpsAgent: { maxSockets: 2_000 } },
  });

  function explainOutage(error: unknown): never {
    if (error instanceof S3ServiceException && error.$fault === "client") throw error;
    log.error({ err: error }, "The file store did not answer");
    throw new ApiError(503, "storage_unavailable", "The file store is not answering. Try again shortly.");
  }

  return {
    async put(Key, Body, ContentLength) {
      // The client does not watch the stream: unheard, its error would hang the upload and end the process.
      const broken = new AbortController();
      if (Body instanceof Readable) Body.once("error", (error) => broken.abort(error));
      await s3
        .putObject({ Bucket, Key, Body, ContentLength }, { abortSignal: broken.signal })
        .catch((error: unknown) => {
          broken.signal.throwIfAborted();
          explainOutage(error);
        });
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range }).catch(explainOutage)).Body as Readable;
    },
    sizeOf: (Key) =>
      s3.headObject({ Bucket, Key }).then(
        (head) => head.ContentLength ?? 0,
        (error: unknown) => (error instanceof NotFound ? null : explainOutage(error)),
      ),
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }).catch(explainOutage);
    },
    async *list(Prefix) {
      for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix })) {
        yield* (page.Contents ?? []).flatMap((object) => object.Key ?? []);
      }
    },
  };
}

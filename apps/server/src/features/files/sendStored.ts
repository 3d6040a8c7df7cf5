import type { FastifyReply, FastifyRequest } from "fastify";
import parseRange from "range-parser";
import { ApiError } from "../../platform/errors";
import type { ByteRange, Storage } from "../../platform/storage/storage";

export interface Sendable {
  storageKey: string;
  size: number;
  headers: Record<string, string>;
}

/** Streams what is stored, or the range of it that was asked for. */
export async function sendStored(
  request: FastifyRequest,
  reply: FastifyReply,
  storage: Storage,
  { storageKey, size, headers }: Sendable,
): Promise<FastifyReply> {
  const range = rangeOf(request, reply, size);
  // Fastify would read a stream to its end to answer HEAD.
  const body = request.method === "HEAD" ? undefined : await storage.read(storageKey, range);
  if (range) void reply.status(206).header("content-range", `bytes ${range.start}-${range.end}/${size}`);
  const length = range ? range.end - range.start + 1 : size;
  return reply.headers({ ...headers, "accept-ranges": "bytes", "content-length": length }).send(body);
}

/** HTTP lets a server ignore a Range header that is malformed or asks for several ranges. */
function rangeOf(request: FastifyRequest, reply: FastifyReply, size: number): ByteRange | undefined {
  const asked = request.headers.range;
  if (!asked?.startsWith("bytes=")) return undefined;
  const ranges = parseRange(size, asked, { combine: true });
  if (ranges === -1) {
    void reply.header("content-range", `bytes */${size}`);
    throw new ApiError(416, "bad_range", `The file has ${size} bytes.`);
  }
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

export function asDownload(name: string): string {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename*=UTF-8''${encoded}`;
}

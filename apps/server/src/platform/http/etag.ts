import { hash } from "node:crypto";
import type { onSendHookHandler } from "fastify";

/** A route's `onSend`: tags a reply by its content, and answers 304 to whoever has it already. */
export const withEtag: onSendHookHandler = (request, reply, payload, done) => {
  if (reply.statusCode !== 200 || !(typeof payload === "string" || Buffer.isBuffer(payload)))
    return done(null, payload);
  const tag = `"${hash("sha1", payload, "base64url")}"`;
  void reply.header("etag", tag);
  // A proxy that compresses replies marks their tags as weak, with a prefix.
  if (!request.headers["if-none-match"]?.includes(tag)) return done(null, payload);
  void reply.code(304);
  return done(null, null);
};

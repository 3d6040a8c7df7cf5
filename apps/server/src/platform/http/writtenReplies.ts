import type { FastifyReply } from "fastify";
import type { FastifySerializerCompiler } from "fastify/types/schema";

/**
 * A `serializerCompiler` for the busiest routes, whose replies hold their contract's fields and no others. It skips
 * the check against the contract, which costs as much as the query; their tests make that check instead.
 */
export const asBuilt: FastifySerializerCompiler<unknown> = () => (reply) => JSON.stringify(reply);

/** The same for a reply that is JSON already. */
export function sendJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type("application/json; charset=utf-8").send(json);
}

/** Each item is encoded apart, since one curly quote would make the whole text slow to encode. */
export function listJson(items: readonly string[]): Buffer {
  const separated = items.map((item, index) => (index === 0 ? item : `,${item}`));
  return Buffer.concat(['{"items":[', ...separated, "]}"].map((part) => Buffer.from(part)));
}

import type { ErrorReply } from "@companion/core/contracts/common";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError, invalidField } from "../errors";
import { underlyingError } from "../log";

const unavailable = new ApiError(503, "unavailable", "The database is not answering. Try again shortly.");
const diskFull = new ApiError(507, "disk_full", "The server's disk is full, so nothing was saved.");
const internal = new ApiError(500, "internal", "Something went wrong on the server. Try again.");

/** PostgreSQL's classes for a lost connection, a deadlock, too many clients and a shutdown, and Node's own codes. */
const PASSING_FAULT = /^(08|40|53300|57P|ECONN|EPIPE|ETIMEDOUT)/;

function asServerFault(thrown: Error): ApiError {
  const { code = "", message } = underlyingError(thrown) as NodeJS.ErrnoException;
  if (code === "ENOSPC" || code === "53100") return diskFull;
  // pg gives no code for a connection that ends under it, or for a wait on the pool that times out.
  const connectionLost =
    !code && (thrown instanceof DrizzleQueryError || !(thrown instanceof TypeError)) && /connect/i.test(message);
  return PASSING_FAULT.test(code) || connectionLost ? unavailable : internal;
}

function asRefusal(error: FastifyError, request: FastifyRequest): ApiError | null {
  if (error instanceof ApiError) return error;
  const [invalid] = error.validation ?? [];
  if (invalid) {
    const field = invalid.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return invalidField(field ?? "request", invalid.message ?? "Invalid input");
  }
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new ApiError(413, "too_large", `The request is larger than the limit of ${megabytes} MB.`);
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? new ApiError(status, "invalid_request", error.message) : null;
}

/** Fastify's own 500 would show the failed SQL and its parameters. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, "A request failed");
  const { status, code, message } = refusal ?? asServerFault(error);
  const body: ErrorReply = { code, message };
  void reply.status(status).type("application/json").header("cache-control", "no-store").send(JSON.stringify(body));
}

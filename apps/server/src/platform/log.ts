import { DrizzleQueryError } from "drizzle-orm";
import { destination, pino, type Logger } from "pino";
import type { Settings } from "./settings";

export type Log = Logger;

/** Drizzle's wrapper quotes the statement's parameters, which are people's data. The driver's error does not. */
export function underlyingError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function describeError(thrown: unknown): object {
  const error = underlyingError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { name, code, message, stack, cause: cause ? describeError(cause) : undefined };
}

/** JSON lines on standard output. A request is logged by its route's pattern, as its URL may hold a token. */
export function createLog(level: Settings["logLevel"]): Log {
  const serializers = { err: describeError, req: () => undefined, res: () => undefined };
  return pino(
    { level, serializers, timestamp: pino.stdTimeFunctions.isoTime },
    destination({ sync: false, minLength: 8192, periodicFlush: 250 }),
  );
}

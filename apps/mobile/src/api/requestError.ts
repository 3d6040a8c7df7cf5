import { errorReply } from "@companion/core/contracts/common";

/** Every failed request, in one shape. A `status` of 0 means that the server never answered. */
export interface RequestError {
  status: number;
  code: string;
  message: string;
}

export const unreachable: RequestError = {
  status: 0,
  code: "unreachable",
  message: "Can’t reach the server. Check your connection and try again.",
};

function unexpected(status: number): RequestError {
  return { status, code: "unexpected", message: "Something went wrong. Try again in a moment." };
}

/** What a reply that is not a success says. A proxy's says nothing that we can show. */
export function refusal(status: number, body: unknown): RequestError {
  const reply = errorReply.safeParse(body);
  return reply.success ? { status, ...reply.data } : unexpected(status);
}

export function isRequestError(error: unknown): error is RequestError {
  return typeof error === "object" && error !== null && !(error instanceof Error) && "status" in error;
}

/** Whatever a request threw or a query holds as its `error`. */
export function asRequestError(error: unknown): RequestError {
  return isRequestError(error) ? error : unexpected(500);
}

/** The same request may well succeed later. */
export function isPassing({ status }: RequestError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

/** The server no longer gives this user what was asked for, so a stored copy must not stand in for it. */
export function isGone(error: unknown): boolean {
  return [403, 404].includes(asRequestError(error).status);
}

/** A refusal whose code and message are meant for the caller. Any other error reaches them as a bare 500. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also the answer for what belongs to another tenant or learner, so that ids reveal nothing. */
export function notFound(what: string): ApiError {
  return new ApiError(404, "not_found", `This ${what} does not exist, or is no longer available.`);
}

export function invalidField(field: string, reason: string): ApiError {
  return new ApiError(400, "invalid_request", `${field}: ${reason}`);
}

/** A fault that whoever ran the command can mend: it is printed as a message, with no stack. */
export class UsageError extends Error {}

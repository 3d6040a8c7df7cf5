import type { Finding } from "./findings";

/** The whole file is refused. The message names the cause; the caller adds the file's name. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

/** For a `catch`: a refusal becomes the file's fault, and any other error is thrown on. */
export function faultOf(error: unknown, file: string): Finding {
  if (!(error instanceof UnreadableFile)) throw error;
  return { file, line: error.line ?? null, reason: error.message };
}

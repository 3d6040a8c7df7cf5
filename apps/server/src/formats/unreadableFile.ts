/** The whole file is refused. The message names the cause; the caller adds the file's name. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

import { stripVTControlCharacters } from "node:util";
import type { ServerOptions } from "./command";

/** The command's one result: the data with `--json`, else the sentences. */
export function printResult({ json, dryRun }: ServerOptions, data: object, text: string): void {
  if (json) console.log(JSON.stringify(dryRun ? { ...data, dryRun } : data, null, 2));
  else console.log(stripVTControlCharacters(dryRun ? `${text}\nThis was a dry run: nothing was changed.` : text));
}

/** Progress goes to standard error, so that the result can be piped. */
export function printProgress(text: string): void {
  console.error(stripVTControlCharacters(text));
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}

const STILL_WORKING_SECONDS = 5;

/** Says every few seconds that long work is still going on. */
export async function whileWaiting<Result>(work: Promise<Result>): Promise<Result> {
  let seconds = 0;
  const timer = setInterval(
    () => printProgress(`Still working, ${(seconds += STILL_WORKING_SECONDS)} s…`),
    STILL_WORKING_SECONDS * 1000,
  );
  try {
    return await work;
  } finally {
    clearInterval(timer);
  }
}

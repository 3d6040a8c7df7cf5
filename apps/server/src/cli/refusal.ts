import { describeFindings, type Finding } from "../formats/findings";
import { ApiError } from "../platform/errors";

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}

/** Ends a command whose files have faults, listing them. */
export function refuseIfFaulty(faults: Finding[], consequence: string): void {
  if (faults.length === 0) return;
  throw new ApiError(
    422,
    "faulty_files",
    `${describeFindings(faults)}\n${counted(faults.length, "fault")}. ${consequence}`,
  );
}

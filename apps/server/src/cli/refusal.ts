import { describeFindings, type Finding } from "../formats/findings";
import { ApiError } from "../platform/errors";
import { counted } from "./output";

/** Ends a command whose files have faults, listing them. */
export function refuseIfFaulty(faults: Finding[], consequence: string): void {
  if (faults.length === 0) return;
  throw new ApiError(
    422,
    "faulty_files",
    `${describeFindings(faults)}\n${counted(faults.length, "fault")}. ${consequence}`,
  );
}

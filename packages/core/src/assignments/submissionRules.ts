import type { Assignment, SubmissionStatus } from "../contracts/assignments";
import type { Refusal } from "./fileRules";

type Deadline = Pick<Assignment, "dueAt" | "allowLate">;

export function isPastDue({ dueAt }: Deadline, now: Date): boolean {
  return dueAt !== null && now.getTime() > Date.parse(dueAt);
}

/** Files can change until the work is handed in, and again once it is withdrawn. */
export function isHandedIn(status: SubmissionStatus | undefined): boolean {
  return status === "submitted" || status === "late" || status === "graded";
}

export function handInRefusal(deadline: Deadline, fileCount: number, now: Date): Refusal | null {
  if (isPastDue(deadline, now) && !deadline.allowLate) {
    return { code: "past_due", message: "The due date has passed, and this assignment does not accept late work." };
  }
  return fileCount === 0 ? { code: "no_files", message: "Attach at least one file." } : null;
}

export function handInStatus(deadline: Deadline, now: Date): "submitted" | "late" {
  return isPastDue(deadline, now) ? "late" : "submitted";
}

export function withdrawRefusal(deadline: Deadline, status: SubmissionStatus | undefined, now: Date): Refusal | null {
  const refusal = (message: string): Refusal => ({ code: "cannot_withdraw", message });
  if (status === "graded") return refusal("This work has been graded, so it cannot be withdrawn.");
  if (!isHandedIn(status)) return refusal("Nothing has been submitted.");
  return status === "late" || isPastDue(deadline, now) ? refusal("Work cannot be withdrawn after the due date.") : null;
}

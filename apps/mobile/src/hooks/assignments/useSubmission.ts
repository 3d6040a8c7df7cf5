import { handInRefusal } from "@companion/core/assignments/submissionRules";
import type { Assignment } from "@companion/core/contracts/assignments";
import { useState } from "react";
import { changeSubmission, detachFile } from "@/services/assignments";
import { useAppDispatch } from "@/store/hooks";
import { asRequestError, type RequestError } from "../requestErrors";
import { toast } from "../toast";
import { useConfirm } from "../useConfirm";
import { useIsOnline } from "../useIsOnline";

type Action = "submit" | "withdraw" | "remove";

export interface SubmissionActions {
  busyWith: Action | null;
  failure: RequestError | null;
  /** Asks first if some picked files never arrived, and so would be missing. */
  submit(missingNames: string[]): Promise<void>;
  withdraw(): Promise<void>;
  remove(key: string): Promise<void>;
}

export function useSubmission(assignment: Assignment, refresh: () => unknown): SubmissionActions {
  const { id, submission, serverTime } = assignment;
  const dispatch = useAppDispatch();
  const confirm = useConfirm(submission?.status);
  const [busyWith, setBusyWith] = useState<Action | null>(null);
  const [failure, setFailure] = useState<RequestError | null>(null);

  // A failure is shown for as long as what could have caused it stays the same.
  const causes = [useIsOnline(), submission?.status, assignment.dueAt].join();
  const [lastCauses, setLastCauses] = useState(causes);
  if (causes !== lastCauses) {
    setLastCauses(causes);
    setFailure(null);
  }

  async function run(action: Action, request: Promise<unknown>, success?: string): Promise<void> {
    setBusyWith(action);
    setFailure(null);
    await request.then(
      () => success && toast.success(success),
      (error: unknown) => setFailure(asRequestError(error)),
    );
    setBusyWith(null);
  }

  return {
    busyWith,
    failure,
    async submit(missingNames) {
      const refusal = handInRefusal(assignment, submission?.files.length ?? 0, new Date(serverTime));
      if (refusal) {
        setFailure({ status: 409, ...refusal });
        // The due date may have been moved since.
        return void refresh();
      }
      const question = {
        title: "Submit without every file?",
        message: `These did not upload: ${missingNames.join(", ")}.`,
        confirmLabel: "Submit anyway",
      };
      if (missingNames.length > 0 && !(await confirm(question))) return;
      await run("submit", dispatch(changeSubmission(id, { action: "submit" })), "Your work is submitted.");
    },
    async withdraw() {
      const question = {
        title: "Withdraw your work?",
        message: "Your files stay, but nobody grades them until you submit again.",
        confirmLabel: "Withdraw",
        destructive: true,
      };
      if (await confirm(question)) await run("withdraw", dispatch(changeSubmission(id, { action: "withdraw" })));
    },
    remove: (key) => run("remove", dispatch(detachFile(id, key))),
  };
}

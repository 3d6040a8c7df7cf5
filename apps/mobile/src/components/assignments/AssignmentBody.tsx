import { isHandedIn, isPastDue, withdrawRefusal } from "@companion/core/assignments/submissionRules";
import type { Assignment } from "@companion/core/contracts/assignments";
import type { ReactElement } from "react";
import { useAttaching } from "@/hooks/assignments/useAttaching";
import { useSubmission } from "@/hooks/assignments/useSubmission";
import type { RequestError } from "@/hooks/requestErrors";
import { useDates } from "@/hooks/useDates";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ActionBar } from "../common/ActionBar";
import { Button } from "../common/Button";
import { GroupLabel } from "../common/GroupLabel";
import { Notice } from "../common/Notice";
import { ScrollBody } from "../common/ScrollBody";
import { Text } from "../common/Text";
import { AssignmentHead } from "./AssignmentHead";
import { AttachControls } from "./AttachControls";
import { GradeCard } from "./GradeCard";
import { SubmissionFiles } from "./SubmissionFiles";

function Obstacle({ isOnline, failure }: { isOnline: boolean; failure: RequestError | null }): ReactElement | null {
  if (!isOnline || failure?.status === 0) {
    return <Notice tone="warning" icon="cloud-offline" message="Connection needed" className="w-full" />;
  }
  return failure && <Notice tone="danger" message={failure.message} className="w-full" />;
}

interface AssignmentBodyProps {
  assignment: Assignment;
  onRefresh(): unknown;
}

export function AssignmentBody({ assignment, onRefresh }: AssignmentBodyProps): ReactElement {
  const { brief, maxFiles, allowLate, serverTime, submission } = assignment;
  const attaching = useAttaching(assignment);
  const { busyWith, failure, submit, withdraw, remove } = useSubmission(assignment, onRefresh);
  const isOnline = useIsOnline();
  const dates = useDates();

  // The server's clock decides what is late, so the phone's is not asked.
  const now = new Date(serverTime);
  const files = submission?.files ?? [];
  const isOpen = !isHandedIn(submission?.status);
  const isOverdue = isOpen && isPastDue(assignment, now);
  const isFull = files.length + attaching.pending.length >= maxFiles;
  const canWithdraw = !withdrawRefusal(assignment, submission?.status, now);
  const disabled = !isOnline || busyWith !== null || attaching.isUploading;

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <AssignmentHead assignment={assignment} isOverdue={isOverdue} />
        {isOverdue && (
          <Notice
            tone="muted"
            message={allowLate ? "You can still submit. It will be marked late." : "Late work is not accepted."}
          />
        )}
        <GradeCard assignment={assignment} />
        <GroupLabel title="Brief" />
        <Text selectable>{brief}</Text>
        <GroupLabel title="Your files" detail={isOpen ? `${files.length} / ${maxFiles}` : undefined} />
        <SubmissionFiles files={files} editing={isOpen ? { attaching, disabled, remove } : undefined} />
        {isOpen && <AttachControls attaching={attaching} maxFiles={maxFiles} disabled={disabled || isFull} />}
        {submission?.submittedAt && (
          <Text variant="caption" tone="muted" className="text-center">
            {`Handed in ${dates.dateAndTime(submission.submittedAt)}.${submission.grade === null ? " Awaiting grading." : ""}`}
          </Text>
        )}
      </ScrollBody>
      {(isOpen || canWithdraw || failure) && (
        <ActionBar>
          <Obstacle isOnline={isOnline} failure={failure} />
          {isOpen && (
            <Button
              label="Submit"
              className="grow"
              busy={busyWith === "submit"}
              disabled={disabled || files.length === 0}
              onPress={() => submit(attaching.pending.map(({ file }) => file.name))}
            />
          )}
          {canWithdraw && (
            <Button
              label="Withdraw submission"
              variant="outlined"
              className="grow"
              busy={busyWith === "withdraw"}
              disabled={!isOnline}
              onPress={withdraw}
            />
          )}
        </ActionBar>
      )}
    </>
  );
}

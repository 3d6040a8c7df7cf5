import type { SessionDetail } from "@companion/core/contracts/sessions";
import { canJoin, hasEnded, hasStarted } from "@companion/core/sessions/schedule";
import { hasSeat, isBooked, seatsLeft } from "@companion/core/sessions/seats";
import type { ReactElement } from "react";
import { useSessionActions } from "@/hooks/sessions/useSessionActions";
import { useNow } from "@/hooks/useNow";
import { ActionBar } from "../common/ActionBar";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { ScrollBody } from "../common/ScrollBody";
import { SessionFacts } from "./SessionFacts";

interface SessionBodyProps {
  session: SessionDetail;
  onRefresh(): unknown;
}

export function SessionBody({ session, onRefresh }: SessionBodyProps): ReactElement {
  const { myStatus, meetingUrl, overlaps, leading } = session;
  const actions = useSessionActions(session);
  const now = useNow();

  if (hasEnded(session, now)) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <SessionFacts session={session} />
        <Notice tone="muted" message="This session has ended." />
      </ScrollBody>
    );
  }

  const booked = isBooked(myStatus);
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <SessionFacts session={session} />
        {overlaps.length > 0 && (
          <Notice
            tone="warning"
            title="Overlaps another of your sessions"
            message={overlaps.map(({ title }) => title).join("\n")}
          />
        )}
        {myStatus === "waitlisted" && <Notice message="If a seat comes free, you will be enrolled and notified." />}
        {(hasSeat(myStatus) || leading) && (
          <Button
            variant="soft"
            size="medium"
            icon="calendar"
            label="Add to calendar"
            onPress={actions.addToCalendar}
          />
        )}
        {booked && hasStarted(session, now) && (
          <Notice tone="muted" message="This session has started, so you can no longer cancel." />
        )}
        {booked && !hasStarted(session, now) && (
          <Button
            variant="softDanger"
            size="medium"
            label={myStatus === "waitlisted" ? "Leave waitlist" : "Cancel enrollment"}
            busy={actions.isBooking}
            onPress={actions.cancel}
          />
        )}
      </ScrollBody>
      {(!booked || meetingUrl !== null) && (
        <ActionBar>
          {!booked && (
            <Button
              variant={leading ? "outlined" : "filled"}
              label={seatsLeft(session) > 0 ? "Enroll" : "Enroll on the waitlist"}
              busy={actions.isBooking}
              onPress={actions.enroll}
              className="flex-1"
            />
          )}
          {meetingUrl !== null && (
            <Button
              icon="videocam"
              label="Join"
              disabled={!canJoin(session, now)}
              onPress={actions.join}
              className="flex-1"
            />
          )}
        </ActionBar>
      )}
    </>
  );
}

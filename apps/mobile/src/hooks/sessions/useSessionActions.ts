import type { SeatStatus, Session } from "@companion/core/contracts/sessions";
import { openSettings } from "expo-linking";
import { addToCalendar } from "@/device/calendar";
import { openExternalLink } from "@/device/externalLinks";
import { sessionsApi } from "@/services/sessions";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";
import { useConfirm } from "../useConfirm";

const { useQueryState: useSessionState } = sessionsApi.endpoints.session;

export interface SessionActions {
  isBooking: boolean;
  enroll(): void;
  cancel(): void;
  join(): void;
  addToCalendar(): void;
}

const confirmations: Partial<Record<SeatStatus, string>> = {
  enrolled: "You’re enrolled",
  waitlisted: "You’re on the waitlist",
  cancelled: "Enrollment cancelled",
};

export function useSessionActions(session: Session): SessionActions {
  const confirm = useConfirm(session.myStatus);
  const [changeBooking, { data: booking, isLoading }] = sessionsApi.useChangeBookingMutation();
  const { isFetching } = useSessionState(session.id);
  // The seats and the meeting link come with the session, which is read again after a booking.
  const isCatchingUp = isFetching && booking !== undefined && booking.status !== session.myStatus;

  function book(wanted: boolean): void {
    changeBooking({ sessionId: session.id, wanted })
      .unwrap()
      .then(({ status }) => toast.success(confirmations[status] ?? "Saved"), toastFailure);
  }

  async function cancel(): Promise<void> {
    const question =
      session.myStatus === "waitlisted"
        ? { title: "Leave the waitlist?", message: "You will lose your place in line.", confirmLabel: "Leave" }
        : { title: "Give up your seat?", message: "It goes to the next person waiting.", confirmLabel: "Give up seat" };
    if (await confirm({ ...question, cancelLabel: "Keep it", destructive: true })) book(false);
  }

  async function offerToCalendar(): Promise<void> {
    const { venueName, venueAddress, meetingUrl, courseTitle } = session;
    const location = [venueName, venueAddress].filter(Boolean).join(", ") || (meetingUrl ?? "");
    const notes = [courseTitle, meetingUrl].filter(Boolean).join("\n");
    if ((await addToCalendar({ ...session, location, notes })) === "offered") return;
    const message = "Allow access to your calendar in Settings, then try again.";
    if (await confirm({ title: "Calendar access is off", message, confirmLabel: "Open Settings" }))
      await openSettings();
  }

  return {
    isBooking: isLoading || isCatchingUp,
    enroll: () => book(true),
    cancel: () => void cancel(),
    join: () =>
      void openExternalLink(session.meetingUrl ?? "").catch(() => toast.error("Couldn’t open the meeting link.")),
    addToCalendar: () => void offerToCalendar().catch(() => toast.error("Couldn’t open your calendar.")),
  };
}

import type { SeatStatus, Session, SessionMode } from "@companion/core/contracts/sessions";
import { seatsLeft } from "@companion/core/sessions/seats";
import type { DateFormats } from "@/format/dates";
import { countOf } from "@/format/quantities";
import type { IconName } from "../common/Icon";
import type { PillProps } from "../common/Pill";

export const modeLooks: Record<SessionMode, { label: string; icon: IconName }> = {
  in_person: { label: "In-person", icon: "location" },
  virtual: { label: "Virtual", icon: "videocam" },
};

const statusPills: Partial<Record<SeatStatus, PillProps>> = {
  enrolled: { label: "Enrolled", tone: "success", icon: "checkmark-circle" },
  attended: { label: "Attended", tone: "success", icon: "checkmark-done" },
  no_show: { label: "No-show", tone: "danger", icon: "close-circle" },
};

export function bookingPill({ myStatus, waitlistPlace }: Session): PillProps | undefined {
  if (myStatus === "waitlisted") return { label: `Waitlist no. ${waitlistPlace}`, tone: "warning", icon: "hourglass" };
  return myStatus ? statusPills[myStatus] : undefined;
}

export function seatsInWords(session: Session): string {
  return seatsLeft(session) === 0 ? "Full" : `${countOf(seatsLeft(session), "seat")} left`;
}

/** 9:00 – 10:30. The end names its day only when that is another. */
export function hoursInWords({ startAt, endAt }: Session, dates: DateFormats): string {
  const endDay = dates.date(startAt) === dates.date(endAt) ? "" : `${dates.weekdayAndDate(endAt)}, `;
  return `${dates.time(startAt)} – ${endDay}${dates.time(endAt)}`;
}

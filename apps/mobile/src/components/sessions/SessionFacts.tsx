import type { Session } from "@companion/core/contracts/sessions";
import { doorsOpenAt } from "@companion/core/sessions/schedule";
import { hasSeat } from "@companion/core/sessions/seats";
import type { ReactElement } from "react";
import { View } from "react-native";
import { formatNumber } from "@/format/quantities";
import { zoneName } from "@/format/zoneName";
import { useDates } from "@/hooks/useDates";
import { useUser } from "@/hooks/useUser";
import { Card } from "../common/Card";
import { Pill } from "../common/Pill";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { DateBlock } from "./DateBlock";
import { bookingPill, hoursInWords, modeLooks, seatsInWords } from "./sessionWords";

/** What, when and where, and how many seats are left. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const dates = useDates();
  const { timezone } = useUser();
  const { title, courseTitle, mode, startAt, venueName, venueAddress, meetingUrl, enrolledCount, capacity } = session;
  const booking = bookingPill(session);
  const noLink = hasSeat(session.myStatus) ? "Not published yet" : "Shown once you have a seat";
  return (
    <>
      <Card variant="hero" className="gap-4">
        <View className="gap-1">
          {courseTitle ? (
            <Text variant="captionStrong" tone="primary">
              {courseTitle}
            </Text>
          ) : null}
          <Text variant="hero" heading={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </View>
        <View className="flex-row items-center gap-4">
          <DateBlock moment={startAt} />
          <View className="flex-1">
            <Text variant="cardTitle">{`${dates.weekday(startAt)}, ${dates.date(startAt)}`}</Text>
            <Text variant="secondary" tone="muted">
              {hoursInWords(session, dates)}
            </Text>
            <Text variant="caption" tone="muted">{`Your time zone: ${zoneName(timezone)}`}</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Pill {...modeLooks[mode]} tone="primary" />
          {booking && <Pill {...booking} />}
        </View>
      </Card>
      <Card variant="rows">
        {(venueName ?? venueAddress) ? (
          <Row icon="location" title={venueName ?? "Venue"} detail={venueAddress ?? undefined} selectable />
        ) : null}
        {mode === "virtual" && <Row icon="videocam" title="Meeting link" detail={meetingUrl ?? noLink} selectable />}
        {meetingUrl !== null && (
          <Row
            icon="time"
            title={`Join from ${dates.time(doorsOpenAt(session))}`}
            detail={dates.day(doorsOpenAt(session))}
          />
        )}
        <Row
          icon="people"
          title={seatsInWords(session)}
          detail={`${formatNumber(enrolledCount)} of ${formatNumber(capacity)} taken`}
        />
      </Card>
    </>
  );
}

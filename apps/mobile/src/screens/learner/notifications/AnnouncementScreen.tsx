import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { Text } from "@/components/common/Text";
import { useAnnouncement } from "@/hooks/notifications/announcements";
import { useDates } from "@/hooks/useDates";
import type { ScreenProps } from "@/navigation/routes";

export function AnnouncementScreen({ route }: ScreenProps<"Announcement">): ReactElement {
  const query = useAnnouncement(route.params.announcementId);
  const dates = useDates();
  return (
    <Screen>
      <DetailHeader title="Announcement" />
      <QueryView query={query}>
        {({ title, body, courseTitle, authorName, createdAt }) => (
          <ScrollBody className="gap-4 px-4 pb-6">
            <Card variant="rows">
              <Row icon="megaphone" title={courseTitle} detail={`${authorName} · ${dates.dateAndTime(createdAt)}`} />
            </Card>
            <Text variant="hero" heading={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text selectable>{body}</Text>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

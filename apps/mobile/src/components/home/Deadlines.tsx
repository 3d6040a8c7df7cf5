import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { rowClass } from "@/components/common/RowContent";
import { SectionHead } from "@/components/common/SectionHead";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { markLooks } from "@/components/courses/Marks";
import { countOf } from "@/format/quantities";
import type { Home } from "@/hooks/courses/useHome";

export function Deadlines({ home }: { home: Home }): ReactElement {
  const { deadlines, deadlineCount, dueCourseCount, showDueCourses } = home;
  const seeAll = deadlineCount > deadlines.length && (
    <Button variant="plain" size="small" label={`All ${countOf(dueCourseCount, "course")}`} onPress={showDueCourses} />
  );

  return (
    <View className="gap-3">
      <SectionHead title="Deadlines" count={deadlineCount || undefined} action={seeAll} />
      <Card variant="rows">
        {deadlines.length === 0 && (
          <View className={rowClass}>
            <IconTile icon="checkmark" tone="success" />
            <Text variant="secondary" tone="muted" className="flex-1">
              Nothing is due in the next 7 days.
            </Text>
          </View>
        )}
        {deadlines.map(({ id, kind, title, detail, mark, open }) => {
          const { tone } = markLooks[mark.kind];
          return (
            <Tappable key={id} aria-label={`${title}, ${mark.text}, ${detail}`} onPress={open} className={rowClass}>
              <IconTile icon={kind === "course" ? "book" : "create"} tone={tone} />
              <View className="flex-1">
                <Text variant="label" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" tone="muted">
                  <Text variant="captionStrong" tone={tone}>
                    {mark.text}
                  </Text>
                  {` · ${detail}`}
                </Text>
              </View>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Tappable>
          );
        })}
      </Card>
    </View>
  );
}

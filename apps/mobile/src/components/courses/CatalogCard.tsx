import type { CatalogCourse } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Pill } from "@/components/common/Pill";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { offerWords } from "@/format/courses/cardWords";
import { factLine } from "@/format/factLine";
import { CourseCover } from "./CourseCover";

interface CatalogCardProps {
  course: CatalogCourse;
  isEnrolling: boolean;
  onOpen(): void;
  onEnroll(): void;
}

export function CatalogCard({ course, isEnrolling, onOpen, onEnroll }: CatalogCardProps): ReactElement {
  const { title, summary, enrolled } = course;

  return (
    <View className="rounded-2xl border border-border bg-card">
      <Tappable onPress={onOpen} className="flex-row gap-3 px-4 pb-2 pt-4">
        <CourseCover course={course} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="cardTitle" numberOfLines={3}>
            {title}
          </Text>
          {summary ? (
            <Text variant="secondary" tone="muted" numberOfLines={2}>
              {summary}
            </Text>
          ) : null}
        </View>
      </Tappable>
      <View className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 px-4 pb-3">
        <Text variant="caption" tone="muted" className="grow basis-32">
          {factLine(offerWords(course))}
        </Text>
        {enrolled ? (
          <Pill label="Enrolled" tone="success" icon="checkmark-circle" />
        ) : (
          <Button
            variant="soft"
            size="small"
            label="Enroll"
            spokenLabel={`Enroll in ${title}`}
            busy={isEnrolling}
            onPress={onEnroll}
          />
        )}
      </View>
    </View>
  );
}

import type { GradingItem } from "@companion/core/contracts/grading";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { GroupLabel } from "@/components/common/GroupLabel";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { QuestionPicture } from "@/components/quizzes/QuestionPicture";
import { formatBytes } from "@/format/quantities";

export function SubmittedWork({
  item,
  onOpenFile,
}: {
  item: GradingItem;
  onOpenFile(key: string): void;
}): ReactElement {
  return (
    <>
      <GroupLabel title={item.kind === "essay" ? "Question" : "Brief"} />
      <Text variant="label">{item.prompt}</Text>
      <QuestionPicture path={item.imageUrl} place="review" />
      <GroupLabel title={item.kind === "essay" ? "Answer" : "Files"} />
      {item.text !== null && (
        <View className="rounded-2xl bg-surface p-4">
          <Text selectable>{item.text}</Text>
        </View>
      )}
      {item.files.length > 0 && (
        <Card variant="rows">
          {item.files.map(({ key, name, size }) => (
            <Row
              key={key}
              icon="document"
              title={name}
              detail={formatBytes(size)}
              spokenLabel={`Open ${name}, ${formatBytes(size)}`}
              onPress={() => onOpenFile(key)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

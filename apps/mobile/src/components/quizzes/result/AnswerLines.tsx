import type { AnswerLine, KeyLine } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { QuestionPicture } from "../QuestionPicture";

const marks = {
  right: { name: "checkmark-circle", tone: "success", label: "Right" },
  wrong: { name: "close-circle", tone: "danger", label: "Wrong" },
} as const;

interface AnswerLinesProps {
  lead: string;
  lines: (KeyLine & Partial<AnswerLine>)[];
}

export function AnswerLines({ lead, lines }: AnswerLinesProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="secondary" tone="muted">
        {lead}
      </Text>
      {lines.map(({ label, text, imageUrl, mark, feedback }, index) => (
        <View key={index} className="flex-row gap-2">
          {mark && <Icon {...marks[mark]} />}
          <View className="flex-1 gap-1">
            <QuestionPicture path={imageUrl} place="option" />
            <Text variant="secondary">{label === null ? text : `${label} → ${text || "left blank"}`}</Text>
            {feedback ? (
              <Text variant="secondary" tone="muted" className="border-l-2 border-border pl-2">
                {feedback}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

import type { AnswerValue, Question } from "@companion/core/contracts/quizzes";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { moveFocus } from "@/device/moveFocus";
import { factLine } from "@/format/factLine";
import { countOf } from "@/format/quantities";
import { QuestionPicture } from "./QuestionPicture";
import { viewOf } from "./questionTypes";

/** Past this, a prompt is a passage to read, not a headline. */
const HEADLINE_CHARACTERS = 140;

interface QuestionPageProps {
  question: Question;
  value: AnswerValue | undefined;
  onChange(value: AnswerValue): void;
  /** A control beside the instruction. */
  action?: ReactNode;
}

/** The prompt takes the focus with each new question. */
export function QuestionPage({ question, value, onChange, action }: QuestionPageProps): ReactElement {
  const { Input, instruction, rule } = viewOf(question.type);
  const prompt = useRef<View>(null);
  useEffect(() => {
    if (prompt.current) moveFocus(prompt.current);
  }, [question.id]);

  return (
    <View className="gap-3">
      <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="secondary" tone="muted" className="shrink">
          {instruction} · {factLine([countOf(question.points, "point")])}
        </Text>
        {action}
      </View>
      <View ref={prompt} accessible>
        <Text variant={question.prompt.length > HEADLINE_CHARACTERS ? "label" : "title"} heading={2}>
          {question.prompt || "Look at the picture."}
        </Text>
      </View>
      <QuestionPicture path={question.imageUrl} place="prompt" />
      {rule ? (
        <Text variant="secondary" tone="muted">
          {rule}
        </Text>
      ) : null}
      <Input question={question} value={value} onChange={onChange} />
    </View>
  );
}

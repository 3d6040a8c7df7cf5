import type { AnswerValue, Question } from "@companion/core/contracts/quizzes";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ScrollView } from "react-native";
import { ScrollBody } from "@/components/common/ScrollBody";
import { QuestionPage } from "../QuestionPage";
import { FlagToggle } from "./FlagToggle";

interface OpenQuestionProps {
  question: Question;
  value: AnswerValue | undefined;
  isFlagged: boolean;
  isSubmitting: boolean;
  onAnswer(questionId: string, value: AnswerValue): void;
  onToggleFlag(questionId: string): void;
}

/** One page serves every question in turn, which is quicker than making each anew. */
export function OpenQuestion(props: OpenQuestionProps): ReactElement {
  const { question, value, isFlagged, isSubmitting, onAnswer, onToggleFlag } = props;
  const page = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  return (
    <ScrollBody ref={page}>
      <View pointerEvents={isSubmitting ? "none" : "auto"}>
        <QuestionPage
          question={question}
          value={value}
          onChange={(changed) => !isSubmitting && onAnswer(question.id, changed)}
          action={<FlagToggle flagged={isFlagged} onPress={() => onToggleFlag(question.id)} />}
        />
      </View>
    </ScrollBody>
  );
}

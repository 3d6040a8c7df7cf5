import type { MarkedQuestion } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Pill } from "@/components/common/Pill";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { formatNumber } from "@/format/quantities";
import { QuestionPicture } from "../QuestionPicture";
import { viewOf } from "../questionTypes";
import { AnswerLines } from "./AnswerLines";
import { outcomePills } from "./wording";

interface MarkedCardProps {
  question: MarkedQuestion;
  /** Its place in the attempt. */
  number?: number;
  onReview(lessonId: string): void;
}

export function MarkedCard({ question, number, onReview }: MarkedCardProps): ReactElement {
  const { outcome, answer, rightAnswer, working, feedback, review, grader } = question;
  const { answerLead, alternativesLead } = viewOf(question.type);
  const earned = outcome === "awaiting_grading" ? "–" : formatNumber(question.earned);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Pill {...outcomePills[outcome]} />
        <Text variant="secondaryStrong">
          {earned} / {formatNumber(question.points)}
        </Text>
      </View>
      <Text variant="cardTitle" heading={2}>
        {number ? `${number}. ${question.prompt}` : question.prompt || "The picture"}
      </Text>
      <QuestionPicture path={question.imageUrl} place="review" />
      {answer.length > 0 && <AnswerLines lead={answerLead} lines={answer} />}
      {working && outcome !== "correct" ? <Text variant="secondaryStrong">{working}</Text> : null}
      {rightAnswer && outcome !== "correct" && (
        <View className="rounded-xl bg-success-tint p-3">
          <AnswerLines lead={(rightAnswer.length > 1 && alternativesLead) || "Right answer"} lines={rightAnswer} />
        </View>
      )}
      {grader && (
        <View className="gap-1 rounded-xl bg-primary-tint p-3">
          <Text variant="secondaryStrong">Graded by {grader.name}</Text>
          {grader.comment ? <Text variant="secondary">{grader.comment}</Text> : null}
        </View>
      )}
      {feedback ? (
        <View className="rounded-xl bg-surface p-3">
          <Text variant="secondary">{feedback}</Text>
        </View>
      ) : null}
      {review && (
        <Tappable
          role="link"
          onPress={() => onReview(review.lessonId)}
          className="-my-2 min-h-11 flex-row items-center gap-2"
        >
          <Icon name="play-circle-outline" tone="primary" />
          <Text variant="secondaryStrong" tone="primary" className="flex-1">
            Review “{review.title}”
          </Text>
        </Tappable>
      )}
    </Card>
  );
}

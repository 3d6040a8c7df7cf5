import type { AttemptResult } from "@companion/core/contracts/quizzes";
import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { moveFocus } from "@/device/moveFocus";
import { Card } from "../../common/Card";
import { Pill } from "../../common/Pill";
import { Text } from "../../common/Text";
import { ScoreRing } from "./ScoreRing";
import { changeOf, verdictOf } from "./wording";

export function ScoreCard({ result }: { result: AttemptResult }): ReactElement {
  const { title, tone, points, detail } = verdictOf(result);
  const change = changeOf(result);
  const verdict = useRef<View>(null);
  useEffect(() => {
    if (verdict.current) moveFocus(verdict.current);
  }, []);

  return (
    <Card variant="hero" className="flex-row flex-wrap items-center justify-center gap-4">
      <ScoreRing
        percent={result.percent}
        passPercent={result.passPercent}
        possiblePercent={result.highestPossible?.percent}
        tone={tone}
      />
      <View ref={verdict} accessible className="min-w-40 flex-1 items-start gap-0.5">
        <Text variant="hero" heading={2}>
          {title}
        </Text>
        <Text>{points}</Text>
        <Text variant="secondary" tone="muted" className="mb-1">
          {detail}
        </Text>
        {change && <Pill {...change} />}
      </View>
    </Card>
  );
}

import type { AttemptResult } from "@companion/core/contracts/quizzes";
import { useEffect, useRef, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { moveFocus } from "@/device/moveFocus";
import { ScoreRing } from "./ScoreRing";
import { changeOf, verdictOf } from "./wording";

/** Narrower than this, at normal text size, the verdict goes under the ring. */
const SIDE_BY_SIDE_WIDTH = 360;

export function ScoreCard({ result, takesFocus }: { result: AttemptResult; takesFocus?: boolean }): ReactElement {
  const { title, tone, points, detail } = verdictOf(result);
  const change = changeOf(result);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < SIDE_BY_SIDE_WIDTH;
  const align = isStacked ? "text-center" : "";
  const verdict = useRef<View>(null);
  useEffect(() => {
    if (takesFocus && verdict.current) moveFocus(verdict.current);
  }, [takesFocus]);

  return (
    <Card variant="hero" className={`items-center gap-4 ${isStacked ? "" : "flex-row"}`}>
      <ScoreRing
        percent={result.percent}
        passPercent={result.passPercent}
        possiblePercent={result.highestPossible?.percent}
        tone={tone}
      />
      <View ref={verdict} accessible className={`gap-0.5 ${isStacked ? "items-center" : "flex-1 items-start"}`}>
        <Text variant="hero" heading={2} className={align}>
          {title}
        </Text>
        <Text className={align}>{points}</Text>
        <Text variant="secondary" tone="muted" className={`mb-1 ${align}`}>
          {detail}
        </Text>
        {change && <Pill {...change} />}
      </View>
    </Card>
  );
}

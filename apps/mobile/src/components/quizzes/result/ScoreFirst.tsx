import type { AttemptResult } from "@companion/core/contracts/quizzes";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { View } from "react-native";
import { DetailHeader } from "@/components/common/DetailHeader";
import { useHasPainted } from "@/hooks/useAfterPaint";
import { ScoreCard } from "./ScoreCard";

/** The top of the result, drawn in the runner's place, so that the score does not wait for a change of screen. */
export function ScoreFirst({ result, onPainted }: { result: AttemptResult; onPainted(): void }): ReactElement {
  const hasPainted = useHasPainted();
  const goOn = useEffectEvent(onPainted);
  useEffect(() => {
    if (hasPainted) goOn();
  }, [hasPainted]);

  return (
    <>
      <DetailHeader title="Result" exit="close" />
      <View className="px-4">
        <ScoreCard result={result} />
      </View>
    </>
  );
}

import type { AttemptResult } from "@companion/core/contracts/quizzes";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { View } from "react-native";
import { DetailHeader } from "@/components/common/DetailHeader";
import { useHasPainted } from "@/hooks/useAfterPaint";
import { ScoreCard } from "./ScoreCard";

/** The top of the result, drawn in the runner's place, so that the score does not wait for a change of screen. */
export function ScoreFirst({ result, onPainted }: { result: AttemptResult; onPainted(): void }): ReactElement {
  const hasPainted = useHasPainted();
  // Going on replaces whichever screen is on top, and time can run out under another.
  const isFocused = useIsFocused();
  const goOn = useEffectEvent(onPainted);
  useEffect(() => {
    if (hasPainted && isFocused) goOn();
  }, [hasPainted, isFocused]);

  return (
    <>
      <DetailHeader title="Result" exit="close" />
      <View className="px-4">
        <ScoreCard result={result} />
      </View>
    </>
  );
}

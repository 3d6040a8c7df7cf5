import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useColors } from "@/theme/useColors";

/** A refresh control that spins only for the user's own pull, never for a quiet refresh. */
export function usePullToRefresh(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setPulled] = useState(false);
  const { primary, card } = useColors();
  if (!onRefresh) return undefined;

  const refresh = (): void => {
    setPulled(true);
    void Promise.allSettled([onRefresh()]).then(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={card}
    />
  );
}

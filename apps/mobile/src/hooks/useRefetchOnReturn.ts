import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Refreshes a query when the user comes back to this screen from another. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  const refresh = useEffectEvent(refetch);

  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener("blur", () => (hasLeft = true)),
      navigation.addListener("focus", () => hasLeft && refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}

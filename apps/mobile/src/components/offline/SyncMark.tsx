import type { ReactElement } from "react";
import { Pill } from "@/components/common/Pill";
import { Tappable } from "@/components/common/Tappable";
import { countOf, formatNumber } from "@/format/quantities";
import { useSyncCounts } from "@/hooks/offline/useSyncCounts";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Shows while changes wait in the Outbox, and opens it. */
export function SyncMark(): ReactElement | null {
  const { waiting, refused } = useSyncCounts();
  const navigation = useAppNavigation();
  if (waiting + refused === 0) return null;

  const { count, state, ...look } =
    refused > 0
      ? ({ count: refused, state: "couldn’t sync", tone: "danger", icon: "alert-circle" } as const)
      : ({ count: waiting, state: "waiting to sync", tone: "muted", icon: "cloud-upload" } as const);
  return (
    <Tappable
      aria-label={`${countOf(count, "change")} ${state}`}
      onPress={() => navigation.navigate("Outbox")}
      className="min-h-11 min-w-11 flex-row items-center justify-center"
    >
      <Pill label={formatNumber(count)} {...look} />
    </Tappable>
  );
}

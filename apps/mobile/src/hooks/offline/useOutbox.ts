import { useState } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { flushOutbox } from "@/store/outbox/queue";
import { itemDiscarded, itemRetried, type OutboxItem, type RefusedItem } from "@/store/outbox/slice";
import { toast } from "../toast";
import { useConfirm } from "../useConfirm";

export type { OutboxItem, RefusedItem };

interface Outbox {
  waiting: OutboxItem[];
  refused: RefusedItem[];
  isSyncing: boolean;
  syncNow(): Promise<void>;
  retry(item: RefusedItem): void;
  discard(item: RefusedItem): Promise<void>;
}

export function useOutbox(): Outbox {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { waiting, refused } = useAppSelector(({ outbox }) => outbox);
  const [isSyncing, setSyncing] = useState(false);

  async function syncNow(): Promise<void> {
    setSyncing(true);
    const isEmpty = await dispatch(flushOutbox());
    setSyncing(false);
    if (!isEmpty) toast.error("Couldn’t sync yet. The app will keep trying.");
  }

  async function discard({ id, label }: RefusedItem): Promise<void> {
    const message = `${label} will be lost.`;
    if (await confirm({ title: "Discard this change?", message, confirmLabel: "Discard it", destructive: true })) {
      dispatch(itemDiscarded(id));
    }
  }

  return { waiting, refused, isSyncing, syncNow, discard, retry: ({ id }) => dispatch(itemRetried(id)) };
}

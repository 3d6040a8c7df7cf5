import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { asRequestError, isPassing, type RequestError } from "@/api/requestError";
import { api } from "@/services/api";
import { cameToForeground, selectIsOnline, wentOnline } from "../deviceSignals";
import type { AppStore, StoreContext } from "../types";
import { operationNamed } from "./operations";
import { itemDelayed, itemQueued, itemRefused, itemRetried, itemsSent, type OutboxItem } from "./slice";

/** Items sent within this time leave the Outbox together, so a long queue redraws the screens about once a second. */
const BATCH_MS = 1_000;

/** 1 s, 2 s, 4 s and so on up to a minute, spread so that a whole company does not come back at once. */
export function backoffMs(attempts: number, random = Math.random()): number {
  return Math.min(1_000 * 2 ** (attempts - 1), 60_000) * (0.75 + random / 2);
}

interface Batch {
  sent: { item: OutboxItem; reply: unknown }[];
  failed?: { item: OutboxItem; error: RequestError };
}

/** Sends one store's Outbox in order, one request at a time. */
export class OutboxSender {
  private sending: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly staleTags = new Set<string>();

  constructor(
    private readonly store: AppStore,
    private readonly context: Pick<StoreContext, "client" | "closed" | "saveNow">,
  ) {}

  start(): void {
    const matcher = isAnyOf(itemQueued, itemRetried, wentOnline, cameToForeground);
    this.store.dispatch(addListener({ matcher, effect: () => this.sendIfOnline() }));
    this.context.closed.addEventListener("abort", () => clearTimeout(this.retryTimer));
    this.sendIfOnline();
  }

  /** Resolves when the Outbox is empty, or when an item has to wait. */
  send(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.sending ??= this.drain();
    return this.sending;
  }

  private sendIfOnline(): void {
    if (selectIsOnline(this.store.getState())) void this.send();
  }

  private async drain(): Promise<void> {
    try {
      while (this.settle(await this.sendBatch()));
    } finally {
      this.sending = null;
    }
    if (this.staleTags.size > 0) this.store.dispatch(api.util.invalidateTags([...this.staleTags] as "Progress"[]));
    this.staleTags.clear();
  }

  private async sendBatch(): Promise<Batch> {
    const { client, closed, saveNow } = this.context;
    const { waiting } = this.store.getState().outbox;
    // A clientSeq must be on disk before it leaves, or a crash could have it used twice.
    await saveNow();

    const until = performance.now() + BATCH_MS;
    const sent: Batch["sent"] = [];
    for (const item of waiting) {
      const { body, ...request } = operationNamed(item.op).request(item.payload);
      try {
        sent.push({ item, reply: (await client.request({ ...request, data: body, signal: closed })).data });
      } catch (error) {
        return { sent, failed: { item, error: asRequestError(error) } };
      }
      if (performance.now() >= until) break;
    }
    return { sent };
  }

  /** Records what became of a batch, and says whether to go on. */
  private settle({ sent, failed }: Batch): boolean {
    const { dispatch, getState } = this.store;
    if (this.context.closed.aborted) return false;

    for (const { item, reply } of sent) {
      const { onSent, refreshes } = operationNamed(item.op);
      if (onSent) dispatch(onSent(item.payload, reply));
      refreshes?.(item.payload, reply).forEach((tag) => this.staleTags.add(tag));
    }
    if (sent.length > 0) dispatch(itemsSent(sent.map(({ item }) => item)));

    // The session is ending. The item waits for this user's next sign-in.
    if (failed?.error.status === 401) return false;
    if (failed && isPassing(failed.error)) {
      dispatch(itemDelayed(failed.item.id));
      this.retryTimer = setTimeout(() => this.sendIfOnline(), backoffMs(failed.item.attempts + 1));
      return false;
    }
    if (failed) dispatch(itemRefused({ id: failed.item.id, reason: failed.error.message }));
    return getState().outbox.waiting.length > 0;
  }
}

import { newId } from "@/device/newId";
import { selectDeviceId } from "../installation";
import type { AppThunk, RootState } from "../types";
import { operationNamed, type OperationName, type PayloadOf } from "./operations";
import { itemQueued, type OutboxItem } from "./slice";

interface Stamp {
  deviceId: string;
  clientSeq: number;
  occurredAt: string;
}

/**
 * `clientSeq` only ever rises, and keeps up with the clock, so that a store restored from a backup or
 * open in a second browser tab does not count from a number that the server has passed.
 */
function stampFor(state: RootState): Stamp {
  const now = new Date();
  const clientSeq = Math.max(state.outbox.lastSeq + 1, now.getTime());
  return { deviceId: selectDeviceId(state), clientSeq, occurredAt: now.toISOString() };
}

/**
 * A merged item keeps the older one's place, so a lesson's completion still precedes the lesson that it unlocks.
 * It takes the newer one's id: the older may be on its way, and the reply must not remove what was added since.
 */
function mergedInto(waiting: OutboxItem[], newer: OutboxItem): { item: OutboxItem; replaces: number } {
  const { mergeKey, merge = (_older, newest) => newest } = operationNamed(newer.op);
  const key = mergeKey?.(newer.payload);
  const replaces = mergeKey
    ? waiting.findLastIndex(({ op, payload }) => op === newer.op && mergeKey(payload) === key)
    : -1;
  const older = waiting[replaces];
  const payload = older && merge(older.payload, newer.payload);
  return older && payload ? { item: { ...older, id: newer.id, payload }, replaces } : { item: newer, replaces: -1 };
}

/** Queues a write. `label` names it to the user, should it be refused. */
export const enqueue =
  <Name extends OperationName>(op: Name, payload: PayloadOf<Name>, label: string): AppThunk =>
  (dispatch, getState, { saveNow }) => {
    const { clientSeq, occurredAt } = stampFor(getState());
    const item = { id: newId(), op, payload, label, place: clientSeq, attempts: 0, createdAt: occurredAt };
    dispatch(itemQueued({ clientSeq, ...mergedInto(getState().outbox.waiting, item) }));
    void saveNow();
  };

export const queueProgress =
  (save: Omit<PayloadOf<"progress">, keyof Stamp>, lessonTitle: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(enqueue("progress", { ...save, ...stampFor(getState()) }, `Progress in “${lessonTitle}”`));

export const queueScormCommit =
  (commit: Omit<PayloadOf<"scormCommit">, keyof Stamp>, lessonTitle: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(enqueue("scormCommit", { ...commit, ...stampFor(getState()) }, `Results of “${lessonTitle}”`));

/** Tries to send everything now, and resolves to whether nothing is left waiting. It never throws. */
export const flushOutbox =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, { sendOutbox }) => {
    await sendOutbox();
    return getState().outbox.waiting.length === 0;
  };

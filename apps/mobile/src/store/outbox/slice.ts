import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { OperationName } from "./operations";

export interface OutboxItem {
  id: string;
  op: OperationName;
  payload: unknown;
  /** What the user would call it: "Progress in “The exit plan”". */
  label: string;
  /** The `clientSeq` at which it was first queued. */
  place: number;
  attempts: number;
  createdAt: string;
}

export interface RefusedItem extends OutboxItem {
  reason: string;
}

export interface OutboxState {
  waiting: OutboxItem[];
  refused: RefusedItem[];
  lastSeq: number;
}

const initialState: OutboxState = { waiting: [], refused: [], lastSeq: 0 };

const without = <Item extends OutboxItem>(items: Item[], id: string): Item[] => items.filter((item) => item.id !== id);

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<{ item: OutboxItem; clientSeq: number; replaces: number }>) {
      if (payload.replaces < 0) state.waiting.push(payload.item);
      else state.waiting[payload.replaces] = payload.item;
      state.lastSeq = payload.clientSeq;
    },
    itemsSent(state, { payload: sent }: PayloadAction<OutboxItem[]>) {
      const ids = new Set(sent.map(({ id }) => id));
      state.waiting = state.waiting.filter(({ id }) => !ids.has(id));
    },
    itemDelayed(state, { payload: id }: PayloadAction<string>) {
      const item = state.waiting.find((each) => each.id === id);
      if (item) item.attempts += 1;
    },
    itemRefused(state, { payload: { id, reason } }: PayloadAction<{ id: string; reason: string }>) {
      const item = state.waiting.find((each) => each.id === id);
      if (!item) return;
      state.waiting = without(state.waiting, id);
      state.refused.push({ ...item, attempts: item.attempts + 1, reason });
    },
    /** It goes back to its old place, ahead of anything that may depend on it. */
    itemRetried(state, { payload: id }: PayloadAction<string>) {
      const refused = state.refused.find((each) => each.id === id);
      if (!refused) return;
      const { reason, ...item } = refused;
      state.refused = without(state.refused, id);
      state.waiting = [...state.waiting, item].sort((a, b) => a.place - b.place);
    },
    itemDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.waiting = without(state.waiting, id);
      state.refused = without(state.refused, id);
    },
  },
});

export const { itemQueued, itemsSent, itemDelayed, itemRefused, itemRetried, itemDiscarded } = outboxSlice.actions;
